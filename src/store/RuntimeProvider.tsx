import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';

import { useDependencies } from '../ports/dependencies';
import { DATASETS } from '../types/feed';
import type { Runtime } from './runtime';
import { getSharedRuntime, stopSharedRuntime } from './sharedRuntime';

/**
 * Stops the store, runs `task` while nothing else writes, and starts a new store
 * from storage. The new store also starts when `task` rejects.
 */
type RestartApp = (task?: () => Promise<void>) => Promise<void>;

const RestartContext = createContext<RestartApp | null>(null);

interface RuntimeProviderProps {
  /** Shown while no store is running. */
  fallback: ReactElement;
  children: ReactNode;
}

export function RuntimeProvider({
  fallback,
  children,
}: RuntimeProviderProps): ReactElement {
  const dependencies = useDependencies();
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  const launchApp = useCallback(async () => {
    const sharedRuntime = await getSharedRuntime(dependencies);
    setRuntime(sharedRuntime);
    sharedRuntime.syncDatasets(DATASETS);
  }, [dependencies]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  const restartApp = useCallback<RestartApp>(
    task => {
      setRuntime(null);
      return stopSharedRuntime(dependencies, task).finally(launchApp);
    },
    [dependencies, launchApp],
  );

  if (!runtime) {
    return fallback;
  }
  return (
    <RestartContext value={restartApp}>
      <Provider store={runtime.store}>{children}</Provider>
    </RestartContext>
  );
}

export function useRestartApp(): RestartApp {
  const restartApp = useContext(RestartContext);
  if (!restartApp) {
    throw new Error('useRestartApp requires a RuntimeProvider');
  }
  return restartApp;
}
