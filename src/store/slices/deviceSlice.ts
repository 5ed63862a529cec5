import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../types/common';
import type { Coordinate } from '../../types/feed';

interface DeviceState {
  isOnline: boolean;
  language: Language;
  /** The last known position. Never persisted; null while location is denied. */
  location: Coordinate | null;
}

const initialState: DeviceState = {
  isOnline: true,
  language: 'ja',
  location: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    deviceLanguageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    locationChanged(state, action: PayloadAction<Coordinate | null>) {
      state.location = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectDeviceLanguage: state => state.language,
    selectLocation: state => state.location,
  },
});

export const { networkChanged, deviceLanguageChanged, locationChanged } =
  deviceSlice.actions;
export const { selectIsOnline, selectDeviceLanguage, selectLocation } =
  deviceSlice.selectors;
