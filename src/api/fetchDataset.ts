import * as z from 'zod';

import type { Dataset, Feed } from '../types/feed';
import type { ApiClient } from './apiClient';
import * as schemas from './generated/zod.gen';

const RESPONSE_SCHEMAS: { [D in Dataset]: z.ZodType<{ items: Feed[D] }> } = {
  wards: schemas.zGetFeedWardsResponse,
  systems: schemas.zGetFeedSystemsResponse,
  events: schemas.zGetFeedEventsResponse,
  salons: schemas.zGetFeedSalonsResponse,
  facilities: schemas.zGetFeedFacilitiesResponse,
  vaccines: schemas.zGetFeedVaccinesResponse,
  notices: schemas.zGetFeedNoticesResponse,
  checkups: schemas.zGetFeedCheckupsResponse,
  'growth-percentiles': schemas.zGetFeedGrowthPercentilesResponse,
};

export interface DatasetVersion<D extends Dataset = Dataset> {
  items: Feed[D];
  /** Null when a proxy removed the ETag header. */
  etag: string | null;
}

/**
 * Returns null when `cachedEtag` is current. Rejects on a network error, a
 * timeout, an unexpected status, or a body that is not a valid dataset.
 */
export async function fetchDataset<D extends Dataset>(
  apiClient: ApiClient,
  dataset: D,
  cachedEtag: string | null,
): Promise<DatasetVersion<D> | null> {
  const response = await apiClient.sendRequest({
    url: `/feed/${dataset}`,
    headers: cachedEtag ? { 'If-None-Match': cachedEtag } : {},
  });
  if (response.status === 304 && cachedEtag) {
    return null;
  }
  if (response.status !== 200) {
    throw new Error(`GET /feed/${dataset} returned status ${response.status}`);
  }
  // Validation blocks the interface; a compiled schema is several times faster.
  const { items } = z.compile(RESPONSE_SCHEMAS[dataset]).parse(response.data);
  const etag: unknown = response.headers.etag;
  return { items, etag: typeof etag === 'string' ? etag : null };
}
