import * as idb from 'idb-keyval';

import type { KeyValueStorage } from '../../src/ports/storage';

export function createBrowserStorage(name: string): KeyValueStorage {
  const store = idb.createStore(`enaga-${name}`, 'values');
  return {
    getItem: async key => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: key => idb.del(key, store),
    async getMany(keys) {
      const values = await idb.getMany<string>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => idb.setMany(Object.entries(entries), store),
    removeMany: keys => idb.delMany(keys, store),
    getAllKeys: () => idb.keys<string>(store),
    clear: () => idb.clear(store),
  };
}
