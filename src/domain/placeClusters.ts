import Supercluster, { type PointFeature } from 'supercluster';

import type { Coordinate } from '../types/feed';
import type { MapRegion, MapSize, Place } from '../types/map';
import { sortBy } from './collections';
import { getRegionCorners, getZoom, WORLD_WIDTH_POINTS } from './mapRegion';

/** A whole city is a single cluster at this zoom. */
const MIN_ZOOM = 7;
/** The closest zoom that both platforms' maps reach. */
const MAX_ZOOM = 19;
const CLUSTER_RADIUS_POINTS = 64;
/** Includes the markers that are partly on screen. */
const OVERSCAN_FACTOR = 1.2;

interface PointProperties {
  place: Place;
  placeIndex: number;
}

export type ClusterIndex = Supercluster<PointProperties, object>;

/** Places that separate at `expansionZoom`. */
export interface Cluster {
  kind: 'cluster';
  coordinate: Coordinate;
  placeCount: number;
  expansionZoom: number;
}

/** One place, or several that no zoom separates, in their input order. */
export interface Site {
  kind: 'site';
  places: [Place, ...Place[]];
}

export function buildClusterIndex(places: readonly Place[]): ClusterIndex {
  const points = places.map(
    (place, placeIndex): PointFeature<PointProperties> => ({
      type: 'Feature',
      geometry: {
        type: 'Point',
        coordinates: [place.item.lon, place.item.lat],
      },
      properties: { place, placeIndex },
    }),
  );
  return new Supercluster<PointProperties, object>({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS_POINTS,
    extent: WORLD_WIDTH_POINTS,
    // Without a JIT, small leaves build the index faster than the default of 64.
    nodeSize: 8,
  }).load(points);
}

/** Returns what to draw in `region`. The count is bounded by `size`, not by the index. */
export function getVisibleGroups(
  index: ClusterIndex,
  region: MapRegion,
  size: MapSize,
): (Cluster | Site)[] {
  const [southWest, northEast] = getRegionCorners({
    ...region,
    latDelta: region.latDelta * OVERSCAN_FACTOR,
    lonDelta: region.lonDelta * OVERSCAN_FACTOR,
  });
  const features = index.getClusters(
    [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
    Math.min(MAX_ZOOM, Math.round(getZoom(region, size))),
  );

  return features.map(({ geometry, properties }) => {
    if ('place' in properties) {
      return { kind: 'site', places: [properties.place] };
    }
    const { cluster_id: clusterId, point_count: placeCount } = properties;
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    if (expansionZoom > MAX_ZOOM) {
      const places = sortBy(
        index.getLeaves(clusterId, placeCount),
        leaf => leaf.properties.placeIndex,
      ).map(leaf => leaf.properties.place);
      return { kind: 'site', places: places as Site['places'] };
    }
    const [lon, lat] = geometry.coordinates as [number, number];
    return {
      kind: 'cluster',
      coordinate: { lat, lon },
      placeCount,
      expansionZoom,
    };
  });
}
