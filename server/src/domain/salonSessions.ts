import holidayJp from '@holiday-jp/holiday_jp';
import rrule from 'rrule';

import type { ContentItem } from '../schemas/publication.js';
import {
  addDays,
  getWeekStart,
  toCityTime,
  type DateRange,
} from './cityTime.js';
import {
  parseClosures,
  parseSchedule,
  type Closures,
  type Schedule,
} from './scheduleText.js';
import { getSessionKey, sortSessions, type Session } from './sessionOrder.js';

type Salon = ContentItem<'salons'>;

/** The dates of each schedule text in one window. Many salons share a schedule. */
export type ScheduleCache = Map<string, string[]>;

/** Even on Sunday, a weekly salon then has a session at least 75 days ahead. */
const WINDOW_DAY_COUNT = 13 * 7;

/** 年末年始 is the statutory closure of government offices, as `MM-DD`. */
const NEW_YEAR_START = '12-29';
const NEW_YEAR_END = '01-03';

/** The range in which schedules are expanded. It moves each Monday. */
export function getSessionWindow(today: string): DateRange {
  const firstDate = getWeekStart(today);
  return { firstDate, lastDate: addDays(firstDate, WINDOW_DAY_COUNT - 1) };
}

function isClosed(date: string, closures: Closures): boolean {
  const monthAndDay = date.slice(5);
  const isNewYear =
    monthAndDay >= NEW_YEAR_START || monthAndDay <= NEW_YEAR_END;
  return (
    (closures.onHolidays && holidayJp.isHoliday(date)) ||
    (closures.onNewYear && isNewYear) ||
    closures.ranges.some(
      ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
    )
  );
}

function expandRules({ rules }: Schedule, window: DateRange): string[] {
  // One RRule each: rrule intersects weekly and ordinal weekdays in one rule.
  return rules.flatMap(({ weekday, ordinal }) =>
    new rrule.RRule({
      freq: rrule.RRule.MONTHLY,
      byweekday: new rrule.Weekday(weekday, ordinal),
      dtstart: new Date(window.firstDate),
      until: new Date(window.lastDate),
    })
      .all()
      .map(occurrence => toCityTime(occurrence.getTime(), 0).date),
  );
}

function expandSchedule(
  salon: Salon,
  window: DateRange,
  cache: ScheduleCache,
): Session[] {
  const { schedule: scheduleText = '', startTime, endTime } = salon;
  const schedule = parseSchedule(scheduleText);
  const closures = parseClosures(salon.closedOn ?? '');
  if (!schedule || !closures || !startTime || !endTime) {
    return [];
  }
  const dates = cache.get(scheduleText) ?? [
    ...expandRules(schedule, window),
    ...schedule.dates,
  ];
  cache.set(scheduleText, dates);
  return dates
    .filter(date => date >= window.firstDate && !isClosed(date, closures))
    .map(date => ({ date, startTime, endTime, status: 'scheduled' }));
}

/**
 * Lists the schedule's sessions and the salon's explicit `sessions`, in order.
 * An explicit session replaces a scheduled one with the same date and start.
 */
export function listSessions(
  salon: Salon,
  window: DateRange,
  cache: ScheduleCache = new Map(),
): Session[] {
  const sessions = [...expandSchedule(salon, window, cache), ...salon.sessions];
  const sessionsByKey = new Map(
    sessions.map(session => [getSessionKey(session), session]),
  );
  return sortSessions([...sessionsByKey.values()]);
}
