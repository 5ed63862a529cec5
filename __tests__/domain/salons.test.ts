import fc from 'fast-check';

import { addDays } from '../../src/domain/calendarDate';
import { sortBy } from '../../src/domain/collections';
import {
  DEFAULT_SALON_FILTERS,
  filterSalons,
  findNextSession,
  getSchedule,
  getSessionKey,
  getSessionState,
  isOpenToday,
  normalizeSalonFilters,
  sortSalons,
} from '../../src/domain/salons';
import type { Session } from '../../src/types/feed';
import { buildSalon, buildSession, CITY_TODAY } from '../support/factories';

const NOON = { date: CITY_TODAY, time: '12:00' };
const TOMORROW = addDays(CITY_TODAY, 1);
const morning = buildSession({ startTime: '09:00', endTime: '11:00' });
const evening = buildSession({ startTime: '17:00', endTime: '18:00' });
const cancelled = buildSession({ status: 'cancelled' });
const tomorrow = buildSession({ date: TOMORROW });

describe('getSessionState', () => {
  test.each([
    ['08:59', 'scheduled'],
    ['09:00', 'open'],
    ['10:59', 'open'],
    ['11:00', 'finished'],
  ])('at %s a session from 09:00 to 11:00 is %s', (time, expectedState) => {
    expect(getSessionState(morning, { date: CITY_TODAY, time })).toBe(
      expectedState,
    );
  });

  test('a cancelled session stays cancelled after its end time', () => {
    expect(getSessionState(cancelled, { date: TOMORROW, time: '00:00' })).toBe(
      'cancelled',
    );
  });
});

describe('findNextSession', () => {
  test.each<[string, Session[], Session | undefined]>([
    ['skips a session that has ended', [morning, tomorrow], tomorrow],
    ['reports a cancellation', [cancelled, tomorrow], cancelled],
    [
      'prefers a session held on the day of a cancellation',
      [cancelled, evening],
      evening,
    ],
    ['falls back to the last session', [morning], morning],
    ['is undefined without sessions', [], undefined],
  ])('%s', (_description, sessions, expectedSession) => {
    expect(findNextSession(buildSalon({ sessions }), NOON)).toBe(
      expectedSession,
    );
  });

  test('considers only the given date', () => {
    const salon = buildSalon({ sessions: [evening, tomorrow] });
    expect(findNextSession(salon, NOON, TOMORROW)).toBe(tomorrow);
  });
});

test('open today means a scheduled session today whose end time has not passed', () => {
  const sessions = fc.array(
    fc.record({
      date: fc.constantFrom(addDays(CITY_TODAY, -1), CITY_TODAY, TOMORROW),
      startTime: fc.constantFrom('09:00', '10:00', '11:00'),
      endTime: fc.constantFrom('11:59', '12:00', '12:01'),
      status: fc.constantFrom('scheduled', 'cancelled', 'finished'),
    }),
  );
  fc.assert(
    fc.property(sessions, unsortedSessions => {
      const salon = buildSalon({
        sessions: sortBy(unsortedSessions, getSessionKey),
      });
      const expected = unsortedSessions.some(
        ({ date, status, endTime }) =>
          date === CITY_TODAY && status === 'scheduled' && endTime > NOON.time,
      );
      expect(isOpenToday(salon, NOON)).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the schedule runs from today to 60 days later', () => {
  const sessions = [-1, 0, 60, 61].map(dayCount =>
    buildSession({ date: addDays(CITY_TODAY, dayCount) }),
  );
  expect(getSchedule(buildSalon({ sessions }), CITY_TODAY)).toEqual(
    sessions.slice(1, 3),
  );
});

describe('filters', () => {
  test('wards keeps the salons of those wards', () => {
    const salons = [buildSalon({ ward: 'kita' }), buildSalon({ ward: 'chuo' })];
    const filters = { ...DEFAULT_SALON_FILTERS, wards: ['kita'] };
    expect(filterSalons(salons, filters, NOON)).toEqual([salons[0]]);
  });

  test('date keeps a salon whose session on that date is cancelled', () => {
    const salons = [
      buildSalon({ sessions: [cancelled] }),
      buildSalon({ sessions: [tomorrow] }),
    ];
    const filters = { ...DEFAULT_SALON_FILTERS, date: CITY_TODAY };
    expect(filterSalons(salons, filters, NOON)).toEqual([salons[0]]);
  });

  test('a stored date is cleared once it has passed', () => {
    const filters = { ...DEFAULT_SALON_FILTERS, date: CITY_TODAY };
    expect(normalizeSalonFilters(filters, TOMORROW).date).toBeNull();
  });
});

describe('sortSalons', () => {
  const ended = buildSalon({ lat: 43.02, sessions: [morning] });
  const later = buildSalon({ lat: 43.01, sessions: [tomorrow] });
  const sooner = buildSalon({ lat: 43.03, sessions: [evening] });
  const salons = [ended, later, sooner];

  test('sorts by distance when the location is known', () => {
    const location = { lat: 43, lon: 141.35 };
    expect(sortSalons(salons, location, NOON, null)).toEqual([
      later,
      ended,
      sooner,
    ]);
  });

  test('sorts by next session otherwise', () => {
    expect(sortSalons(salons, null, NOON, null)).toEqual([
      sooner,
      later,
      ended,
    ]);
  });
});
