import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';

import type { CalendarDate, Timestamp } from '../types/common';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Returns the date that `instant` has in the phone's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  const date = new Date(instant);
  const year = padNumber(date.getFullYear(), 4);
  const month = padNumber(date.getMonth() + 1, 2);
  return `${year}-${month}-${padNumber(date.getDate(), 2)}`;
}

/** Returns `date` at `hour` in the phone's time zone. Noon exists on every day. */
export function toLocalDate(date: CalendarDate, hour = 12): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDay(date), hour);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month from 1 to 12. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** Returns the day of the month. */
export function getDay(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDaysToDate(toLocalDate(date), dayCount));
}

/** Clamps to the end of a shorter month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return toCalendarDate(addMonthsToDate(toLocalDate(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // A date-only string parses as UTC midnight, so every day is DAY_MS long.
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns the Sunday on or after `date`. */
export function getWeekEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(endOfISOWeek(toLocalDate(date)));
}

/** Returns the first and last day of the month of `date`. */
export function getMonthRange(date: CalendarDate): DateRange {
  const from = addDays(date, 1 - getDay(date));
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}
