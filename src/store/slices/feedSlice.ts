import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { DatasetVersion } from '../../api/fetchDataset';
import type { Dataset } from '../../types/feed';

/** The items and their etag are one value, so they are always stored together. */
export interface DatasetState<D extends Dataset> {
  version: DatasetVersion<D> | null;
}

export type FeedState = { [D in Dataset]: DatasetState<D> };

export const datasetReceived = createAction<{
  dataset: Dataset;
  version: DatasetVersion;
}>('feed/datasetReceived');

export function createDatasetReducer(
  dataset: Dataset,
): Reducer<DatasetState<Dataset>> {
  return (state = { version: null }, action) =>
    datasetReceived.match(action) && action.payload.dataset === dataset
      ? { version: action.payload.version }
      : state;
}
