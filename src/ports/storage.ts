/** Every method rejects when the underlying database fails. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Older Android versions reject more than 999 keys. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. It reads its keys back, so the limit of `getMany` applies. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Older Android versions reject more than 999 keys. */
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface Databases {
  records: KeyValueStorage;
  preferences: KeyValueStorage;
  cache: KeyValueStorage;
}
