import type { KeyValueStorage } from '../../src/ports/storage';

// Android's limits, enforced here so that tests meet them too.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(
      `received ${keys.length} keys; expected <= ${MAX_KEY_COUNT}`,
    );
  }
}

function isTooLargeToRead(value: string): boolean {
  // A code unit takes at most 3 bytes, so most values need no encoding.
  return (
    value.length * 3 > MAX_READABLE_BYTES &&
    new TextEncoder().encode(value).length > MAX_READABLE_BYTES
  );
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && isTooLargeToRead(value)) {
      throw new Error(`value of ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }

  return {
    values,
    getItem: async key => readValue(key),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    async setMany(entries) {
      assertKeyCount(Object.keys(entries));
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}
