import BackgroundFetch from 'react-native-background-fetch';

import type { Logger } from '../ports/system';

/** The shortest interval that either system allows; the system decides the real one. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call once, while the bundle loads: a background launch mounts no component. */
export function registerBackgroundTask(
  task: () => Promise<void>,
  logger: Logger,
): void {
  // Both systems run the task less often if it is not reported as finished.
  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } catch (error) {
      logger.logError(`background task ${taskId} failed`, error);
    }
    finishTask(taskId);
  }

  // Android calls this instead of `runTask` once the app has been terminated.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    finishTask,
  ).catch(error => logger.logError('background fetch is unavailable', error));
}
