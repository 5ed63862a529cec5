import type { Timestamp } from '../types/common';
import type { Notice } from '../types/feed';
import type { Reminder, ReminderGroup } from '../types/reminders';
import { DAY_MS } from './calendarDate';
import type { CancelledSession, SessionCancellation } from './cancellations';
import type { CityTime } from './cityTime';
import { getGroupTarget, type NotificationTarget } from './notificationTarget';
import { getGroupId, groupReminders } from './reminders/reminderGroups';
import { hasSessionEnded } from './salons';

const REMINDER_RETENTION_MS = 30 * DAY_MS;

interface InboxFields {
  id: string;
  receivedAt: Timestamp;
}

export interface NoticeItem extends InboxFields {
  kind: 'notice';
  notice: Notice;
}

interface ReminderItem extends InboxFields {
  kind: 'reminder';
  group: ReminderGroup;
}

interface CancellationItem extends InboxFields, CancelledSession {
  kind: 'cancellation';
}

export type InboxItem = NoticeItem | ReminderItem | CancellationItem;

export function getNoticeItemId(noticeId: string): string {
  return `notice/${noticeId}`;
}

export function buildNoticeItem(notice: Notice): NoticeItem {
  return {
    kind: 'notice',
    id: getNoticeItemId(notice.id),
    receivedAt: Date.parse(notice.publishedAt),
    notice,
  };
}

export function buildReminderItems(
  reminders: readonly Reminder[],
  now: Timestamp,
): ReminderItem[] {
  return groupReminders(
    reminders.filter(
      ({ state, fireAt }) =>
        state === 'delivered' && fireAt > now - REMINDER_RETENTION_MS,
    ),
  ).map(group => ({
    kind: 'reminder',
    id: getGroupId(group[0]),
    receivedAt: group[0].fireAt,
    group,
  }));
}

/** Omits a session that has ended or is no longer cancelled. */
export function buildCancellationItems(
  cancelledSessions: readonly CancelledSession[],
  cancellations: readonly SessionCancellation[],
  cityTime: CityTime,
): CancellationItem[] {
  return cancelledSessions.flatMap(cancelled => {
    const cancellation = cancellations.find(({ id }) => id === cancelled.id);
    return cancellation && !hasSessionEnded(cancelled.session, cityTime)
      ? {
          ...cancelled,
          kind: 'cancellation',
          receivedAt: cancellation.detectedAt,
        }
      : [];
  });
}

export function getInboxItemTarget(item: InboxItem): NotificationTarget {
  switch (item.kind) {
    case 'notice':
      return { kind: 'notice', itemId: item.notice.id };
    case 'reminder':
      return getGroupTarget(item.group);
    case 'cancellation':
      return { kind: 'salon', itemId: item.salon.id };
  }
}
