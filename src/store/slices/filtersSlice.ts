import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_SYSTEM_FILTERS,
  type SystemFilters,
  type SystemSortOrder,
} from '../../domain/systems';

interface FiltersState {
  systems: SystemFilters;
  systemSortOrder: SystemSortOrder;
}

const initialState: FiltersState = {
  systems: DEFAULT_SYSTEM_FILTERS,
  systemSortOrder: 'bestMatch',
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    systemFiltersChanged(state, action: PayloadAction<Partial<SystemFilters>>) {
      Object.assign(state.systems, action.payload);
    },
    systemSortOrderChanged(state, action: PayloadAction<SystemSortOrder>) {
      state.systemSortOrder = action.payload;
    },
  },
  selectors: {
    selectSystemFilters: state => state.systems,
    selectSystemSortOrder: state => state.systemSortOrder,
  },
});

export const { systemFiltersChanged, systemSortOrderChanged } =
  filtersSlice.actions;
export const { selectSystemFilters, selectSystemSortOrder } =
  filtersSlice.selectors;
