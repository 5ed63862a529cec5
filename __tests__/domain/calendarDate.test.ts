import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getWeekEnd,
  toCalendarDate,
  toLocalDate,
} from '../../src/domain/calendarDate';
import { toCityTime, toTimestamp } from '../../src/domain/cityTime';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const dates = fc.nat(3000).map(dayCount => addDays('2022-01-01', dayCount));

test('countDaysBetween inverts addDays across daylight saving changes', () => {
  fc.assert(
    fc.property(
      dates,
      fc.integer({ min: -3000, max: 3000 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a date is unchanged at every hour of its day', () => {
  fc.assert(
    fc.property(dates, fc.nat(23), (date, hour) => {
      expect(toCalendarDate(toLocalDate(date, hour))).toBe(date);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['2027-01-11', '2027-01-17'])(
  'the week of %s ends on Sunday 17 January',
  date => {
    expect(getWeekEnd(date)).toBe('2027-01-17');
  },
);

test('toCityTime ignores the phone’s time zone', () => {
  expect(toCityTime(Date.parse('2027-01-11T15:30:00Z'), 540)).toEqual({
    date: '2027-01-12',
    time: '00:30',
  });
});

test('toTimestamp applies the city’s offset', () => {
  expect(toTimestamp({ date: '2027-01-12', time: '00:30' }, 540)).toBe(
    Date.parse('2027-01-11T15:30:00Z'),
  );
});
