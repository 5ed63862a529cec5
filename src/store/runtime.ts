import { persistStore } from 'redux-persist';

import type { AppDependencies } from '../ports/dependencies';
import { createTaskQueue } from '../services/taskQueue';
import type { Unsubscribe } from '../types/common';
import type { Dataset } from '../types/feed';
import { createAppStore } from './createAppStore';
import { startCancellationListener } from './listeners/cancellationListener';
import { pollNotices, startNoticeListener } from './listeners/noticeListener';
import type { ListenerContext } from './listeners/observeState';
import { startReminderListener } from './listeners/reminderListener';
import { waitForRehydration } from './persistence';
import { networkChanged } from './slices/deviceSlice';
import { selectStorageStatus } from './slices/storageSlice';
import { removeStaleBackupFiles } from './thunks/backupThunks';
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
  /** Waits for the stored state first. */
  syncDatasets(datasets: readonly Dataset[]): Promise<void>;
  /** Polls the notices, and resolves once alerts and reminders are applied and stored. */
  refreshNotifications(): Promise<void>;
  /**
   * Finishes the launch's reads, pending writes and queued tasks. Afterwards
   * the store persists and schedules nothing more.
   */
  stopRuntime(): Promise<void>;
}

/** Starts the work that needs the stored state, and returns its subscriptions. */
function startListeners(context: ListenerContext): Unsubscribe[] {
  const { dependencies } = context;
  const { dispatch } = context.store;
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
    ...startNoticeListener(context),
    ...startReminderListener(context),
    startCancellationListener(context),
  ];
}

export function startRuntime(dependencies: AppDependencies): Runtime {
  const store = createAppStore(dependencies);
  const queue = createTaskQueue(dependencies.logger);
  const context = { store, dependencies, queue };
  store.dispatch(readClock());
  store.dispatch(readDeviceLanguage());

  let isStopped = false;
  let subscriptions: Unsubscribe[] = [];

  function isRunning(): boolean {
    return !isStopped && selectStorageStatus(store.getState()) === 'ready';
  }

  const persistor = persistStore(store);
  const startup = waitForRehydration(persistor)
    .then(() => store.dispatch(loadRecords()))
    .then(() => {
      if (isRunning()) {
        store.dispatch(removeStaleBackupFiles());
        subscriptions = startListeners(context);
      }
    })
    .catch(error =>
      dependencies.logger.logError('failed to start the listeners', error),
    );

  return {
    store,
    async syncDatasets(datasets) {
      await startup;
      if (isRunning()) {
        await store.dispatch(syncFeed(datasets));
      }
    },
    async refreshNotifications() {
      await startup;
      if (isRunning()) {
        store.dispatch(readClock());
        await pollNotices(context);
        // redux-persist writes on a timer, which a suspended app never runs.
        await persistor.flush();
      }
    },
    async stopRuntime() {
      isStopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      // A late read would take the next store's new photos for orphans.
      await startup;
      await queue.waitUntilIdle();
      persistor.pause();
      await persistor.flush();
    },
  };
}
