import { createSlice } from '@reduxjs/toolkit';

import type { Ward } from '../../types/feed';
import { datasetReceived } from './feedSlice';

const initialState: { wards: Ward[] } = { wards: [] };

/** Every ward ever received, so that a profile's ward keeps its name after it leaves the feed. */
export const knownWardsSlice = createSlice({
  name: 'knownWards',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(datasetReceived, (state, { payload }) => {
      if (payload.dataset === 'wards') {
        const currentWards = payload.version.items as Ward[];
        const formerWards = state.wards.filter(
          ward => !currentWards.some(({ id }) => id === ward.id),
        );
        state.wards = [...currentWards, ...formerWards];
      }
    });
  },
  selectors: {
    selectKnownWards: state => state.wards,
  },
});

export const { selectKnownWards } = knownWardsSlice.selectors;
