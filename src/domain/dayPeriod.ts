import type { Timestamp } from '../types/common';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** Uses the phone's time zone. */
export function getDayPeriod(now: Timestamp): DayPeriod {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}
