import { configureStore } from '@reduxjs/toolkit';

import type { AppDependencies } from '../ports/dependencies';
import { createChunkedStorage } from '../services/chunkedStorage';
import type { PersistenceOptions } from './persistence';
import { PREFERENCE_SCHEMAS } from './preferenceSchemas';
import { createRootReducer } from './rootReducer';
import {
  preferencesReadFailed,
  preferencesWriteFailed,
} from './slices/storageSlice';
import type { AppStore } from './types';

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { databases, logger } = dependencies;

  const preferences: PersistenceOptions = {
    storage: databases.preferences,
    schemas: PREFERENCE_SCHEMAS,
    canOverwriteUnreadable: false,
    onReadError: (key, error) => {
      logger.logError(`failed to read preference key ${key}`, error);
      store.dispatch(preferencesReadFailed());
    },
    onWriteError: error => {
      logger.logError('failed to write preferences', error);
      store.dispatch(preferencesWriteFailed());
    },
  };

  const cache: PersistenceOptions = {
    storage: createChunkedStorage(databases.cache),
    canOverwriteUnreadable: true,
    onReadError: (key, error) =>
      logger.logError(`failed to read cache key ${key}`, error),
    onWriteError: error =>
      logger.logError('failed to write the feed cache', error),
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer(preferences, cache),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...dependencies, pendingSyncs: new Map() } },
        // Both development checks walk the whole feed on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
