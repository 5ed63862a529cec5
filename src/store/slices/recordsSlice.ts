import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { createEmptyCollections, groupRecords } from '../../domain/records';
import type { StoredRecords } from '../../services/recordRepository';
import {
  RECORD_KINDS,
  type RecordCollections,
  type TaggedRecord,
} from '../../types/records';

export const recordsLoaded = createAction<StoredRecords>('records/loaded');
export const recordsSaved =
  createAction<readonly TaggedRecord[]>('records/saved');
export const recordsDeleted =
  createAction<readonly TaggedRecord[]>('records/deleted');
/** The payload is the id of a profile whose records are all deleted. */
export const profileDeleted = createAction<string>('records/profileDeleted');

type Collection = { id: string }[];

function omitRecords(collection: Collection, omitted: Collection): Collection {
  const omittedIds = new Set(omitted.map(record => record.id));
  return collection.filter(record => !omittedIds.has(record.id));
}

function upsertRecords(collection: Collection, saved: Collection): Collection {
  return omitRecords(collection, saved).concat(saved);
}

/** Collections that `records` does not touch keep their identity. */
function updateCollections(
  state: RecordCollections,
  records: readonly TaggedRecord[],
  updateCollection: (collection: Collection, changed: Collection) => Collection,
): RecordCollections {
  const changes = groupRecords(records);
  const updatedEntries = RECORD_KINDS.filter(
    kind => changes[kind].length > 0,
  ).map(kind => [kind, updateCollection(state[kind], changes[kind])]);
  return { ...state, ...Object.fromEntries(updatedEntries) };
}

/** A plain reducer: Immer would create a proxy for each of thousands of entries. */
export function reduceRecords(
  state: RecordCollections = createEmptyCollections(),
  action: UnknownAction,
): RecordCollections {
  if (recordsLoaded.match(action)) {
    return groupRecords(action.payload.records);
  }
  if (recordsSaved.match(action)) {
    return updateCollections(state, action.payload, upsertRecords);
  }
  if (recordsDeleted.match(action)) {
    return updateCollections(state, action.payload, omitRecords);
  }
  return state;
}
