import fc from 'fast-check';

import { getAge } from '../../src/domain/age';
import { addDays, addMonths } from '../../src/domain/calendarDate';
import { buildFamily, getAgeBand } from '../../src/domain/family';
import { buildChild, buildPregnancy, TODAY } from '../support/factories';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const birthDates = fc
  .integer({ min: 0, max: 8 * 366 })
  .map(dayCount => addDays('2020-01-01', dayCount));
const agesInDays = fc.integer({ min: -30, max: 7 * 366 });

function getSortableAge(birthDate: string, ageDays: number) {
  const { years, months, days } = getAge(
    birthDate,
    addDays(birthDate, ageDays),
  );
  return years * 10_000 + months * 100 + days;
}

describe('getAge', () => {
  test.each([
    ['2024-01-31', '2024-02-28', { years: 0, months: 0, days: 28 }],
    ['2024-01-31', '2024-02-29', { years: 0, months: 1, days: 0 }],
    ['2024-01-31', '2024-03-01', { years: 0, months: 1, days: 1 }],
    ['2024-02-29', '2025-02-28', { years: 1, months: 0, days: 0 }],
  ])('born %s, on %s', (birthDate, date, expectedAge) => {
    expect(getAge(birthDate, date)).toEqual(expectedAge);
  });

  test('is never negative', () => {
    fc.assert(
      fc.property(birthDates, agesInDays, (birthDate, ageDays) => {
        const age = getAge(birthDate, addDays(birthDate, ageDays));
        expect(Math.min(...Object.values(age))).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never decreases over seven years', () => {
    fc.assert(
      fc.property(birthDates, birthDate => {
        const ages = Array.from({ length: 7 * 366 }, (_, ageDays) =>
          getSortableAge(birthDate, ageDays),
        );
        expect(ages).toEqual([...ages].sort((first, second) => first - second));
      }),
      { seed: 1, numRuns: 12, examples: [['2024-01-31'], ['2024-02-29']] },
    );
  });

  test('added to the birth date gives the date back', () => {
    fc.assert(
      fc.property(birthDates, fc.nat(7 * 366), (birthDate, ageDays) => {
        const date = addDays(birthDate, ageDays);
        const { years, months, days } = getAge(birthDate, date);
        expect(addDays(addMonths(birthDate, years * 12 + months), days)).toBe(
          date,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getAgeBand', () => {
  test.each([
    ['2025-05-09', '0'],
    ['2025-05-10', '1-2'],
    ['2027-05-09', '1-2'],
    ['2027-05-10', '3-5'],
    ['2031-05-10', '3-5'],
  ])('born 2024-05-10, on %s is in band %s', (date, expectedBand) => {
    expect(getAgeBand(buildChild({ birthDate: '2024-05-10' }), date)).toBe(
      expectedBand,
    );
  });
});

test('buildFamily unites the wards and age bands of all profiles', () => {
  const profiles = [
    buildChild({ ward: 'kita' }),
    buildChild(),
    buildPregnancy({ ward: 'chuo' }),
  ];
  expect(buildFamily(profiles, 'chuo', TODAY)).toEqual({
    wards: ['chuo', 'kita'],
    ageBands: ['pregnancy', '0'],
  });
});
