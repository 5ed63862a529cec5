import { addDays } from '../../src/domain/calendarDate';
import {
  buildWeekAxis,
  getGainGuideline,
  getGraphWeek,
  getWeightDateRange,
} from '../../src/domain/pregnancyWeight';
import { buildChild, buildPregnancy, TODAY } from '../support/factories';

describe('getGainGuideline', () => {
  test.each([
    [73.9, 200, { minKg: 12, maxKg: 15 }],
    [74, 200, { minKg: 10, maxKg: 13 }],
    [63.9, 160, { minKg: 10, maxKg: 13 }],
    [64, 160, { minKg: 7, maxKg: 10 }],
    [76.7, 160, { minKg: 7, maxKg: 10 }],
    [76.8, 160, { maxKg: 5 }],
    [52, undefined, undefined],
    [undefined, 160, undefined],
  ])(
    '%s kg at %s cm is %j',
    (prePregWeightKg, motherHeightCm, expectedGuideline) => {
      expect(
        getGainGuideline(buildPregnancy({ prePregWeightKg, motherHeightCm })),
      ).toEqual(expectedGuideline);
    },
  );
});

describe('getWeightDateRange', () => {
  test('runs from week 0 to today', () => {
    const pregnancy = buildPregnancy({ dueDate: addDays(TODAY, 100) });
    expect(getWeightDateRange(pregnancy, TODAY)).toEqual({
      from: addDays(TODAY, -180),
      to: TODAY,
    });
  });

  test('includes today while week 0 is ahead', () => {
    const pregnancy = buildPregnancy({ dueDate: addDays(TODAY, 300) });
    expect(getWeightDateRange(pregnancy, TODAY).from).toBe(TODAY);
  });

  test('ends at the birth after a conversion', () => {
    const child = {
      ...buildChild({ birthDate: '2026-10-03' }),
      dueDate: '2026-10-01',
    };
    expect(getWeightDateRange(child, TODAY).to).toBe('2026-10-03');
  });
});

test('the graph’s week has the days as a fraction', () => {
  expect(getGraphWeek(TODAY, addDays(TODAY, -5))).toBe(39 + 2 / 7);
});

test.each([
  [26, 40],
  [41.3, 42],
])('with a weight in week %d the axis ends at %d', (week, expectedMax) => {
  expect(buildWeekAxis([week]).max).toBe(expectedMax);
});
