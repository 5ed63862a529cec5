import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '../../types/common';
import type { Dataset } from '../../types/feed';

interface RequestState {
  isPending: boolean;
  /** The outcome of the last finished request; unchanged during a retry. */
  hasFailed: boolean;
}

const initialRequests: Partial<Record<Dataset, RequestState>> = {};

export const syncRequestsSlice = createSlice({
  name: 'syncRequests',
  initialState: initialRequests,
  reducers: {
    syncStarted(state, { payload: dataset }: PayloadAction<Dataset>) {
      state[dataset] = {
        isPending: true,
        hasFailed: state[dataset]?.hasFailed ?? false,
      };
    },
    syncSucceeded(
      state,
      action: PayloadAction<{ dataset: Dataset; syncedAt: Timestamp }>,
    ) {
      state[action.payload.dataset] = { isPending: false, hasFailed: false };
    },
    syncFailed(state, { payload: dataset }: PayloadAction<Dataset>) {
      state[dataset] = { isPending: false, hasFailed: true };
    },
  },
});

export const { syncStarted, syncSucceeded, syncFailed } =
  syncRequestsSlice.actions;

const initialSyncTimes: Partial<Record<Dataset, Timestamp>> = {};

/** Stored apart from the datasets, so that a 304 response rewrites none of them. */
export const lastSyncedAtSlice = createSlice({
  name: 'lastSyncedAt',
  initialState: initialSyncTimes,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(syncSucceeded, (state, { payload }) => {
      state[payload.dataset] = payload.syncedAt;
    });
  },
});
