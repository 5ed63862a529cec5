import type { CalendarDate } from '../types/common';
import { addMonths, countDaysBetween, getMonth, getYear } from './calendarDate';

export const AVERAGE_MONTH_DAYS = 30.4375;

export interface Age {
  years: number;
  months: number;
  days: number;
}

/** Counts whole calendar months; 0 when the clock is set before `birthDate`. */
export function getAgeInMonths(
  birthDate: CalendarDate,
  date: CalendarDate,
): number {
  const monthSpan =
    (getYear(date) - getYear(birthDate)) * 12 +
    (getMonth(date) - getMonth(birthDate));
  const isLastMonthComplete = addMonths(birthDate, monthSpan) <= date;
  return Math.max(0, isLastMonthComplete ? monthSpan : monthSpan - 1);
}

export function getAge(birthDate: CalendarDate, date: CalendarDate): Age {
  const totalMonths = getAgeInMonths(birthDate, date);
  return {
    years: Math.floor(totalMonths / 12),
    months: totalMonths % 12,
    days: Math.max(
      0,
      countDaysBetween(addMonths(birthDate, totalMonths), date),
    ),
  };
}
