import {
  buildGrowthReference,
  findPreviousMeasurement,
  getFittingRange,
  getGraphAgeMonths,
} from '../../src/domain/growth';
import type { GrowthPercentile, Sex } from '../../src/types/feed';

/** Adjacent percentiles are 1 cm apart. */
function buildRow(sex: Sex, ageMonths: number, p50: number): GrowthPercentile {
  return {
    measure: 'height',
    sex,
    ageMonths,
    p3: p50 - 3,
    p10: p50 - 2,
    p25: p50 - 1,
    p50,
    p75: p50 + 1,
    p90: p50 + 2,
    p97: p50 + 3,
  };
}

test('the graph’s age is days divided by 30.4375', () => {
  expect(getGraphAgeMonths('2026-01-01', '2026-03-01')).toBe(59 / 30.4375);
});

test.each([
  [0, 12],
  [12, 12],
  [12.1, 36],
  [36.1, 72],
  [80, 72],
])('at %d months the fitting range ends at %d', (ageMonths, expectedRange) => {
  expect(getFittingRange(ageMonths)).toBe(expectedRange);
});

describe('buildGrowthReference', () => {
  const rows = [
    buildRow('female', 24, 84),
    buildRow('female', 0, 48),
    buildRow('male', 0, 50),
    buildRow('male', 24, 86),
  ];

  test('the bands are the 3rd–97th, 10th–90th and 25th–75th percentiles of the child’s sex', () => {
    const { bands } = buildGrowthReference(rows, 'height', 'male', 36);
    expect(bands.map(({ lower, upper }) => [lower[0].y, upper[0].y])).toEqual([
      [47, 53],
      [48, 52],
      [49, 51],
    ]);
  });

  test('a line is interpolated at the end of the range', () => {
    expect(buildGrowthReference(rows, 'height', 'female', 12).median).toEqual([
      { x: 0, y: 48 },
      { x: 12, y: 66 },
    ]);
  });

  test('a line is not extrapolated beyond the last row', () => {
    const { median } = buildGrowthReference(rows, 'height', 'female', 72);
    expect(median.at(-1)).toEqual({ x: 24, y: 84 });
  });

  test('without a sex, one band spans both tables', () => {
    const { bands } = buildGrowthReference(rows, 'height', undefined, 36);
    expect(bands).toMatchObject([
      { lower: [{ y: 45 }, { y: 81 }], upper: [{ y: 53 }, { y: 89 }] },
    ]);
  });

  test('a measure without rows has no bands', () => {
    expect(buildGrowthReference(rows, 'weight', 'male', 12).bands).toEqual([]);
  });
});

describe('findPreviousMeasurement', () => {
  const measurements = [
    { recordId: 'march', date: '2026-03-01', value: 60 },
    { recordId: 'february', date: '2026-02-01', value: 57 },
  ];

  test('skips measurements after the date', () => {
    expect(
      findPreviousMeasurement(measurements, '2026-02-15', undefined),
    ).toMatchObject({ recordId: 'february' });
  });

  test('skips the edited record', () => {
    expect(
      findPreviousMeasurement(measurements, '2026-03-01', 'march'),
    ).toMatchObject({ recordId: 'february' });
  });
});
