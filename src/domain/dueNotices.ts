import type { CalendarDate } from '../types/common';
import type { Child } from '../types/records';
import { countDaysBetween } from './calendarDate';
import type { ScheduledCheckup } from './checkups';
import { sortBy } from './collections';
import { getDoseStatus, getNextDose } from './vaccines/doseStatus';
import type { ScheduledDose, ScheduledVaccine } from './vaccines/schedule';

const MAX_NOTICE_COUNT = 3;
const MAX_DAYS_PAST = 30;

export interface ChildSchedule {
  child: Child;
  vaccines: readonly ScheduledVaccine[];
  checkups: readonly ScheduledCheckup[];
}

export type DueNotice = { child: Child } & (
  | ({ kind: 'vaccine' } & ScheduledDose)
  | ({ kind: 'checkup' } & ScheduledCheckup)
);

/** The unrecorded routine doses that are too old to be a notice, and the children who lack them. */
interface OlderDoses {
  doseCount: number;
  children: Child[];
}

function isLongPast(targetDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(targetDate, today) > MAX_DAYS_PAST;
}

export type CheckupStatus = 'done' | 'upcoming' | 'now' | 'unrecorded';

/** A checkup is `now` from its date for as long as it remains a notice. */
export function getCheckupStatus(
  { record, targetDate }: ScheduledCheckup,
  today: CalendarDate,
): CheckupStatus {
  if (record) {
    return 'done';
  }
  if (targetDate > today) {
    return 'upcoming';
  }
  return isLongPast(targetDate, today) ? 'unrecorded' : 'now';
}

function getChildNotices(
  { child, vaccines, checkups }: ChildSchedule,
  today: CalendarDate,
): DueNotice[] {
  return [
    ...vaccines
      .flatMap(scheduled => getNextDose(scheduled) ?? [])
      .filter(
        dose =>
          dose.isRemindable && getDoseStatus(dose, today) !== 'outOfSeason',
      )
      .map(dose => ({ ...dose, child, kind: 'vaccine' as const })),
    ...checkups
      .filter(checkup => !checkup.record)
      .map(checkup => ({ ...checkup, child, kind: 'checkup' as const })),
  ];
}

/** Returns the family's three soonest next doses and checkups. */
export function getDueNotices(
  schedules: readonly ChildSchedule[],
  today: CalendarDate,
): DueNotice[] {
  const notices = schedules
    .flatMap(schedule => getChildNotices(schedule, today))
    .filter(notice => !isLongPast(notice.targetDate, today));
  return sortBy(notices, notice => notice.targetDate).slice(
    0,
    MAX_NOTICE_COUNT,
  );
}

export function getOlderDoses(
  schedules: readonly ChildSchedule[],
  today: CalendarDate,
): OlderDoses {
  const childPerDose = schedules.flatMap(({ child, vaccines }) =>
    vaccines
      .filter(
        ({ vaccine, isCounted }) => isCounted && vaccine.category === 'routine',
      )
      .flatMap(({ doses }) => doses)
      .filter(
        dose =>
          dose.isPresumedGiven ||
          (dose.isRemindable && isLongPast(dose.targetDate, today)),
      )
      .map(() => child),
  );
  return {
    doseCount: childPerDose.length,
    children: [...new Set(childPerDose)],
  };
}
