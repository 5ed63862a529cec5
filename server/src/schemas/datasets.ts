import type { z } from 'zod';

import {
  eventSchema,
  facilitySchema,
  noticeSchema,
  salonSchema,
  supportSystemSchema,
} from './cityContent.js';
import {
  checkupSchema,
  growthPercentileSchema,
  vaccineSchema,
  wardSchema,
} from './referenceContent.js';

export const ITEM_SCHEMAS = {
  wards: wardSchema,
  systems: supportSystemSchema,
  events: eventSchema,
  salons: salonSchema,
  facilities: facilitySchema,
  vaccines: vaccineSchema,
  notices: noticeSchema,
  checkups: checkupSchema,
  'growth-percentiles': growthPercentileSchema,
} as const;

export type Dataset = keyof typeof ITEM_SCHEMAS;

export type FeedItem<D extends Dataset = Dataset> = z.infer<
  (typeof ITEM_SCHEMAS)[D]
>;

export const DATASETS = Object.keys(ITEM_SCHEMAS) as Dataset[];

export function isDataset(name: string): name is Dataset {
  return Object.hasOwn(ITEM_SCHEMAS, name);
}
