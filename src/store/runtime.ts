import { persistStore } from 'redux-persist';

import type { AppDependencies } from '../ports/dependencies';
import type { Unsubscribe } from '../types/common';
import { createAppStore } from './createAppStore';
import { networkChanged } from './slices/deviceSlice';
import { selectStorageStatus } from './slices/storageSlice';
import { readClock, readDeviceLanguage } from './thunks/deviceThunks';
import { loadRecords } from './thunks/recordThunks';
import {
  syncFailedDatasets,
  syncFeed,
  syncOutdatedDatasets,
} from './thunks/syncThunks';
import type { AppStore } from './types';

/** A store that is connected to storage, the clock and the network. */
export interface Runtime {
  store: AppStore;
  /** Finishes pending writes. Afterwards the store writes nothing more. */
  stopRuntime(): Promise<void>;
}

/** Starts the work that needs the stored state, and returns its subscriptions. */
function startListeners(
  { dispatch }: AppStore,
  dependencies: AppDependencies,
): Unsubscribe[] {
  dispatch(syncFeed());
  return [
    dependencies.clock.onMinute(() => dispatch(readClock())),
    dependencies.appLifecycle.onForeground(() => {
      dispatch(readClock());
      dispatch(readDeviceLanguage());
      dispatch(syncOutdatedDatasets());
    }),
    dependencies.networkMonitor.onChange(isOnline => {
      dispatch(networkChanged(isOnline));
      if (isOnline) {
        dispatch(syncFailedDatasets());
      }
    }),
  ];
}

export function startRuntime(dependencies: AppDependencies): Runtime {
  const store = createAppStore(dependencies);
  store.dispatch(readClock());
  store.dispatch(readDeviceLanguage());

  let isStopped = false;
  let subscriptions: Unsubscribe[] = [];

  const persistor = persistStore(store, null, async () => {
    await store.dispatch(loadRecords());
    if (!isStopped && selectStorageStatus(store.getState()) === 'ready') {
      subscriptions = startListeners(store, dependencies);
    }
  });

  return {
    store,
    async stopRuntime() {
      isStopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      persistor.pause();
      await persistor.flush();
    },
  };
}
