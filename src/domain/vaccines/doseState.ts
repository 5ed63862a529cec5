import type { CalendarDate } from '../../types/common';
import type { Dose } from '../../types/feed';
import {
  addDays,
  countDaysBetween,
  getYear,
  type DateRange,
} from '../calendarDate';

export type DoseState = 'upcoming' | 'due' | 'overdue' | 'done';

type DoseAges = Pick<Dose, 'minAgeDays' | 'recAgeDays' | 'maxAgeDays'>;

/** A dose's three ages as one child's dates; all are inclusive. */
export interface DoseWindow {
  minDate: CalendarDate;
  recommendedDate: CalendarDate;
  maxDate: CalendarDate | undefined;
}

export function getDoseState(
  { minAgeDays, maxAgeDays }: DoseAges,
  ageDays: number,
  hasRecord: boolean,
): DoseState {
  if (hasRecord) {
    return 'done';
  }
  if (maxAgeDays !== undefined && ageDays > maxAgeDays) {
    return 'overdue';
  }
  return ageDays >= minAgeDays ? 'due' : 'upcoming';
}

/** Returns 1 April to 31 March before school entry. A birth on 1 April belongs to the earlier school year. */
export function getPreschoolYear(birthDate: CalendarDate): DateRange {
  const birthYear = getYear(birthDate);
  const startYear = birthYear + (birthDate <= `${birthYear}-04-01` ? 5 : 6);
  return { from: `${startYear}-04-01`, to: `${startYear + 1}-03-31` };
}

/** Returns the ages that apply to one child: `isPreschoolYear` replaces the feed's. */
export function getDoseAges(dose: Dose, birthDate: CalendarDate): DoseAges {
  if (!dose.isPreschoolYear) {
    return dose;
  }
  const { from, to } = getPreschoolYear(birthDate);
  const minAgeDays = countDaysBetween(birthDate, from);
  return {
    minAgeDays,
    recAgeDays: minAgeDays,
    maxAgeDays: countDaysBetween(birthDate, to),
  };
}

export function getDoseWindow(dose: Dose, birthDate: CalendarDate): DoseWindow {
  const { minAgeDays, recAgeDays, maxAgeDays } = getDoseAges(dose, birthDate);
  return {
    minDate: addDays(birthDate, minAgeDays),
    recommendedDate: addDays(birthDate, recAgeDays),
    maxDate:
      maxAgeDays === undefined ? undefined : addDays(birthDate, maxAgeDays),
  };
}
