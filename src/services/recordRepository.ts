import * as z from 'zod';

import { splitIntoBatches } from '../domain/collections';
import { getRecordKey } from '../domain/records';
import type { KeyValueStorage } from '../ports/storage';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type TaggedRecord,
} from '../types/records';

const RECORD_SCHEMA_VERSION = 1;

/** Older Android versions bind at most 999 SQL variables, one per key. */
export const MAX_BATCH_SIZE = 500;

const storedRecordSchema = z.compile(
  z.object({
    schemaVersion: z.literal(RECORD_SCHEMA_VERSION),
    kind: z.enum(RECORD_KINDS),
    record: z.unknown(),
  }),
);

export interface StoredRecords {
  records: TaggedRecord[];
  /** Keys whose values are not valid records. The values stay in storage. */
  unreadableKeys: string[];
}

export function serializeRecord({ kind, record }: TaggedRecord): string {
  return JSON.stringify({ schemaVersion: RECORD_SCHEMA_VERSION, kind, record });
}

/** Returns null for malformed JSON, an unsupported version or a wrong shape. */
export function parseRecord(text: string): TaggedRecord | null {
  try {
    const { kind, record } = storedRecordSchema.parse(JSON.parse(text));
    return { kind, record: RECORD_SCHEMAS[kind].parse(record) } as TaggedRecord;
  } catch {
    return null;
  }
}

export async function readRecords(
  storage: KeyValueStorage,
): Promise<StoredRecords> {
  const result: StoredRecords = { records: [], unreadableKeys: [] };
  for (const keys of splitIntoBatches(
    await storage.getAllKeys(),
    MAX_BATCH_SIZE,
  )) {
    const textByKey = await storage.getMany(keys);
    for (const key of keys) {
      const record = parseRecord(textByKey[key] ?? '');
      if (record) {
        result.records.push(record);
      } else {
        result.unreadableKeys.push(key);
      }
    }
  }
  return result;
}

/** Writes at most `MAX_BATCH_SIZE` records, one key each, in one transaction. */
export function writeRecords(
  storage: KeyValueStorage,
  records: readonly TaggedRecord[],
): Promise<void> {
  return storage.setMany(
    Object.fromEntries(
      records.map(record => [getRecordKey(record), serializeRecord(record)]),
    ),
  );
}

/** Removes at most `MAX_BATCH_SIZE` records, in one transaction. */
export function removeRecordBatch(
  storage: KeyValueStorage,
  records: readonly TaggedRecord[],
): Promise<void> {
  return storage.removeMany(records.map(getRecordKey));
}
