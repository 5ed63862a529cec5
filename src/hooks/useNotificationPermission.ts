import { useEffect, useState } from 'react';

import { useDependencies } from '../ports/dependencies';
import { useAppDispatch } from '../store/hooks';
import { permissionPromptAnswered } from '../store/slices/inboxSlice';

interface NotificationPermission {
  /** False until the first check has finished. */
  isMissing: boolean;
  requestPermission: () => Promise<void>;
}

/** Checks again on foreground, since the user may return from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { appLifecycle, permissions } = useDependencies();
  const dispatch = useAppDispatch();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      setIsMissing(!(await permissions.isGranted('notifications')));
    }
    checkPermission();
    return appLifecycle.onForeground(checkPermission);
  }, [appLifecycle, permissions]);

  return {
    isMissing,
    async requestPermission() {
      setIsMissing(!(await permissions.requestPermission('notifications')));
      dispatch(permissionPromptAnswered('requested'));
    },
  };
}
