import type { CalendarDate, TimeOfDay, Timestamp } from '../types/common';
import { MINUTE_MS } from './calendarDate';

/** A wall-clock reading in the city, whatever the phone's time zone. */
export interface CityTime {
  date: CalendarDate;
  time: TimeOfDay;
}

export function toCityTime(
  timestamp: Timestamp,
  utcOffsetMinutes: number,
): CityTime {
  const isoText = new Date(
    timestamp + utcOffsetMinutes * MINUTE_MS,
  ).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function toTimestamp(
  { date, time }: CityTime,
  utcOffsetMinutes: number,
): Timestamp {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
}
