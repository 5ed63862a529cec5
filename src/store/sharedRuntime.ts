import type { AppDependencies } from '../ports/dependencies';
import { DATASETS } from '../types/feed';
import { startRuntime, type Runtime } from './runtime';

// Two stores would overwrite each other's state in storage, so the interface
// and the background task share one runtime.

interface RuntimeEntry {
  runtime: Runtime;
  owner: 'interface' | 'backgroundTask';
}

const entries = new WeakMap<AppDependencies, RuntimeEntry>();

/** Starts the interface's runtime, or takes over that of a running background task. */
export function acquireRuntime(dependencies: AppDependencies): Runtime {
  const entry = entries.get(dependencies);
  if (entry?.owner === 'backgroundTask') {
    entry.owner = 'interface';
    entry.runtime.syncDatasets(DATASETS);
    return entry.runtime;
  }
  const runtime = startRuntime(dependencies);
  entries.set(dependencies, { runtime, owner: 'interface' });
  return runtime;
}

export async function releaseRuntime(
  dependencies: AppDependencies,
): Promise<void> {
  const entry = entries.get(dependencies);
  entries.delete(dependencies);
  await entry?.runtime.stopRuntime();
}

/** Alerts for new notices and refills the reminders. Needs no mounted component. */
export async function runBackgroundTask(
  dependencies: AppDependencies,
): Promise<void> {
  const entry = entries.get(dependencies) ?? {
    runtime: startRuntime(dependencies, []),
    owner: 'backgroundTask',
  };
  entries.set(dependencies, entry);
  await entry.runtime.refreshNotifications();
  if (entries.get(dependencies)?.owner === 'backgroundTask') {
    await releaseRuntime(dependencies);
  }
}
