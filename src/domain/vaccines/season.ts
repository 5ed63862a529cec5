import type { CalendarDate } from '../../types/common';
import type { Vaccine } from '../../types/feed';
import { addDays, addMonths, getDay, getMonth } from '../calendarDate';

/** No reminder fires on a date outside the vaccine's season. */
export function isInSeason(
  { seasonMonths = [] }: Vaccine,
  date: CalendarDate,
): boolean {
  return seasonMonths.length === 0 || seasonMonths.includes(getMonth(date));
}

/** Returns the first date in the vaccine's season on or after `date`. */
export function getNextSeasonDate(
  vaccine: Vaccine,
  date: CalendarDate,
): CalendarDate {
  if (!vaccine.seasonMonths || isInSeason(vaccine, date)) {
    return date;
  }
  const monthCounts = vaccine.seasonMonths.map(
    month => (month - getMonth(date) + 12) % 12,
  );
  const monthStart = addDays(date, 1 - getDay(date));
  return addMonths(monthStart, Math.min(...monthCounts));
}
