import type { TFunction } from 'i18next';

import type { Child } from '../types/records';
import type { Reminder, ReminderGroup } from '../types/reminders';
import type { Formatters } from './formatters';

interface TextContext {
  t: TFunction;
  formatters: Formatters;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** "BCG · Hepatitis B, dose 3". */
export function formatSubjects(
  reminders: readonly Reminder[],
  { t, formatters }: TextContext,
): string {
  return formatters.joinParts(
    reminders.map(({ title: name, doseIndex: index }) =>
      index === undefined ? name : t('vaccines.doseTitle', { name, index }),
    ),
  );
}

/** Returns one line for each target date, the earliest first. */
function formatBody(group: ReminderGroup, context: TextContext): string {
  const { t, formatters } = context;
  const targetDates = new Set(group.map(({ targetDate }) => targetDate));
  return [...targetDates]
    .sort()
    .map(date =>
      t('notifications.reminder.fromDate', {
        date: formatters.formatDate(date, 'medium'),
        subjects: formatSubjects(
          group.filter(({ targetDate }) => targetDate === date),
          context,
        ),
      }),
    )
    .join('\n');
}

function getTitleKey(
  group: ReminderGroup,
): 'checkup' | 'checkupAndVaccines' | 'vaccinesNow' | 'vaccinesSoon' {
  if (group.some(({ kind }) => kind === 'checkup')) {
    const hasVaccine = group.some(({ kind }) => kind === 'vaccine');
    return hasVaccine ? 'checkupAndVaccines' : 'checkup';
  }
  const isDue = group.some(
    ({ fireDate, targetDate }) => fireDate === targetDate,
  );
  return isDue ? 'vaccinesNow' : 'vaccinesSoon';
}

/** The text of a system notification, and of the same item in the inbox. */
export function formatReminderGroup(
  group: ReminderGroup,
  children: readonly Child[],
  context: TextContext,
): NotificationText {
  const { t, formatters } = context;
  const [{ kind, childId, title, targetDate, targetTime }] = group;
  if (kind === 'event') {
    const date = formatters.formatDate(targetDate, 'medium');
    const time = targetTime && formatters.formatTime(targetTime);
    const start = time ? t('common.dates.dateAtTime', { date, time }) : date;
    return { title, body: t('notifications.reminder.savedEvent', { start }) };
  }
  return {
    title: t(`notifications.reminder.titles.${getTitleKey(group)}`, {
      name: children.find(({ id }) => id === childId)?.name,
    }),
    body: formatBody(group, context),
  };
}

export function formatHour(hour: number): string {
  return `${hour}:00`;
}
