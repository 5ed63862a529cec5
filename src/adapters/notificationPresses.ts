import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type { NotificationData, Scheduler } from '../ports/notifications';
import type { Logger } from '../ports/system';

interface NotificationPresses {
  onPress: Scheduler['onPress'];
  /** Lets a new notification that reuses `id` report its own press. */
  resetPress(id: string): void;
}

function toNotificationData({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, String(value)]),
  );
}

/**
 * Merges notifee's foreground events, background events and initial
 * notification. A cold start can report one press through two of them.
 */
export function observeNotificationPresses(
  logger: Logger,
): NotificationPresses {
  const listeners = new Set<(data: NotificationData) => void>();
  const pressedIds = new Set<string>();
  let pendingData: NotificationData | null = null;

  function flushPendingPress(): void {
    const data = pendingData;
    if (data && listeners.size > 0) {
      pendingData = null;
      listeners.forEach(listener => listener(data));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    if (notification?.id && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      pendingData = toNotificationData(notification);
      flushPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    onPress(listener) {
      listeners.add(listener);
      flushPendingPress();
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification))
        .catch(error =>
          logger.logError('getInitialNotification failed', error),
        );
      return () => listeners.delete(listener);
    },

    resetPress(id) {
      pressedIds.delete(id);
    },
  };
}
