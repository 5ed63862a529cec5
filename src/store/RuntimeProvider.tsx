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
import type { Runtime } from './runtime';
import { acquireRuntime, releaseRuntime } from './sharedRuntime';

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
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    setRuntime(acquireRuntime(dependencies));
    return () => {
      releaseRuntime(dependencies);
    };
  }, [dependencies, restartCount]);

  const restartApp = useCallback<RestartApp>(
    async task => {
      setRuntime(null);
      try {
        await runtime?.stopRuntime();
        await task?.();
      } finally {
        setRestartCount(count => count + 1);
      }
    },
    [runtime],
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
