import type {
  LocalNotification,
  NotificationData,
  ScheduledNotification,
  Scheduler,
} from '../../src/ports/notifications';
import type { Clock } from '../../src/ports/system';
import { createEmitter } from './createEmitter';

export interface FakeScheduler extends Scheduler {
  /** A notification moves to `shown` at the first clock tick from its `fireAt`. */
  pending: Map<string, ScheduledNotification>;
  shown: LocalNotification[];
  /** Before the app has started, the tap is reported once it subscribes. */
  pressNotification(data: NotificationData): void;
}

export function createFakeScheduler(clock: Clock): FakeScheduler {
  const pending = new Map<string, ScheduledNotification>();
  const shown: LocalNotification[] = [];
  const presses = createEmitter<NotificationData>();
  let unreportedPress: NotificationData | null = null;

  clock.onMinute(() => {
    for (const notification of pending.values()) {
      if (notification.fireAt <= clock.getNow()) {
        pending.delete(notification.id);
        shown.push(notification);
      }
    }
  });

  return {
    pending,
    shown,
    async scheduleNotification(notification) {
      if (notification.fireAt <= clock.getNow()) {
        throw new Error(`fireAt ${notification.fireAt} is not in the future`);
      }
      pending.set(notification.id, notification);
    },
    async cancelNotification(id) {
      pending.delete(id);
    },
    getPendingIds: async () => [...pending.keys()],
    async showNotification(notification) {
      shown.push(notification);
    },
    getShownIds: async () => shown.map(({ id }) => id),
    async removeShownNotification(id) {
      const index = shown.findIndex(notification => notification.id === id);
      if (index >= 0) {
        shown.splice(index, 1);
      }
    },
    async clearNotifications() {
      pending.clear();
      shown.length = 0;
    },
    onPress(listener) {
      function reportPress(data: NotificationData): void {
        unreportedPress = null;
        listener(data);
      }
      if (unreportedPress) {
        reportPress(unreportedPress);
      }
      return presses.addListener(reportPress);
    },
    pressNotification(data) {
      unreportedPress = data;
      presses.emitValue(data);
    },
  };
}
