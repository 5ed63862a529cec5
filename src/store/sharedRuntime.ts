import type { AppDependencies } from '../ports/dependencies';
import { startRuntime, type Runtime } from './runtime';
import { selectStorageStatus } from './slices/storageSlice';

// Two stores would overwrite each other's state in storage, so a process has one
// runtime. It outlives the screens, which Android can unmount at any time. Each
// start or stop is chained to the previous one.
const runtimes = new WeakMap<AppDependencies, Promise<Runtime | null>>();

/** Returns the running runtime, or starts one. */
export function getSharedRuntime(
  dependencies: AppDependencies,
): Promise<Runtime> {
  const runtime = Promise.resolve(runtimes.get(dependencies)).then(
    currentRuntime => currentRuntime ?? startRuntime(dependencies),
  );
  runtimes.set(dependencies, runtime);
  return runtime;
}

/** Stops the runtime, then runs `task`. No runtime starts until `task` has settled. */
export function stopSharedRuntime(
  dependencies: AppDependencies,
  task?: () => Promise<void>,
): Promise<void> {
  const completion = Promise.resolve(runtimes.get(dependencies))
    .then(currentRuntime => currentRuntime?.stopRuntime())
    .then(task);
  runtimes.set(
    dependencies,
    Promise.allSettled([completion]).then(() => null),
  );
  return completion;
}

/** Alerts for new notices and refills the reminders. Needs no mounted component. */
export async function runBackgroundTask(
  dependencies: AppDependencies,
): Promise<void> {
  const runtime = getSharedRuntime(dependencies);
  const { refreshNotifications, store } = await runtime;
  await refreshNotifications();

  // Storage can be locked in the background, so the next launch reads it again.
  const isLatestCaller = runtimes.get(dependencies) === runtime;
  if (isLatestCaller && selectStorageStatus(store.getState()) !== 'ready') {
    await stopSharedRuntime(dependencies);
  }
}
