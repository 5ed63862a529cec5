import {
  calendarDateSchema,
  dateTimeSchema,
  timeOfDaySchema,
} from '../schemas/fields.js';
import { toCityTime } from './cityTime.js';
import { normalizeText } from './text.js';

/** Indexed from Monday, as in RFC 5545 recurrence rules. */
export const WEEKDAY_NAMES = '月火水木金土日';

const YEAR_BEFORE_REIWA = 2018;

const DATE_PATTERN =
  /^(?:(?<year>[12]\d{3})|(?:令和|r)(?<eraYear>\d{1,2}|元))[-/.年](?<month>\d{1,2})[-/.月](?<day>\d{1,2})日?(?:\((?<weekday>[月火水木金土日])(?:曜日?)?(?:・?祝)?\))?$/;

const TIME_PATTERN =
  /^(?<prefix>午前|午後)?(?<hour>\d{1,2})(?::(?<minute>\d{2})(?::[0-5]\d(?:\.\d+)?)?|時(?:(?<kanjiMinute>\d{1,2})分|(?<half>半))?)(?<suffix>am|pm)?$/;

const DATE_TIME_PATTERN =
  /^(?<dateText>.+?)(?:[ t]|(?<=[日)]))(?<timeText>(?:午[前後] ?)?\d{1,2}[:時].*)$/;

export interface DateWithOptionalTime {
  date: string;
  /** `HH:MM`, with seconds only if an ISO 8601 instant has them. */
  time?: string;
}

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Removes spaces, except between two digits, which would join two numbers. */
function compactText(text: string): string {
  return normalizeText(text)
    .replace(/\s+/g, ' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

/**
 * Parses a year-first date to `YYYY-MM-DD`. Returns undefined for any other
 * text, a date that does not exist, or a weekday that contradicts the date.
 */
export function parseDateText(text: string): string | undefined {
  const groups = DATE_PATTERN.exec(compactText(text))?.groups;
  if (!groups) {
    return undefined;
  }
  const { eraYear, month = '', day = '', weekday } = groups;
  const year =
    groups.year ?? YEAR_BEFORE_REIWA + (eraYear === '元' ? 1 : Number(eraYear));
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  const actualWeekday = WEEKDAY_NAMES.at(new Date(date).getUTCDay() - 1);
  if (weekday && weekday !== actualWeekday) {
    return undefined;
  }
  return calendarDateSchema.safeParse(date).data;
}

/** Parses a time of day to `HH:MM`, or returns undefined. */
export function parseTimeText(text: string): string | undefined {
  const groups = TIME_PATTERN.exec(compactText(text))?.groups;
  if (!groups) {
    return undefined;
  }
  const { prefix, suffix, kanjiMinute, half } = groups;
  const minute = groups.minute ?? kanjiMinute ?? (half ? 30 : 0);
  let hour = Number(groups.hour);
  if ((prefix === '午後' || suffix === 'pm') && hour < 12) {
    hour += 12;
  } else if (suffix === 'am' && hour === 12) {
    hour = 0;
  }
  const time = `${padNumber(hour)}:${padNumber(minute)}`;
  return timeOfDaySchema.safeParse(time).data;
}

/** Parses a date, a date and time, or an ISO 8601 instant, to city time. */
export function parseDateTimeText(
  text: string,
  utcOffsetMinutes: number,
): DateWithOptionalTime | undefined {
  const isoText = text.trim().replace(' ', 'T');
  if (dateTimeSchema.safeParse(isoText).success) {
    const instant = new Date(isoText);
    const { date, time } = toCityTime(instant.getTime(), utcOffsetMinutes);
    const seconds = instant.toISOString().slice(16, -1).replace(':00.000', '');
    return { date, time: time + seconds };
  }
  const { dateText = text, timeText } =
    DATE_TIME_PATTERN.exec(normalizeText(text))?.groups ?? {};
  const date = parseDateText(dateText);
  const time = timeText && parseTimeText(timeText);
  return date && (time || !timeText) ? { date, time } : undefined;
}
