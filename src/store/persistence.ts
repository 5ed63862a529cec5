import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  persistReducer,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import * as z from 'zod';

import type { TextStorage } from '../services/chunkedStorage';

const STATE_SCHEMA_VERSION = 1;

const storedValueSchema = z.object({
  schemaVersion: z.literal(STATE_SCHEMA_VERSION),
  state: z.record(z.string(), z.unknown()),
});

export interface PersistenceOptions {
  storage: TextStorage;
  /** By key. The cache has none: validating it would slow each launch. */
  schemas?: Record<string, z.ZodObject>;
  /** True for a cache. Otherwise nothing is written after a failed read. */
  canOverwriteUnreadable: boolean;
  onReadError: (key: string, error: unknown) => void;
  onWriteError: (error: unknown) => void;
}

export function serializeState(state: object): string {
  return JSON.stringify({ schemaVersion: STATE_SCHEMA_VERSION, state });
}

/** A field may be absent, since an earlier release may not have had it. */
function parseStoredState(text: string, schema?: z.ZodObject): object {
  const { state } = storedValueSchema.parse(JSON.parse(text));
  return schema ? schema.partial().parse(state) : state;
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
        storedState = {
          ...storedState,
          ...parseStoredState(text, options.schemas?.[key]),
        };
      }
    } catch (error) {
      isWritable = options.canOverwriteUnreadable;
      options.onReadError(key, error);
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

/** Call right after `persistStore`. Also resolves when a read has failed. */
export function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        resolve();
      }
    });
  });
}
