import fc from 'fast-check';

import {
  addDays,
  getMonthRange,
  listDates,
} from '../../src/domain/calendarDate';
import {
  applyPickedDate,
  DATE_PRESETS,
  normalizeDateFilter,
  resolveDateRange,
} from '../../src/domain/dateFilter';

const TUESDAY = '2027-01-12';
const SUNDAY = '2027-01-17';

describe('resolveDateRange', () => {
  test.each([
    ['today', TUESDAY, TUESDAY, TUESDAY],
    ['tomorrow', '2026-12-31', '2027-01-01', '2027-01-01'],
    ['thisWeekend', TUESDAY, '2027-01-16', SUNDAY],
    ['thisWeekend', SUNDAY, SUNDAY, SUNDAY],
    ['thisWeek', TUESDAY, TUESDAY, SUNDAY],
    ['thisWeek', SUNDAY, SUNDAY, SUNDAY],
    ['nextWeek', SUNDAY, '2027-01-18', '2027-01-24'],
    ['next30Days', TUESDAY, TUESDAY, '2027-02-11'],
  ] as const)('%s on %s is %s to %s', (preset, today, from, to) => {
    expect(resolveDateRange(preset, today)).toEqual({ from, to });
  });
});

describe('normalizeDateFilter', () => {
  test('drops the past days of a range', () => {
    const range = { from: '2027-01-10', to: SUNDAY };
    expect(normalizeDateFilter(range, TUESDAY)).toEqual({
      from: TUESDAY,
      to: SUNDAY,
    });
  });

  test('replaces a range that has ended with the default', () => {
    const range = { from: '2027-01-10', to: '2027-01-11' };
    expect(normalizeDateFilter(range, TUESDAY)).toBe('next30Days');
  });

  test('any stored filter resolves to a non-empty range that is not in the past', () => {
    const dates = fc.nat(800).map(dayCount => addDays('2026-01-01', dayCount));
    const ranges = fc
      .tuple(dates, fc.nat(90))
      .map(([from, dayCount]) => ({ from, to: addDays(from, dayCount) }));
    const filters = fc.oneof(fc.constantFrom(...DATE_PRESETS), ranges);
    fc.assert(
      fc.property(filters, dates, (filter, today) => {
        const { from, to } = resolveDateRange(
          normalizeDateFilter(filter, today),
          today,
        );
        expect([today, from, to].sort()).toEqual([today, from, to]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('applyPickedDate', () => {
  test('a date after a preset starts a range', () => {
    expect(applyPickedDate('today', SUNDAY)).toEqual({
      from: SUNDAY,
      to: SUNDAY,
    });
  });

  test.each([
    [TUESDAY, SUNDAY],
    [SUNDAY, TUESDAY],
  ])('%s then %s completes the range', (firstDate, secondDate) => {
    const range = applyPickedDate(
      { from: firstDate, to: firstDate },
      secondDate,
    );
    expect(range).toEqual({ from: TUESDAY, to: SUNDAY });
  });

  test('a date after a complete range starts a new one', () => {
    const range = applyPickedDate({ from: TUESDAY, to: SUNDAY }, '2027-01-14');
    expect(range).toEqual({ from: '2027-01-14', to: '2027-01-14' });
  });
});

test.each([
  ['2027-02-10', 28],
  ['2028-02-29', 29],
  ['2027-12-31', 31],
])('the calendar month of %s has %i days', (date, expectedDayCount) => {
  expect(listDates(getMonthRange(date))).toHaveLength(expectedDayCount);
});
