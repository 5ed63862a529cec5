import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: state => state,
    selectHomeWard: state => state.ward,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectHomeWard } = settingsSlice.selectors;
