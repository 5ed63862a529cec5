import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistReducer, type PersistedState } from 'redux-persist';

import type { TextStorage } from '../services/chunkedStorage';

const STATE_SCHEMA_VERSION = 1;

export interface PersistenceOptions {
  storage: TextStorage;
  /** True for a cache. Otherwise nothing is written after a failed read. */
  canOverwriteUnreadable: boolean;
  onReadError: (error: unknown) => void;
  onWriteError: (error: unknown) => void;
}

export function serializeState(state: object): string {
  return JSON.stringify({ schemaVersion: STATE_SCHEMA_VERSION, state });
}

function parseStoredState(key: string, text: string): object {
  const { schemaVersion, state } = JSON.parse(text) as {
    schemaVersion: unknown;
    state: object;
  };
  if (schemaVersion !== STATE_SCHEMA_VERSION) {
    throw new Error(
      `${key} has schemaVersion ${schemaVersion}; expected ${STATE_SCHEMA_VERSION}`,
    );
  }
  return state;
}

/**
 * Persists the state of `reducer` under `key`. By default redux-persist treats a
 * slow or failed read as empty state and overwrites the stored value, rewrites
 * every value at launch, and encodes it as JSON twice. This does none of those.
 */
export function persistState<State extends object>(
  key: string,
  reducer: Reducer<State>,
  options: PersistenceOptions,
): Reducer<State> {
  let storedState: object = reducer(undefined, {
    type: 'persistence/initialize',
  });
  let isWritable = true;
  let pendingWrites = Promise.resolve();

  async function readState(): Promise<PersistedState> {
    try {
      const text = await options.storage.getItem(key);
      if (text !== null) {
        storedState = { ...storedState, ...parseStoredState(key, text) };
      }
    } catch (error) {
      isWritable = options.canOverwriteUnreadable;
      options.onReadError(error);
    }
    return storedState as PersistedState;
  }

  async function writeState(stagedState: object): Promise<void> {
    const state = Object.fromEntries(
      Object.entries(stagedState).filter(([name]) => name !== '_persist'),
    );
    if (isWritable && !shallowEqual(state, storedState)) {
      storedState = state;
      pendingWrites = pendingWrites
        .then(() => options.storage.setItem(key, serializeState(state)))
        .catch(options.onWriteError);
    }
    // A flush waits only for the latest call, so it must cover the earlier ones.
    await pendingWrites;
  }

  const persistedReducer = persistReducer(
    {
      key,
      timeout: 0,
      serialize: false,
      getStoredState: readState,
      storage: {
        getItem: readState,
        setItem: (_key, state: object) => writeState(state),
        removeItem: () => writeState({}),
      },
    },
    reducer,
  );
  // redux-persist's `_persist` field stays out of the state's type.
  return persistedReducer as Reducer;
}
