import {
  getAgeLimit,
  getRecommendedAge,
} from '../../../src/domain/vaccines/publishedAges';

describe('getRecommendedAge', () => {
  test.each([
    [60, 2],
    [118, 4],
    [215, 7],
    [550, 18],
    [1461, 48],
  ])('%i days is %i months', (ageDays, months) => {
    expect(getRecommendedAge(ageDays)).toEqual({ unit: 'months', months });
  });

  test('uses weeks under two months', () => {
    expect(getRecommendedAge(42)).toEqual({ unit: 'weeks', weeks: 6, days: 0 });
  });
});

describe('getAgeLimit', () => {
  test.each([
    [364, 12],
    [729, 24],
    [1094, 36],
    [1825, 60],
    [2737, 90],
  ])('day %i is the last before %i months', (ageDays, months) => {
    expect(getAgeLimit(ageDays)).toEqual({ unit: 'months', months });
  });

  test.each([
    [104, 14, 6],
    [168, 24, 0],
    [224, 32, 0],
  ])('day %i is %i weeks and %i days', (ageDays, weeks, days) => {
    expect(getAgeLimit(ageDays)).toEqual({ unit: 'weeks', weeks, days });
  });
});
