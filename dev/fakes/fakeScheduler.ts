import type {
  LocalNotification,
  NotificationData,
  ScheduledNotification,
  Scheduler,
} from '../../src/ports/notifications';
import type { Clock } from '../../src/ports/system';
import { createEmitter } from './createEmitter';

export interface FakeScheduler extends Scheduler {
  pending: Map<string, ScheduledNotification>;
  shown: LocalNotification[];
  pressNotification(data: NotificationData): void;
}

export function createFakeScheduler(clock: Clock): FakeScheduler {
  const pending = new Map<string, ScheduledNotification>();
  const shown: LocalNotification[] = [];
  const presses = createEmitter<NotificationData>();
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
    async clearNotifications() {
      pending.clear();
      shown.length = 0;
    },
    onPress: presses.addListener,
    pressNotification: presses.emitValue,
  };
}
