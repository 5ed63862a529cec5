import type { KeyValueStorage } from '../ports/storage';

/** At most 3 UTF-8 bytes per UTF-16 code unit, so a chunk stays below 1 MB. */
const MAX_CHUNK_LENGTH = 330_000;

export type TextStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // SQLite would replace each half of a split surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${key}:${index}`;
}

/**
 * Android can write a value above about 2 MB but never read it back. This stores
 * the chunk count under `key` and the chunks beside it, in one transaction.
 */
export function createChunkedStorage(storage: KeyValueStorage): TextStorage {
  return {
    async getItem(key) {
      const chunkCount = await storage.getItem(key);
      if (chunkCount === null) {
        return null;
      }
      const chunkKeys = Array.from({ length: Number(chunkCount) }, (_, index) =>
        getChunkKey(key, index),
      );
      const chunkByKey = await storage.getMany(chunkKeys);
      if (chunkKeys.some(chunkKey => !chunkByKey[chunkKey])) {
        throw new Error(`${key} lacks one of its ${chunkCount} chunks`);
      }
      return chunkKeys.map(chunkKey => chunkByKey[chunkKey]).join('');
    },

    setItem(key, text) {
      const chunks = splitIntoChunks(text);
      return storage.setMany({
        [key]: String(chunks.length),
        ...Object.fromEntries(
          chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
        ),
      });
    },
  };
}
