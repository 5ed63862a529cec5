import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { profileDeleted, recordsLoaded, recordsSaved } from './recordsSlice';

interface UsageState {
  isFirstLaunch: boolean;
  /** The profile that Diary and Vaccines show. */
  selectedProfileId: string | null;
}

const initialState: UsageState = {
  isFirstLaunch: true,
  selectedProfileId: null,
};

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    firstLaunchCompleted(state) {
      state.isFirstLaunch = false;
    },
    profileSelected(state, action: PayloadAction<string>) {
      state.selectedProfileId = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(recordsSaved, state => {
        state.isFirstLaunch = false;
      })
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        if (state.selectedProfileId === profileId) {
          state.selectedProfileId = null;
        }
      })
      .addCase(recordsLoaded, (state, action) => {
        if (action.payload.records.length > 0) {
          state.isFirstLaunch = false;
        }
      });
  },
  selectors: {
    selectIsFirstLaunch: state => state.isFirstLaunch,
  },
});

export const { firstLaunchCompleted, profileSelected } = usageSlice.actions;
export const { selectIsFirstLaunch } = usageSlice.selectors;
