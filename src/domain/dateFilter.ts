import type { CalendarDate } from '../types/common';
import { addDays, getWeekEnd, type DateRange } from './calendarDate';

export const DATE_PRESETS = [
  'today',
  'tomorrow',
  'thisWeekend',
  'thisWeek',
  'nextWeek',
  'next30Days',
  'allDates',
] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

/** A preset moves with the current date; a range is fixed. */
export type DateFilter = DatePreset | DateRange;

export const DEFAULT_DATE_PRESET: DatePreset = 'next30Days';

const MAX_DATE: CalendarDate = '9999-12-31';

function clampRangeStart(range: DateRange, today: CalendarDate): DateRange {
  return range.from < today ? { from: today, to: range.to } : range;
}

/** Drops the past days of a stored range; a range that has ended becomes the default. */
export function normalizeDateFilter(
  filter: DateFilter,
  today: CalendarDate,
): DateFilter {
  if (typeof filter === 'string') {
    return filter;
  }
  return filter.to < today
    ? DEFAULT_DATE_PRESET
    : clampRangeStart(filter, today);
}

export function resolveDateRange(
  filter: DateFilter,
  today: CalendarDate,
): DateRange {
  const sunday = getWeekEnd(today);
  switch (filter) {
    case 'today':
      return { from: today, to: today };
    case 'tomorrow':
      return { from: addDays(today, 1), to: addDays(today, 1) };
    case 'thisWeekend':
      return clampRangeStart({ from: addDays(sunday, -1), to: sunday }, today);
    case 'thisWeek':
      return { from: today, to: sunday };
    case 'nextWeek':
      return { from: addDays(sunday, 1), to: addDays(sunday, 7) };
    case 'next30Days':
      return { from: today, to: addDays(today, 30) };
    case 'allDates':
      return { from: today, to: MAX_DATE };
    default:
      return filter;
  }
}

/** The first picked date starts a range, and the second completes it in either order. */
export function applyPickedDate(
  filter: DateFilter,
  date: CalendarDate,
): DateRange {
  if (typeof filter === 'string' || filter.from !== filter.to) {
    return { from: date, to: date };
  }
  return date < filter.from
    ? { from: date, to: filter.to }
    : { from: filter.from, to: date };
}
