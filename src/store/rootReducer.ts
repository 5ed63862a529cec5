import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';

import { DATASETS } from '../types/feed';
import { persistState, type PersistenceOptions } from './persistence';
import { backupSlice } from './slices/backupSlice';
import { clockSlice } from './slices/clockSlice';
import { deviceSlice } from './slices/deviceSlice';
import { createDatasetReducer, type FeedState } from './slices/feedSlice';
import { filtersSlice } from './slices/filtersSlice';
import { inboxSlice } from './slices/inboxSlice';
import { knownWardsSlice } from './slices/knownWardsSlice';
import { mapSlice } from './slices/mapSlice';
import { reduceRecords } from './slices/recordsSlice';
import { remindersSlice } from './slices/remindersSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { lastSyncedAtSlice, syncRequestsSlice } from './slices/syncSlice';
import { usageSlice } from './slices/usageSlice';

/** Not persisted by the store. Records are written by their thunks. */
const MEMORY_REDUCERS = {
  clock: clockSlice.reducer,
  device: deviceSlice.reducer,
  map: mapSlice.reducer,
  records: reduceRecords,
  storage: storageSlice.reducer,
  syncRequests: syncRequestsSlice.reducer,
};

/** One key each in the preferences database. */
const PREFERENCE_REDUCERS = {
  backup: backupSlice.reducer,
  filters: filtersSlice.reducer,
  inbox: inboxSlice.reducer,
  reminders: remindersSlice.reducer,
  settings: settingsSlice.reducer,
  usage: usageSlice.reducer,
};

export type PreferenceKey = keyof typeof PREFERENCE_REDUCERS;

/** One key each in the cache database. */
const CACHE_REDUCERS = {
  knownWards: knownWardsSlice.reducer,
  lastSyncedAt: lastSyncedAtSlice.reducer,
};

/** One key per dataset in the cache database. */
const FEED_REDUCERS = Object.fromEntries(
  DATASETS.map(dataset => [dataset, createDatasetReducer(dataset)]),
) as { [D in keyof FeedState]: Reducer<FeedState[D]> };

export type RootState = StateFromReducersMapObject<
  typeof MEMORY_REDUCERS & typeof PREFERENCE_REDUCERS & typeof CACHE_REDUCERS
> & { feed: FeedState };

function persistEachState<Reducers extends Record<string, Reducer>>(
  reducers: Reducers,
  options: PersistenceOptions,
): Reducers {
  return Object.fromEntries(
    Object.entries(reducers).map(([key, reducer]) => [
      key,
      persistState(key, reducer, options),
    ]),
  ) as Reducers;
}

export function createRootReducer(
  preferences: PersistenceOptions,
  cache: PersistenceOptions,
): Reducer<RootState> {
  return combineReducers({
    ...MEMORY_REDUCERS,
    ...persistEachState(PREFERENCE_REDUCERS, preferences),
    feed: combineReducers(persistEachState(FEED_REDUCERS, cache)),
    ...persistEachState(CACHE_REDUCERS, cache),
  });
}
