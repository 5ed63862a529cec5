import checkups from '../../server/content/checkups.json';
import growthPercentiles from '../../server/content/growth-percentiles.json';
import vaccines from '../../server/content/vaccines.json';
import wards from '../../server/content/wards.json';
import * as schemas from '../../src/api/generated/zod.gen';

/** The content that every city starts from. */
export const REFERENCE_CONTENT = {
  wards: schemas.zGetFeedWardsResponse.parse(wards).items,
  vaccines: schemas.zGetFeedVaccinesResponse.parse(vaccines).items,
  checkups: schemas.zGetFeedCheckupsResponse.parse(checkups).items,
  'growth-percentiles':
    schemas.zGetFeedGrowthPercentilesResponse.parse(growthPercentiles).items,
};
