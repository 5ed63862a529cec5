import { groupRecords } from '../../src/domain/records';
import { readRecords } from '../../src/services/recordRepository';
import type { TestPhone } from './renderApp';

/** Returns what the next launch would read. */
export async function readStoredRecords({ databases }: TestPhone) {
  return groupRecords((await readRecords(databases.records)).records);
}
