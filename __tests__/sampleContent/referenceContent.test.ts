import checkups from '../../server/content/checkups.json';
import growthPercentiles from '../../server/content/growth-percentiles.json';
import vaccines from '../../server/content/vaccines.json';
import wards from '../../server/content/wards.json';
import {
  zGetFeedCheckupsResponse,
  zGetFeedGrowthPercentilesResponse,
  zGetFeedVaccinesResponse,
  zGetFeedWardsResponse,
} from '../../src/api/generated/zod.gen';

describe('reference content', () => {
  test.each([
    ['wards', wards, zGetFeedWardsResponse],
    ['vaccines', vaccines, zGetFeedVaccinesResponse],
    ['checkups', checkups, zGetFeedCheckupsResponse],
    [
      'growth-percentiles',
      growthPercentiles,
      zGetFeedGrowthPercentilesResponse,
    ],
  ])('%s matches the feed schema', (_dataset, content, schema) => {
    expect(schema.parse(content)).toEqual(content);
  });

  test('keeps recAgeDays between minAgeDays and maxAgeDays', () => {
    const { items } = zGetFeedVaccinesResponse.parse(vaccines);

    const invalidDoses = items
      .flatMap(vaccine => vaccine.doses)
      .filter(
        ({ minAgeDays, recAgeDays, maxAgeDays = Infinity }) =>
          recAgeDays < minAgeDays || recAgeDays > maxAgeDays,
      );

    expect(invalidDoses).toEqual([]);
  });

  test('has ascending percentiles in every growth row', () => {
    for (const {
      p3,
      p10,
      p25,
      p50,
      p75,
      p90,
      p97,
    } of growthPercentiles.items) {
      const values = [p3, p10, p25, p50, p75, p90, p97];
      expect(values).toEqual([...values].sort((left, right) => left - right));
    }
  });
});
