import type { Timestamp, Unsubscribe } from '../types/common';
import type { Notice } from '../types/feed';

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
  getShownIds(): Promise<string[]>;
  removeShownNotification(id: string): Promise<void>;
  /** Removes all pending and shown notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports a tap that launched the app or preceded this subscription. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface PushMessage {
  topic: string;
  notice: Notice;
}

/** A topic is `all`, a ward id or an age band. No identity is sent. */
export interface PushTopics {
  /** Idempotent. The app subscribes to its topics again at each launch. */
  subscribe(topic: string): Promise<void>;
  unsubscribe(topic: string): Promise<void>;
  /** A notice can arrive more than once. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Connects a polling `PushTopics` to the app's sync, which makes the requests. */
export interface NoticePoller {
  /** Takes one listener at a time. No poll is due while no topic is subscribed. */
  onPollDue(listener: () => void): Unsubscribe;
  /** Calls the `onMessage` handlers at once, if a topic of `notice` is subscribed. */
  deliverNotice(notice: Notice): void;
}
