import notifee, {
  AlarmType,
  AndroidStyle,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification, Scheduler } from '../ports/notifications';
import type { Logger } from '../ports/system';
import { LIGHT_COLORS } from '../theme/colors';
import type { Timestamp } from '../types/common';
import { observeNotificationPresses } from './notificationPresses';

const ANDROID_ICON = {
  smallIcon: 'ic_notification',
  color: LIGHT_COLORS.primary,
};

/** On Android, notifee renders the title and the body as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

function toNativeNotification(notification: LocalNotification): Notification {
  const { id, title, body, channel, data } = notification;
  if (Platform.OS !== 'android') {
    return { id, title, body, data, ios: { sound: 'default' } };
  }

  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    data,
    android: {
      ...ANDROID_ICON,
      channelId: channel.id,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      // notifee rejects this style with empty text.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } }),
    },
  };
}

function createTrigger(timestamp: Timestamp): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // Inexact, so it needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

/**
 * Android drops alarms on a force stop, and some phones on a reboot, while
 * notifee still lists them as pending. Setting an alarm again replaces it.
 */
async function restoreAlarms(): Promise<void> {
  const pendingNotifications = await notifee.getTriggerNotifications();
  for (const { notification, trigger } of pendingNotifications) {
    if (
      trigger.type === TriggerType.TIMESTAMP &&
      trigger.timestamp > Date.now()
    ) {
      await notifee.createTriggerNotification(
        notification,
        createTrigger(trigger.timestamp),
      );
    }
  }
}

/** Call once, while the bundle loads: it registers the background event handler. */
export function createScheduler(logger: Logger): Scheduler {
  const presses = observeNotificationPresses(logger);
  let alarmRestoration: Promise<void> | undefined;

  async function prepareNotification(
    notification: LocalNotification,
  ): Promise<Notification> {
    // Renames an existing channel after a language change; a no-op on iOS.
    await notifee.createChannel({ ...notification.channel, sound: 'default' });
    presses.resetPress(notification.id);
    return toNativeNotification(notification);
  }

  return {
    async scheduleNotification(notification) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        createTrigger(notification.fireAt),
      );
    },

    async showNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },

    async getPendingIds() {
      if (Platform.OS === 'android') {
        alarmRestoration ??= restoreAlarms().catch(error =>
          logger.logError('restoreAlarms failed', error),
        );
        await alarmRestoration;
      }
      return notifee.getTriggerNotificationIds();
    },

    async getShownIds() {
      const shownNotifications = await notifee.getDisplayedNotifications();
      return shownNotifications.flatMap(
        ({ notification }) => notification.id ?? [],
      );
    },

    removeShownNotification: id => notifee.cancelDisplayedNotification(id),
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    clearNotifications: () => notifee.cancelAllNotifications(),
    onPress: presses.onPress,
  };
}
