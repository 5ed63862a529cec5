const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** A wall-clock reading in the city: `YYYY-MM-DD` and `HH:MM`. */
interface CityTime {
  date: string;
  time: string;
}

/** Calendar dates as `YYYY-MM-DD`; both ends are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function toCityTime(
  timestamp: number,
  utcOffsetMinutes: number,
): CityTime {
  const text = new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function toTimestamp(
  { date, time }: CityTime,
  utcOffsetMinutes: number,
): number {
  return Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * MINUTE_MS;
}

/** Returns ISO 8601 text in UTC, the form in which items hold an instant. */
export function toInstant(
  cityTime: CityTime,
  utcOffsetMinutes: number,
): string {
  return new Date(toTimestamp(cityTime, utcOffsetMinutes)).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return toCityTime(Date.parse(date) + dayCount * DAY_MS, 0).date;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}
