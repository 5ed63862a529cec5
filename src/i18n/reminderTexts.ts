import type { TFunction } from 'i18next';

import type { Child } from '../types/records';
import type { Reminder, ReminderGroup } from '../types/reminders';
import type { Formatters } from './formatters';

export interface TextContext {
  t: TFunction;
  formatters: Formatters;
}

export interface NotificationText {
  title: string;
  body: string;
}

function formatSubject({ title, doseIndex }: Reminder, t: TFunction): string {
  return doseIndex === undefined
    ? title
    : t('notifications.reminder.dose', { name: title, index: doseIndex });
}

/** Returns one line for each target date, the earliest first. */
function formatBody(
  group: ReminderGroup,
  { t, formatters }: TextContext,
): string {
  const targetDates = new Set(group.map(({ targetDate }) => targetDate));
  return [...targetDates]
    .sort()
    .map(date =>
      t('notifications.reminder.fromDate', {
        date: formatters.formatDate(date, 'medium'),
        subjects: formatters.joinParts(
          group
            .filter(({ targetDate }) => targetDate === date)
            .map(reminder => formatSubject(reminder, t)),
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
    const date = formatters.joinParts([
      formatters.formatDate(targetDate, 'medium'),
      targetTime && formatters.formatTime(targetTime),
    ]);
    return { title, body: t('notifications.reminder.savedEvent', { date }) };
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
