import { DAY_MS } from '../domain/calendarDate';
import { getGroupTarget } from '../domain/notificationTarget';
import {
  getGroupId,
  GROUP_ID_PREFIX,
  groupReminders,
} from '../domain/reminders/reminderGroups';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { formatReminderGroup } from '../i18n/reminderTexts';
import type { AppDependencies } from '../ports/dependencies';
import type { ScheduledNotification } from '../ports/notifications';
import type { Language } from '../types/common';
import type { Child } from '../types/records';
import type { Reminder, ReminderGroup } from '../types/reminders';

/** iOS keeps 64 pending notifications, and notifee documents 50 for Android. */
const MAX_PENDING_COUNT = 50;

const HASH_MODULUS = 2 ** 31 - 1;

export interface ReminderSchedule {
  /** In order of `fireAt`. */
  reminders: readonly Reminder[];
  children: readonly Child[];
  language: Language;
}

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 65_599 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

function buildNotifications(
  groups: readonly ReminderGroup[],
  { children, language }: ReminderSchedule,
): ScheduledNotification[] {
  const { t } = createI18n(language);
  const channel = { id: 'reminders', name: t('notifications.reminders') };
  return groups.map(group => {
    const [reminder] = group;
    const groupId = getGroupId(reminder);
    // The text is read on the fire date, which decides whether a year is shown.
    const formatters = createFormatters(t, language, reminder.fireDate);
    const content = {
      ...formatReminderGroup(group, children, { t, formatters }),
      data: { ...getGroupTarget(group), inboxItemId: groupId },
    };
    // The scheduler reports only ids, so changed content needs a changed id.
    const id = `${groupId}/${hashText(JSON.stringify(content))}`;
    return { ...content, id, channel, fireAt: reminder.fireAt };
  });
}

/**
 * Makes the soonest reminders the system's pending notifications, by applying
 * the difference. A failed call is logged and does not stop the others.
 */
export async function applyReminderSchedule(
  {
    clock,
    logger,
    scheduler,
  }: Pick<AppDependencies, 'clock' | 'logger' | 'scheduler'>,
  schedule: ReminderSchedule,
): Promise<void> {
  const pendingIds = await scheduler.getPendingIds();

  // An inexact alarm can still be pending after its time; cancelling would lose it.
  const recentGroups = groupReminders(
    schedule.reminders.filter(
      ({ state, fireAt }) =>
        state === 'delivered' && fireAt > clock.getNow() - DAY_MS,
    ),
  );
  const delayedNotifications = buildNotifications(
    recentGroups,
    schedule,
  ).filter(({ id }) => pendingIds.includes(id));
  const upcomingGroups = groupReminders(
    schedule.reminders.filter(({ state }) => state === 'scheduled'),
  ).slice(0, MAX_PENDING_COUNT - delayedNotifications.length);
  const notifications = [
    ...delayedNotifications,
    ...buildNotifications(upcomingGroups, schedule),
  ];

  const expectedIds = new Set(notifications.map(({ id }) => id));
  for (const obsoleteId of pendingIds.filter(id => !expectedIds.has(id))) {
    await scheduler
      .cancelNotification(obsoleteId)
      .catch(error => logger.logError('failed to cancel a reminder', error));
  }
  for (const missing of notifications.filter(
    ({ id }) => !pendingIds.includes(id),
  )) {
    await scheduler
      .scheduleNotification(missing)
      .catch(error => logger.logError('failed to schedule a reminder', error));
  }
}

/** Removes each shown reminder that `reminders` lacks, such as a deleted child's. */
export async function removeObsoleteAlerts(
  { scheduler }: Pick<AppDependencies, 'scheduler'>,
  reminders: readonly Reminder[],
): Promise<void> {
  const groupIds = reminders.map(getGroupId);
  const obsoleteIds = (await scheduler.getShownIds()).filter(
    id =>
      id.startsWith(GROUP_ID_PREFIX) &&
      !groupIds.some(groupId => id.startsWith(`${groupId}/`)),
  );
  for (const id of obsoleteIds) {
    await scheduler.removeShownNotification(id);
  }
}
