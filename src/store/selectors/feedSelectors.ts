import type { Timestamp } from '../../types/common';
import type { Dataset, Feed } from '../../types/feed';
import type { FeedStatus } from '../../types/feedStatus';
import { selectIsOnline } from '../slices/deviceSlice';
import type { DatasetState } from '../slices/feedSlice';
import type { RootState } from '../types';

const NO_ITEMS: never[] = [];

function createItemsSelector<D extends Dataset>(
  dataset: D,
): (state: RootState) => Feed[D] {
  return state => {
    const { version }: DatasetState<D> = state.feed[dataset];
    return version?.items ?? NO_ITEMS;
  };
}

export const selectWards = createItemsSelector('wards');
export const selectSystems = createItemsSelector('systems');
export const selectEvents = createItemsSelector('events');
export const selectSalons = createItemsSelector('salons');
export const selectFacilities = createItemsSelector('facilities');
export const selectVaccines = createItemsSelector('vaccines');
export const selectNotices = createItemsSelector('notices');
export const selectCheckups = createItemsSelector('checkups');
export const selectGrowthPercentiles =
  createItemsSelector('growth-percentiles');

function selectHasFailed(
  state: RootState,
  datasets: readonly Dataset[],
): boolean {
  return datasets.some(dataset => state.syncRequests[dataset]?.hasFailed);
}

export function selectAvailability(
  state: RootState,
  datasets: readonly Dataset[],
): FeedStatus['availability'] {
  const missingDatasets = datasets.filter(
    dataset => !state.feed[dataset].version,
  );
  if (missingDatasets.length === 0) {
    return 'ready';
  }
  if (!selectHasFailed(state, missingDatasets)) {
    return 'loading';
  }
  // One failed dataset does not hide the others.
  if (missingDatasets.length < datasets.length) {
    return 'ready';
  }
  return selectIsOnline(state) ? 'error' : 'offline';
}

export function selectIsStale(
  state: RootState,
  datasets: readonly Dataset[],
): boolean {
  return !selectIsOnline(state) || selectHasFailed(state, datasets);
}

/** Returns the oldest sync time among those `datasets` that have one. */
export function selectLastSyncedAt(
  state: RootState,
  datasets: readonly Dataset[],
): Timestamp | undefined {
  const syncTimes = datasets
    .map(dataset => state.lastSyncedAt[dataset])
    .filter(time => time !== undefined);
  return syncTimes.length > 0 ? Math.min(...syncTimes) : undefined;
}
