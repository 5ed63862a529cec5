import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import {
  getBoundingRegion,
  getRegionAtZoom,
  getRegionCorners,
  revealCoordinate,
  STREET_ZOOM,
} from '../../domain/mapRegion';
import type { RouteResult } from '../../ports/location';
import type { MapViewHandle } from '../../ports/nativeViews';
import { useAppSelector } from '../../store/hooks';
import {
  selectMappedPlaces,
  selectSelectedPlace,
} from '../../store/selectors/placeSelectors';
import {
  selectIsListRequested,
  selectIsSearchingPlaces,
  selectMapSelection,
  selectOriginCoordinate,
} from '../../store/slices/mapSlice';
import type { Coordinate } from '../../types/feed';
import type { MapInsets, MapRegion, MapSize } from '../../types/map';

/** Keeps a whole marker clear of an edge or a control. */
const MARKER_MARGIN = 40;
/** Also clears the floating buttons. */
const SIDE_MARGIN = 88;

interface MapCameraOptions {
  region: MapRegion;
  size: MapSize;
  insets: MapInsets;
  routeResult: RouteResult | undefined;
}

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  /** Centres `coordinate` in the part of the map that no control covers. */
  showCoordinate: (coordinate: Coordinate, zoom: number) => void;
}

/** Moves the map to the search matches, the selected place or the route to it. */
export function useMapCamera({
  region,
  size,
  insets,
  routeResult,
}: MapCameraOptions): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const selection = useAppSelector(selectMapSelection);
  const destination = useAppSelector(selectSelectedPlace)?.item;
  const origin = useAppSelector(selectOriginCoordinate);
  const searchMatches = useAppSelector(state =>
    selectIsSearchingPlaces(state) && !selectIsListRequested(state)
      ? selectMappedPlaces(state)
      : null,
  );
  const padding = {
    top: insets.top + MARKER_MARGIN,
    bottom: insets.bottom + MARKER_MARGIN,
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
  };

  function showCoordinate(coordinate: Coordinate, zoom: number): void {
    const target = getRegionAtZoom(coordinate, zoom, size);
    const offsetRatio = (insets.top - insets.bottom) / 2 / size.height;
    mapRef.current?.showRegion({
      ...target,
      lat: target.lat + offsetRatio * target.latDelta,
    });
  }

  function fitCoordinates(coordinates: Coordinate[]): void {
    mapRef.current?.fitCoordinates(
      getRegionCorners(getBoundingRegion(coordinates)),
      padding,
    );
  }

  const showSearchMatches = useEffectEvent(() => {
    if (searchMatches?.length && !destination) {
      fitCoordinates(searchMatches.map(place => place.item));
    }
  });

  const showSelection = useEffectEvent(() => {
    const isRouteLoading = origin !== null && routeResult === undefined;
    if (!destination || isRouteLoading) {
      return;
    }
    if (origin) {
      const polyline =
        routeResult?.status === 'success' ? routeResult.route.polyline : [];
      fitCoordinates([origin, ...polyline, destination]);
    } else if (selection?.isFromMarker) {
      const target = revealCoordinate(region, destination, size, padding);
      if (target.lat !== region.lat) {
        mapRef.current?.showRegion(target);
      }
    } else {
      showCoordinate(destination, STREET_ZOOM);
    }
  });

  useEffect(() => {
    showSearchMatches();
  }, [searchMatches]);

  // The card is measured after it changes, so its height is a dependency.
  useEffect(() => {
    showSelection();
  }, [selection, destination?.id, routeResult, insets.bottom]);

  return { mapRef, showCoordinate };
}
