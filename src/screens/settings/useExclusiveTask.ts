import { useEffect, useRef, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while another is running. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

/** Keeps the user on the screen during a task, so that no record changes meanwhile. */
export function useExclusiveTask(): ExclusiveTask {
  const navigation = useAppNavigation();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because a second tap or a navigation can precede the next render.
  const isLocked = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isLocked.current) {
          event.preventDefault();
        }
      }),
    [navigation],
  );

  return {
    isRunning,
    async runTask(task) {
      if (isLocked.current) {
        return;
      }
      isLocked.current = true;
      setIsRunning(true);
      try {
        await task();
      } finally {
        isLocked.current = false;
        setIsRunning(false);
      }
    },
  };
}
