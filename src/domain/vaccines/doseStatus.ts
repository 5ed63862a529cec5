import type { CalendarDate } from '../../types/common';
import type { Vaccine } from '../../types/feed';
import { sortBy } from '../collections';
import { getAlternativeGroup } from './alternatives';
import type { ScheduledDose, ScheduledVaccine } from './schedule';
import { isInSeason } from './season';

/** A dose's state, refined by what the parent can do about it today. */
export type DoseStatus =
  | 'done'
  | 'unrecorded'
  | 'periodEnded'
  | 'upcoming'
  | 'overdue'
  | 'beforeEarliestDate'
  | 'beforeTargetDate'
  | 'outOfSeason'
  | 'due';

export function getDoseStatus(
  dose: ScheduledDose,
  today: CalendarDate,
): DoseStatus {
  if (dose.isPresumedGiven) {
    return 'unrecorded';
  }
  if (dose.hasPeriodEnded) {
    return 'periodEnded';
  }
  if (dose.state !== 'due') {
    return dose.state;
  }
  if (dose.earliest.date > today) {
    return 'beforeEarliestDate';
  }
  if (dose.targetDate > today) {
    return 'beforeTargetDate';
  }
  return isInSeason(dose.vaccine, today) ? 'due' : 'outOfSeason';
}

/** True when the dose is recommended by `today` and may be given on it. */
export function isDueNow(dose: ScheduledDose, today: CalendarDate): boolean {
  return (
    !dose.record &&
    !dose.isPresumedGiven &&
    !dose.hasPeriodEnded &&
    dose.earliest.date <= today &&
    dose.targetDate <= today &&
    isInSeason(dose.vaccine, today)
  );
}

/** True when an interval ends only after the dose's last day. */
export function isDelayedPastDeadline({
  earliest,
  window: { maxDate },
}: ScheduledDose): boolean {
  return maxDate !== undefined && earliest.date > maxDate;
}

/** Returns the next dose to give; once all were given, the first that lacks a record. */
export function getNextDose({
  doses,
}: ScheduledVaccine): ScheduledDose | undefined {
  const unrecordedDoses = doses.filter(dose => !dose.record);
  return (
    unrecordedDoses.find(dose => !dose.isPresumedGiven) ?? unrecordedDoses[0]
  );
}

export interface RoutineProgress {
  doneCount: number;
  totalCount: number;
  /** At most one dose of each vaccine. */
  dueNowCount: number;
}

export function getRoutineProgress(
  schedule: readonly ScheduledVaccine[],
  today: CalendarDate,
): RoutineProgress {
  const routine = schedule.filter(
    ({ vaccine }) => vaccine.category === 'routine',
  );
  // A dose that was given stays in the count after its vaccine is marked "Not needed".
  const doses = routine.flatMap(({ doses: series, isCounted }) =>
    series.filter(dose => isCounted || dose.record),
  );
  return {
    doneCount: doses.filter(dose => dose.record).length,
    totalCount: doses.length,
    dueNowCount: routine
      .map(getNextDose)
      .filter(dose => dose?.isRemindable && isDueNow(dose, today)).length,
  };
}

function getUrgencyKey(
  scheduled: ScheduledVaccine,
  today: CalendarDate,
): string {
  const nextDose = getNextDose(scheduled);
  if (scheduled.exemption) {
    return '4';
  }
  if (!nextDose) {
    return '3';
  }
  if (nextDose.hasPeriodEnded || nextDose.isPresumedGiven) {
    return '2';
  }
  return `${isDueNow(nextDose, today) ? 0 : 1} ${nextDose.targetDate}`;
}

/** Due now, then ahead, each by date; then ended or lacking a record, completed and not needed. */
export function sortByUrgency(
  schedule: readonly ScheduledVaccine[],
  today: CalendarDate,
): ScheduledVaccine[] {
  return sortBy(schedule, scheduled => getUrgencyKey(scheduled, today));
}

/** Returns the vaccines that the child could still have in place of `scheduled`. */
export function getOpenAlternatives(
  scheduled: ScheduledVaccine,
  schedule: readonly ScheduledVaccine[],
): Vaccine[] {
  const otherVaccines = schedule
    .filter(other => other !== scheduled && !other.exemption)
    .map(other => other.vaccine);
  return getAlternativeGroup(scheduled.vaccine, otherVaccines);
}
