import type { CalendarDate } from '../types/common';
import { countDaysBetween } from './calendarDate';

export const GESTATION_DAYS = 280;
export const EARLIEST_BIRTH_WEEK = 22;

export interface Gestation {
  week: number;
  /** Days into `week`, from 0 to 6. */
  day: number;
}

/** A date more than 280 days before `dueDate` counts as week 0, day 0. */
export function getGestation(
  dueDate: CalendarDate,
  date: CalendarDate,
): Gestation {
  const dayCount = Math.max(
    0,
    GESTATION_DAYS - countDaysBetween(date, dueDate),
  );
  return { week: Math.floor(dayCount / 7), day: dayCount % 7 };
}
