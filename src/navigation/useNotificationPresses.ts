import { useEffect } from 'react';

import { parseNotificationTarget } from '../domain/notificationTarget';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useDependencies } from '../ports/dependencies';
import { useAppDispatch } from '../store/hooks';
import { inboxItemsRead } from '../store/slices/inboxSlice';

/** Opens the screen of each tapped notification, including one that launched the app. */
export function useNotificationPresses(): void {
  const { scheduler } = useDependencies();
  const dispatch = useAppDispatch();
  const openTarget = useOpenTarget();

  useEffect(
    () =>
      scheduler.onPress(data => {
        if (data.inboxItemId) {
          dispatch(inboxItemsRead([data.inboxItemId]));
        }
        const target = parseNotificationTarget(data);
        if (target) {
          openTarget(target);
        }
      }),
    [dispatch, openTarget, scheduler],
  );
}
