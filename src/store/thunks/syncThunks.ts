import { fetchDataset } from '../../api/fetchDataset';
import { HOUR_MS } from '../../domain/calendarDate';
import { DATASETS, type Dataset } from '../../types/feed';
import { datasetReceived } from '../slices/feedSlice';
import { syncFailed, syncStarted, syncSucceeded } from '../slices/syncSlice';
import type { AppThunk } from '../types';

const SYNC_INTERVAL_MS = 6 * HOUR_MS;

function requestDataset(dataset: Dataset): AppThunk {
  return async (dispatch, getState, { apiClient, clock, logger }) => {
    dispatch(syncStarted(dataset));
    try {
      const version = await fetchDataset(
        apiClient,
        dataset,
        getState().feed[dataset].version?.etag ?? null,
      );
      if (version) {
        dispatch(datasetReceived({ dataset, version }));
      }
      dispatch(syncSucceeded({ dataset, syncedAt: clock.getNow() }));
    } catch (error) {
      logger.logError(`failed to sync dataset ${dataset}`, error);
      dispatch(syncFailed(dataset));
    }
  };
}

/** Shares a request in flight, so that every caller waits for its result. */
function syncDataset(dataset: Dataset): AppThunk {
  return (dispatch, _getState, { pendingSyncs }) => {
    const request =
      pendingSyncs.get(dataset) ??
      dispatch(requestDataset(dataset)).finally(() =>
        pendingSyncs.delete(dataset),
      );
    pendingSyncs.set(dataset, request);
    return request;
  };
}

/** Never rejects: a failed dataset keeps its cache and does not block the others. */
export function syncFeed(datasets: readonly Dataset[] = DATASETS): AppThunk {
  return async dispatch => {
    await Promise.all(datasets.map(dataset => dispatch(syncDataset(dataset))));
  };
}

export function syncOutdatedDatasets(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { lastSyncedAt } = getState();
    // The absolute value keeps sync running after the clock was set back.
    const outdatedDatasets = DATASETS.filter(
      dataset =>
        Math.abs(clock.getNow() - (lastSyncedAt[dataset] ?? 0)) >=
        SYNC_INTERVAL_MS,
    );
    return dispatch(syncFeed(outdatedDatasets));
  };
}

export function syncFailedDatasets(): AppThunk {
  return (dispatch, getState) => {
    const { syncRequests } = getState();
    return dispatch(
      syncFeed(DATASETS.filter(dataset => syncRequests[dataset]?.hasFailed)),
    );
  };
}
