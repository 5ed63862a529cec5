import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_EVENT_FILTERS, type EventFilters } from '../../domain/events';
import { DEFAULT_SALON_FILTERS, type SalonFilters } from '../../domain/salons';
import {
  DEFAULT_SYSTEM_FILTERS,
  type SystemFilters,
  type SystemSortOrder,
} from '../../domain/systems';
import { MAP_LAYERS, type MapLayer } from '../../types/map';

type EventView = 'list' | 'calendar';

interface FiltersState {
  systems: SystemFilters;
  systemSortOrder: SystemSortOrder;
  mapLayers: MapLayer[];
  events: EventFilters;
  eventView: EventView;
  salons: SalonFilters;
  /** Grows when another screen replaces a list's filters; the list then drops its keyword. */
  replacementCount: number;
}

const initialState: FiltersState = {
  systems: DEFAULT_SYSTEM_FILTERS,
  systemSortOrder: 'bestMatch',
  mapLayers: [...MAP_LAYERS],
  events: DEFAULT_EVENT_FILTERS,
  eventView: 'list',
  salons: DEFAULT_SALON_FILTERS,
  replacementCount: 0,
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
    eventFiltersChanged(state, action: PayloadAction<Partial<EventFilters>>) {
      Object.assign(state.events, action.payload);
    },
    eventFiltersReplaced(state, action: PayloadAction<EventFilters>) {
      state.events = action.payload;
      state.eventView = 'list';
      state.replacementCount += 1;
    },
    eventViewChanged(state, action: PayloadAction<EventView>) {
      state.eventView = action.payload;
    },
    salonFiltersChanged(state, action: PayloadAction<Partial<SalonFilters>>) {
      Object.assign(state.salons, action.payload);
    },
    salonFiltersReplaced(state, action: PayloadAction<SalonFilters>) {
      state.salons = action.payload;
      state.replacementCount += 1;
    },
    mapLayersChanged(state, action: PayloadAction<MapLayer[]>) {
      state.mapLayers = action.payload;
    },
  },
  selectors: {
    selectSystemFilters: state => state.systems,
    selectSystemSortOrder: state => state.systemSortOrder,
    selectMapLayers: state => state.mapLayers,
    selectStoredEventFilters: state => state.events,
    selectEventView: state => state.eventView,
    selectStoredSalonFilters: state => state.salons,
    selectFilterReplacementCount: state => state.replacementCount,
  },
});

export const {
  systemFiltersChanged,
  systemSortOrderChanged,
  eventFiltersChanged,
  eventFiltersReplaced,
  eventViewChanged,
  salonFiltersChanged,
  salonFiltersReplaced,
  mapLayersChanged,
} = filtersSlice.actions;
export const {
  selectSystemFilters,
  selectSystemSortOrder,
  selectStoredEventFilters,
  selectEventView,
  selectStoredSalonFilters,
  selectFilterReplacementCount,
  selectMapLayers,
} = filtersSlice.selectors;
