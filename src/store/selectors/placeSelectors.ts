import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { hasEventEnded } from '../../domain/events';
import { searchPlaces } from '../../domain/feedSearch';
import { buildClusterIndex } from '../../domain/placeClusters';
import {
  filterPlaces,
  findColocatedPlaces,
  isInCity,
  sortPlacesByDistance,
} from '../../domain/places';
import { buildRouteRequest } from '../../domain/routes';
import type { Coordinate, Ward } from '../../types/feed';
import type { MapLayer, Place } from '../../types/map';
import { selectNow } from '../slices/clockSlice';
import { selectLocation } from '../slices/deviceSlice';
import { selectMapLayers } from '../slices/filtersSlice';
import {
  selectIsFindingNursingRoom,
  selectIsSearchingPlaces,
  selectMapKeyword,
  selectMapSelection,
  selectOriginCoordinate,
  selectTravelMode,
} from '../slices/mapSlice';
import { selectHomeWard } from '../slices/settingsSlice';
import type { RootState } from '../types';
import {
  selectEvents,
  selectFacilities,
  selectSalons,
  selectWards,
} from './feedSelectors';

type PlacesSelector = (state: RootState) => readonly Place[];

const NURSING_LAYERS: MapLayer[] = ['nursing'];

// Keeps its result while no event ends, so a clock tick rebuilds nothing.
const selectUpcomingEvents = createSelector(
  [selectEvents, selectNow],
  (events, now) => events.filter(event => !hasEventEnded(event, now)),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** A facility precedes the salons and events that it hosts, and so names their marker. */
const selectPlaces = createSelector(
  [selectFacilities, selectSalons, selectUpcomingEvents],
  (facilities, salons, events) => [
    ...facilities.map((item): Place => ({ dataset: 'facilities', item })),
    ...salons.map((item): Place => ({ dataset: 'salons', item })),
    ...events.map((item): Place => ({ dataset: 'events', item })),
  ],
);

export function selectHasPlaces(state: RootState): boolean {
  return selectPlaces(state).length > 0;
}

export function selectActiveLayers(state: RootState): MapLayer[] {
  return selectIsFindingNursingRoom(state)
    ? NURSING_LAYERS
    : selectMapLayers(state);
}

/** A keyword searches every layer; without one, the active layers apply. */
function createMatchSelector(selectSource: PlacesSelector): PlacesSelector {
  const selectKeywordMatches = createSelector(
    [selectSource, selectMapKeyword],
    searchPlaces,
    // The default memoizer would retain the matches of every keyword.
    { memoize: lruMemoize },
  );
  const selectLayerMatches = createSelector(
    [selectSource, selectActiveLayers],
    filterPlaces,
  );
  return state =>
    selectIsSearchingPlaces(state)
      ? selectKeywordMatches(state)
      : selectLayerMatches(state);
}

function selectHomeWardCenter(state: RootState): Ward | undefined {
  return selectWards(state).find(ward => ward.id === selectHomeWard(state));
}

const selectSortedPlaces = createSelector(
  [selectPlaces, selectLocation, selectHomeWardCenter],
  (places, location, homeWardCenter) => {
    const origin = location ?? homeWardCenter;
    return origin ? sortPlacesByDistance(places, origin) : places;
  },
);

/** Nearest first: to the user, or else to the centre of their ward. */
export const selectListedPlaces = createMatchSelector(selectSortedPlaces);

export const selectMappedPlaces = createMatchSelector(selectPlaces);

export const selectClusterIndex = createSelector(
  [selectMappedPlaces, (_state: RootState, zoom: number) => zoom],
  buildClusterIndex,
);

function selectReferencedItems(state: RootState): Place['item'][] | undefined {
  const selection = selectMapSelection(state);
  return selection ? state.feed[selection.dataset].version?.items : undefined;
}

/** Reads the feed itself, since the place's layer may be off or its event over. */
const selectReferencedPlace = createSelector(
  [selectMapSelection, selectReferencedItems],
  (selection, items) => {
    const item = items?.find(({ id }) => id === selection?.itemId);
    return item && ({ dataset: selection?.dataset, item } as Place);
  },
);

const selectNearestPlace = createSelector(
  [selectMappedPlaces, selectOriginCoordinate],
  (places, origin) =>
    origin ? sortPlacesByDistance(places, origin)[0] : undefined,
);

export function selectSelectedPlace(state: RootState): Place | undefined {
  return selectIsFindingNursingRoom(state) && !selectMapSelection(state)
    ? selectNearestPlace(state)
    : selectReferencedPlace(state);
}

export const selectColocatedPlaces = createSelector(
  [selectMappedPlaces, selectSelectedPlace],
  (places, place) => (place ? findColocatedPlaces(places, place) : []),
);

export const selectRouteRequest = createSelector(
  [selectOriginCoordinate, selectSelectedPlace, selectTravelMode],
  (origin, place, mode) =>
    origin && place ? buildRouteRequest(origin, place.item, mode) : null,
);

/** A user who is away from the city starts in their ward, not on an empty map. */
export function selectInitialMapCenter(
  state: RootState,
): Coordinate | undefined {
  const location = selectLocation(state);
  const wards = selectWards(state);
  const locationInCity =
    location && isInCity(location, wards) ? location : null;
  return (
    selectSelectedPlace(state)?.item ??
    locationInCity ??
    selectHomeWardCenter(state) ??
    wards[0] ??
    selectPlaces(state)[0]?.item
  );
}
