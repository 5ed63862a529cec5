import fc from 'fast-check';

import {
  buildValueAxis,
  getTicks,
  getTouchBounds,
  interpolateLine,
  omitOverlappingPoints,
  type Bounds,
} from '../../src/domain/chart';

describe('buildValueAxis', () => {
  test('has round ticks', () => {
    expect(getTicks(buildValueAxis([44.5, 63.1]))).toEqual([
      40, 45, 50, 55, 60, 65,
    ]);
  });

  test('holds every value strictly inside, with at most 9 ticks', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 5, max: 1650 })), tenths => {
        const values = tenths.map(value => value / 10);
        const axis = buildValueAxis(values);
        expect(axis.min).toBeLessThan(Math.min(...values, axis.max));
        expect(axis.max).toBeGreaterThan(Math.max(...values));
        expect(getTicks(axis).length).toBeLessThanOrEqual(9);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [1, 10],
  [2, 15],
  [3, 20],
  [0, undefined],
  [4, undefined],
])('interpolateLine at x = %d is %s', (x, expectedY) => {
  const line = [
    { x: 1, y: 10 },
    { x: 3, y: 20 },
  ];
  expect(interpolateLine(line, x)).toBe(expectedY);
});

test('omitOverlappingPoints keeps the first of two close points', () => {
  const points = [0, 9, 10].map(x => ({ x, y: 0 }));
  expect(omitOverlappingPoints(points, 10).map(({ x }) => x)).toEqual([0, 10]);
});

describe('getTouchBounds', () => {
  function isOverlapping(first: Bounds, second: Bounds) {
    return (
      first.left < second.right &&
      second.left < first.right &&
      first.top < second.bottom &&
      second.top < first.bottom
    );
  }

  test('an isolated point has the full size', () => {
    const point = { x: 22, y: 22 };
    expect(getTouchBounds(point, [point, { x: 100, y: 22 }], 44)).toEqual({
      left: 0,
      top: 0,
      right: 44,
      bottom: 44,
    });
  });

  test('no two targets overlap', () => {
    const pointArbitrary = fc.record({ x: fc.nat(100), y: fc.nat(100) });
    fc.assert(
      fc.property(fc.array(pointArbitrary), points => {
        const markers = omitOverlappingPoints(points, 10);
        const targets = markers.map(marker =>
          getTouchBounds(marker, markers, 44),
        );
        for (const target of targets) {
          expect(targets.filter(other => isOverlapping(target, other))).toEqual(
            [target],
          );
        }
      }),
      { seed: 1 },
    );
  });
});
