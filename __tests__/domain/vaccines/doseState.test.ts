import fc from 'fast-check';

import { getAgeInMonths } from '../../../src/domain/age';
import { addDays } from '../../../src/domain/calendarDate';
import {
  getDoseState,
  getDoseWindow,
  getPreschoolYear,
} from '../../../src/domain/vaccines/doseState';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const doseAgesArbitrary = fc
  .tuple(fc.nat(2000), fc.nat(400), fc.nat(400))
  .map(([minAgeDays, recOffset, maxOffset]) => ({
    minAgeDays,
    recAgeDays: minAgeDays + recOffset,
    maxAgeDays: minAgeDays + recOffset + maxOffset,
  }));

describe('getDoseState', () => {
  test.each([
    ['upcoming', 'minAgeDays', -1],
    ['due', 'minAgeDays', 0],
    ['due', 'maxAgeDays', 0],
    ['overdue', 'maxAgeDays', 1],
  ] as const)(
    'is %s at %s with an offset of %i days',
    (expectedState, boundary, offsetDays) => {
      fc.assert(
        fc.property(doseAgesArbitrary, ages => {
          expect(getDoseState(ages, ages[boundary] + offsetDays, false)).toBe(
            expectedState,
          );
        }),
      );
    },
  );

  test('is done at any age once there is a record', () => {
    fc.assert(
      fc.property(doseAgesArbitrary, fc.nat(3000), (ages, ageDays) => {
        expect(getDoseState(ages, ageDays, true)).toBe('done');
      }),
    );
  });

  test('is never overdue without maxAgeDays', () => {
    expect(getDoseState({ minAgeDays: 60, recAgeDays: 60 }, 9000, false)).toBe(
      'due',
    );
  });
});

describe('getPreschoolYear', () => {
  test.each([
    ['2021-01-01', '2026-04-01', '2027-03-31'],
    ['2021-04-01', '2026-04-01', '2027-03-31'],
    ['2021-04-02', '2027-04-01', '2028-03-31'],
    ['2021-12-31', '2027-04-01', '2028-03-31'],
  ])('for a birth on %s runs from %s to %s', (birthDate, from, to) => {
    expect(getPreschoolYear(birthDate)).toEqual({ from, to });
  });

  test('always opens while the child is five', () => {
    fc.assert(
      fc.property(fc.nat(3000), dayCount => {
        const birthDate = addDays('2020-01-01', dayCount);
        const ageMonths = getAgeInMonths(
          birthDate,
          getPreschoolYear(birthDate).from,
        );
        expect(Math.floor(ageMonths / 12)).toBe(5);
      }),
    );
  });
});

describe('getDoseWindow', () => {
  const dose = { index: 1, minAgeDays: 10, recAgeDays: 20, maxAgeDays: 30 };

  test('adds the three ages to the birth date', () => {
    expect(getDoseWindow(dose, '2024-02-01')).toEqual({
      minDate: '2024-02-11',
      recommendedDate: '2024-02-21',
      maxDate: '2024-03-02',
    });
  });

  test('replaces the three ages with the preschool year', () => {
    expect(
      getDoseWindow({ ...dose, isPreschoolYear: true }, '2024-02-01'),
    ).toEqual({
      minDate: '2029-04-01',
      recommendedDate: '2029-04-01',
      maxDate: '2030-03-31',
    });
  });
});
