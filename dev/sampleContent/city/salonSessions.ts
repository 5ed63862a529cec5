import { getISODay } from 'date-fns/getISODay';

import {
  addDays,
  countDaysBetween,
  getDay,
  toLocalDate,
} from '../../../src/domain/calendarDate';
import type { CalendarDate, TimeOfDay } from '../../../src/types/common';
import type { Session } from '../../../src/types/feed';
import { buildRange } from './sequences';

export interface SalonSchedule {
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  /** Occurrences of the weekday in a month, from 1; absent means every week. */
  weeksOfMonth?: number[];
  startTime: TimeOfDay;
  endTime: TimeOfDay;
}

export interface CalendarDay {
  date: CalendarDate;
  weekday: number;
  weekOfMonth: number;
  epochDay: number;
}

const SESSION_DAY_COUNT = 90;
const DAYS_PER_WEEK = 7;
/** Coprime with DAYS_PER_WEEK, so cancellations fall on every weekday. */
const CANCELLATION_INTERVAL_DAYS = 13;

/** Computed once per build, since every salon filters the same days. */
export function buildCalendarDays(today: CalendarDate): CalendarDay[] {
  return buildRange(0, SESSION_DAY_COUNT - 1).map(dayOffset => {
    const date = addDays(today, dayOffset);
    return {
      date,
      weekday: getISODay(toLocalDate(date)),
      weekOfMonth: Math.ceil(getDay(date) / DAYS_PER_WEEK),
      epochDay: countDaysBetween('1970-01-01', date),
    };
  });
}

export function buildSessions(
  { weekdays, weeksOfMonth, startTime, endTime }: SalonSchedule,
  days: CalendarDay[],
  cancellationSeed: number,
): Session[] {
  // Daily salons never cancel, so every ward has an open salon on any date.
  const canCancel = weekdays.length < DAYS_PER_WEEK;
  return days
    .filter(day => weekdays.includes(day.weekday))
    .filter(day => weeksOfMonth?.includes(day.weekOfMonth) ?? true)
    .map(({ date, epochDay }) => {
      const isCancelled =
        canCancel &&
        (epochDay + cancellationSeed) % CANCELLATION_INTERVAL_DAYS === 0;
      return {
        date,
        startTime,
        endTime,
        status: isCancelled ? 'cancelled' : 'scheduled',
      };
    });
}
