import { createSlice } from '@reduxjs/toolkit';

import { recordsLoaded } from './recordsSlice';

type StorageStatus =
  'loading' | 'ready' | 'recordsUnreadable' | 'preferencesUnreadable';

interface StorageState {
  status: StorageStatus;
  unreadableRecordKeys: string[];
  preferenceWriteFailureCount: number;
}

const initialState: StorageState = {
  status: 'loading',
  unreadableRecordKeys: [],
  preferenceWriteFailureCount: 0,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    recordsReadFailed(state) {
      state.status = 'recordsUnreadable';
    },
    preferencesReadFailed(state) {
      if (state.status === 'loading') {
        state.status = 'preferencesUnreadable';
      }
    },
    preferencesWriteFailed(state) {
      state.preferenceWriteFailureCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsLoaded, (state, action) => {
      state.unreadableRecordKeys = action.payload.unreadableKeys;
      if (state.status === 'loading') {
        state.status = 'ready';
      }
    });
  },
  selectors: {
    selectStorageStatus: state => state.status,
    selectUnreadableRecordKeys: state => state.unreadableRecordKeys,
    selectPreferenceWriteFailureCount: state =>
      state.preferenceWriteFailureCount,
  },
});

export const {
  recordsReadFailed,
  preferencesReadFailed,
  preferencesWriteFailed,
} = storageSlice.actions;
export const {
  selectStorageStatus,
  selectUnreadableRecordKeys,
  selectPreferenceWriteFailureCount,
} = storageSlice.selectors;
