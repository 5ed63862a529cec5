import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Databases } from '../ports/storage';

/** The names are SQLite file names: changing one orphans its stored data. */
export function createDatabases(): Databases {
  return {
    records: createAsyncStorage('records'),
    preferences: createAsyncStorage('preferences'),
    cache: createAsyncStorage('cache'),
  };
}
