import type { CalendarDate } from '../types/common';
import type { Coordinate, Salon, Session, SessionStatus } from '../types/feed';
import { addDays } from './calendarDate';
import type { CityTime } from './cityTime';
import { sortBy } from './collections';
import type { Family } from './family';
import { getDistanceMeters } from './geo';
import { matchesSelection } from './targeting';

export const SCHEDULE_DAY_COUNT = 60;

/** Sorts after any result of `getSessionKey`. */
const NO_SESSION_SORT_KEY = '9999';

export interface SalonFilters {
  wards: string[];
  date: CalendarDate | null;
  isOpenToday: boolean;
}

export const DEFAULT_SALON_FILTERS: SalonFilters = {
  wards: [],
  date: null,
  isOpenToday: false,
};

/** The salons that are still open today in the family's wards. */
export function buildFamilySalonFilters(family: Family): SalonFilters {
  return { wards: family.wards, date: null, isOpenToday: true };
}

/** The feed's status, advanced by the clock. `open` is a scheduled session in progress. */
export type SessionState = SessionStatus | 'open';

/** Unique within a salon, and sorts chronologically. */
export function getSessionKey({ date, startTime }: Session): string {
  return `${date} ${startTime}`;
}

export function hasSessionEnded(session: Session, now: CityTime): boolean {
  return session.date === now.date
    ? session.endTime <= now.time
    : session.date < now.date;
}

export function getSessionState(session: Session, now: CityTime): SessionState {
  if (session.status !== 'scheduled') {
    return session.status;
  }
  if (hasSessionEnded(session, now)) {
    return 'finished';
  }
  return session.date === now.date && session.startTime <= now.time
    ? 'open'
    : 'scheduled';
}

/** True for a session that a family can still attend. */
export function isSessionAvailable(session: Session, now: CityTime): boolean {
  return session.status === 'scheduled' && !hasSessionEnded(session, now);
}

export function findAvailableSession(
  sessions: readonly Session[],
  now: CityTime,
): Session | undefined {
  return sessions.find(session => isSessionAvailable(session, now));
}

/**
 * Returns the session that summarizes `salon`, on `date` if one is given: the
 * next one, even if cancelled, unless another is held on the same day. When all
 * are over it is the last one.
 */
export function findNextSession(
  salon: Salon,
  now: CityTime,
  date: CalendarDate | null = null,
): Session | undefined {
  const sessions = date
    ? salon.sessions.filter(session => session.date === date)
    : salon.sessions;
  const nextSession = sessions.find(
    session => session.status !== 'finished' && !hasSessionEnded(session, now),
  );
  if (!nextSession) {
    return sessions.at(-1);
  }
  const availableSession = findAvailableSession(sessions, now);
  return availableSession?.date === nextSession.date
    ? availableSession
    : nextSession;
}

export function isOpenToday(salon: Salon, now: CityTime): boolean {
  return findAvailableSession(salon.sessions, now)?.date === now.date;
}

/** Returns the sessions from `today` to `SCHEDULE_DAY_COUNT` days later. */
export function getSchedule(salon: Salon, today: CalendarDate): Session[] {
  const lastDate = addDays(today, SCHEDULE_DAY_COUNT);
  return salon.sessions.filter(({ date }) => date >= today && date <= lastDate);
}

/** Clears a stored date that has passed. */
export function normalizeSalonFilters(
  filters: SalonFilters,
  today: CalendarDate,
): SalonFilters {
  return filters.date && filters.date < today
    ? { ...filters, date: null }
    : filters;
}

/** The `date` filter keeps a cancelled session, so that a parent sees the cancellation. */
export function filterSalons(
  salons: readonly Salon[],
  filters: SalonFilters,
  now: CityTime,
): Salon[] {
  return salons.filter(
    salon =>
      matchesSelection([salon.ward], filters.wards) &&
      (!filters.isOpenToday || isOpenToday(salon, now)) &&
      (!filters.date ||
        salon.sessions.some(session => session.date === filters.date)),
  );
}

/** Nearest first when `location` is known; otherwise the soonest session first. */
export function sortSalons(
  salons: readonly Salon[],
  location: Coordinate | null,
  now: CityTime,
  date: CalendarDate | null,
): Salon[] {
  if (location) {
    return sortBy(salons, salon => getDistanceMeters(location, salon));
  }
  return sortBy(salons, salon => {
    const session = findNextSession(salon, now, date);
    return session && !hasSessionEnded(session, now)
      ? getSessionKey(session)
      : NO_SESSION_SORT_KEY;
  });
}
