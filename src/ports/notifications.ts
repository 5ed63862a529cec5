import type { Timestamp, Unsubscribe } from '../types/common';

/** Passed back to `Scheduler.onPress` when the user taps the notification. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel; `name` appears in the system settings. */
  channel: { id: string; name: string };
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Timestamp;
}

export interface Scheduler {
  /** Replaces a pending notification with the same id. Rejects a past `fireAt`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Cancels a pending notification; one that is already shown stays. */
  cancelNotification(id: string): Promise<void>;
  getPendingIds(): Promise<string[]>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes all pending and shown notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports a tap that launched the app or preceded this subscription. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}
