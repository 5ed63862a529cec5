import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionFailure, PositionResult } from '../../ports/location';
import type { Coordinate, TravelMode } from '../../types/feed';
import type { PlaceReference } from '../../types/map';
import { locationChanged } from './deviceSlice';
import { mapLayersChanged } from './filtersSlice';

type RouteOrigin =
  | { status: 'locating'; requestId: string }
  | { status: 'missing'; reason: PositionFailure }
  | { status: 'located' | 'picked'; coordinate: Coordinate };

interface MapSelection extends PlaceReference {
  /** A tapped marker is on screen already, so the map keeps its zoom. */
  isFromMarker?: boolean;
}

interface MapState {
  /** Unlike `list`, `searchResults` returns to the map when the keyword is cleared. */
  view: 'map' | 'list' | 'searchResults';
  keyword: string;
  selection: MapSelection | null;
  /** Shows nursing rooms only, and routes to the selected one or else the nearest. */
  isFindingNursingRoom: boolean;
  /** Null until the user asks for a route. */
  origin: RouteOrigin | null;
  travelMode: TravelMode;
}

const initialState: MapState = {
  view: 'map',
  keyword: '',
  selection: null,
  isFindingNursingRoom: false,
  origin: null,
  travelMode: 'walking',
};

function clearSelection(state: MapState): void {
  state.selection = null;
  state.isFindingNursingRoom = false;
  state.origin = null;
}

/** What the Map tab shows. Never persisted, since it holds the user's position. */
export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    placeOpened: (_state, action: PayloadAction<PlaceReference>) => ({
      ...initialState,
      selection: action.payload,
    }),
    nursingRoomRequested: () => ({
      ...initialState,
      isFindingNursingRoom: true,
    }),
    mapViewChanged(state, action: PayloadAction<'map' | 'list'>) {
      state.view = action.payload;
    },
    mapKeywordChanged(state, action: PayloadAction<string>) {
      clearSelection(state);
      state.keyword = action.payload;
      if (state.view !== 'list') {
        state.view = action.payload.trim() === '' ? 'map' : 'searchResults';
      }
    },
    placeSelected(state, action: PayloadAction<MapSelection>) {
      state.view = 'map';
      state.selection = action.payload;
      if (!state.isFindingNursingRoom) {
        state.origin = null;
      }
    },
    selectionCleared: clearSelection,
    mapPressed(state, action: PayloadAction<Coordinate>) {
      const status = state.origin?.status;
      if (status === 'missing' || status === 'picked') {
        state.origin = { status: 'picked', coordinate: action.payload };
      } else if (status === undefined) {
        clearSelection(state);
      }
    },
    originRequested(state, action: PayloadAction<{ requestId: string }>) {
      state.origin = { status: 'locating', ...action.payload };
    },
    originReceived(
      state,
      action: PayloadAction<{ requestId: string; result: PositionResult }>,
    ) {
      const { requestId, result } = action.payload;
      if (
        state.origin?.status === 'locating' &&
        state.origin.requestId === requestId
      ) {
        state.origin =
          result.status === 'success'
            ? { status: 'located', coordinate: result.coordinate }
            : { status: 'missing', reason: result.status };
      }
    },
    travelModeChanged(state, action: PayloadAction<TravelMode>) {
      state.travelMode = action.payload;
    },
    /** The payload is the route's destination, which stays selected. */
    routeClosed(state, action: PayloadAction<PlaceReference>) {
      clearSelection(state);
      state.selection = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(mapLayersChanged, state => {
        state.isFindingNursingRoom = false;
        if (!state.selection) {
          state.origin = null;
        }
      })
      // Continues the route when the user returns from allowing location.
      .addCase(locationChanged, (state, { payload: coordinate }) => {
        if (coordinate && state.origin?.status === 'missing') {
          state.origin = { status: 'located', coordinate };
        }
      }),
  selectors: {
    selectIsListRequested: state => state.view !== 'map',
    selectMapKeyword: state => state.keyword,
    selectIsSearchingPlaces: state => state.keyword.trim() !== '',
    selectMapSelection: state => state.selection,
    selectIsFindingNursingRoom: state => state.isFindingNursingRoom,
    selectHasMapCard: state =>
      state.selection !== null || state.isFindingNursingRoom,
    selectRouteOrigin: state => state.origin,
    selectOriginCoordinate: ({ origin }) =>
      origin && 'coordinate' in origin ? origin.coordinate : null,
    selectTravelMode: state => state.travelMode,
  },
});

export const {
  placeOpened,
  nursingRoomRequested,
  mapViewChanged,
  mapKeywordChanged,
  placeSelected,
  selectionCleared,
  mapPressed,
  originRequested,
  originReceived,
  travelModeChanged,
  routeClosed,
} = mapSlice.actions;
export const {
  selectIsListRequested,
  selectMapKeyword,
  selectIsSearchingPlaces,
  selectMapSelection,
  selectIsFindingNursingRoom,
  selectHasMapCard,
  selectRouteOrigin,
  selectOriginCoordinate,
  selectTravelMode,
} = mapSlice.selectors;
