import type {
  RecordByKind,
  RecordCollections,
  RecordKind,
} from '../../types/records';
import type { RootState } from '../types';

export function selectRecordById<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string | undefined,
): RecordByKind[Kind] | undefined {
  const records: RecordCollections[Kind] = state.records[kind];
  return records.find(record => record.id === id);
}

export function selectRecords(state: RootState): RecordCollections {
  return state.records;
}
