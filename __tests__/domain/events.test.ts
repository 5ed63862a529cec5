import fc from 'fast-check';

import { addDays, HOUR_MS, listDates } from '../../src/domain/calendarDate';
import {
  buildDatedEvents,
  DEFAULT_EVENT_FILTERS,
  filterEvents,
  filterEventsByDates,
  getEventPeriod,
  mergeEventDates,
  partitionEvents,
  type EventFilters,
} from '../../src/domain/events';
import type { Family } from '../../src/domain/family';
import type { Event } from '../../src/types/feed';
import { buildEvent, CITY_TODAY, NOW } from '../support/factories';

const UTC_OFFSET_MINUTES = 540;

function buildEvents(...overrides: Partial<Event>[]) {
  return buildDatedEvents(overrides.map(buildEvent), UTC_OFFSET_MINUTES);
}

function getIds(events: Event[]) {
  return events.map(event => event.id);
}

describe('getEventPeriod', () => {
  test('converts UTC instants to city time', () => {
    const event = buildEvent({
      start: '2027-01-13T23:30:00Z',
      end: '2027-01-14T01:00:00Z',
    });
    expect(getEventPeriod(event, UTC_OFFSET_MINUTES)).toEqual({
      firstDate: '2027-01-14',
      lastDate: '2027-01-14',
      startTime: '08:30',
      endTime: '10:00',
    });
  });

  test.each([
    [
      'ends at midnight',
      '2027-01-14T20:00:00+09:00',
      '2027-01-15T00:00:00+09:00',
    ],
    [
      'has no duration',
      '2027-01-14T00:00:00+09:00',
      '2027-01-14T00:00:00+09:00',
    ],
  ])('an event that %s lasts one day', (_description, start, end) => {
    const period = getEventPeriod(
      buildEvent({ start, end }),
      UTC_OFFSET_MINUTES,
    );
    expect(period.lastDate).toBe('2027-01-14');
  });
});

test('events are sorted by instant, whatever the offset in which start is written', () => {
  const events = buildEvents(
    { id: 'later', start: '2027-01-14T01:30:00Z' },
    { id: 'earlier', start: '2027-01-14T10:00:00+09:00' },
  );
  expect(getIds(events)).toEqual(['earlier', 'later']);
});

describe('filterEvents', () => {
  const events = buildEvents(
    { id: 'babies', type: 'play', ward: 'chuo', ageBands: ['0'] },
    { id: 'toddlers', type: 'play', ward: 'kita', ageBands: ['1-2'] },
    { id: 'allAges', type: 'festival', ward: 'kita', ageBands: [] },
  );
  const family: Family = { wards: [], ageBands: ['0'] };

  test.each<[Partial<EventFilters>, string[]]>([
    [{}, ['babies', 'toddlers', 'allAges']],
    [{ types: ['play'] }, ['babies', 'toddlers']],
    [{ wards: ['kita'] }, ['toddlers', 'allAges']],
    [{ types: ['play'], wards: ['kita'] }, ['toddlers']],
    [{ isForMyChildren: true }, ['babies', 'allAges']],
  ])('%j keeps %j', (changes, expectedIds) => {
    const filters = { ...DEFAULT_EVENT_FILTERS, ...changes };
    expect(getIds(filterEvents(events, filters, family))).toEqual(expectedIds);
  });

  test('isForMyChildren hides nothing once the last profile is deleted', () => {
    const filters = { ...DEFAULT_EVENT_FILTERS, isForMyChildren: true };
    expect(filterEvents(events, filters, { wards: [], ageBands: [] })).toEqual(
      events,
    );
  });
});

test('an event matches a range exactly when it is on one of its days', () => {
  const hours = fc.integer({ min: -240, max: 240 });
  fc.assert(
    fc.property(
      hours,
      fc.nat(240),
      fc.nat(7),
      (startHours, durationHours, dayCount) => {
        const start = NOW + startHours * HOUR_MS;
        const events = buildEvents({
          start: new Date(start).toISOString(),
          end: new Date(start + durationHours * HOUR_MS).toISOString(),
        });
        const range = { from: CITY_TODAY, to: addDays(CITY_TODAY, dayCount) };
        const expectedEvents = events.filter(event =>
          listDates(range).some(
            date => event.firstDate <= date && date <= event.lastDate,
          ),
        );
        expect(filterEventsByDates(events, range)).toEqual(expectedEvents);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('nested and overlapping events merge into disjoint date ranges', () => {
  const events = buildEvents(
    { start: '2027-01-12T01:00:00Z', end: '2027-01-15T02:00:00Z' },
    { start: '2027-01-13T01:00:00Z', end: '2027-01-13T02:00:00Z' },
    { start: '2027-01-15T01:00:00Z', end: '2027-01-16T02:00:00Z' },
    { start: '2027-01-18T01:00:00Z', end: '2027-01-18T02:00:00Z' },
  );
  expect(mergeEventDates(events)).toEqual([
    { from: '2027-01-12', to: '2027-01-16' },
    { from: '2027-01-18', to: '2027-01-18' },
  ]);
});

test('only an event that began before today is ongoing', () => {
  const events = buildEvents(
    { id: 'yesterday', start: '2027-01-11T23:59:00+09:00' },
    { id: 'today', start: '2027-01-12T00:00:00+09:00' },
  );
  expect(partitionEvents(events, CITY_TODAY)).toMatchObject({
    ongoing: [{ id: 'yesterday' }],
    upcoming: [{ id: 'today' }],
  });
});
