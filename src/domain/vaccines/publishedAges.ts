// The feed counts ages in days. These functions restore the weeks and months in
// which a schedule is published, for display only: no date is derived from them.

import { AVERAGE_MONTH_DAYS } from '../age';

/** The most by which whole calendar months differ from as many average months. */
const MONTH_TOLERANCE_DAYS = 3;

export type PublishedAge =
  | { unit: 'weeks'; weeks: number; days: number }
  | { unit: 'months'; months: number };

function toWeeks(ageDays: number): PublishedAge {
  return { unit: 'weeks', weeks: Math.floor(ageDays / 7), days: ageDays % 7 };
}

/** Returns weeks under two months, and otherwise the nearest month. */
export function getRecommendedAge(recAgeDays: number): PublishedAge {
  return recAgeDays < 2 * AVERAGE_MONTH_DAYS - MONTH_TOLERANCE_DAYS
    ? toWeeks(recAgeDays)
    : { unit: 'months', months: Math.round(recAgeDays / AVERAGE_MONTH_DAYS) };
}

/** A limit in months is exclusive ("before 1 year"); one in weeks is inclusive ("by 24 weeks"). */
export function getAgeLimit(maxAgeDays: number): PublishedAge {
  const closingAgeDays = maxAgeDays + 1;
  const months = Math.floor(
    (closingAgeDays + MONTH_TOLERANCE_DAYS) / AVERAGE_MONTH_DAYS,
  );
  const isWholeMonths = closingAgeDays - months * AVERAGE_MONTH_DAYS < 1;
  return isWholeMonths || months >= 12
    ? { unit: 'months', months }
    : toWeeks(maxAgeDays);
}
