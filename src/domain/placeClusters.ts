import Supercluster, { type PointFeature } from 'supercluster';

import type { Coordinate } from '../types/feed';
import type { MapRegion, MapSize, Place } from '../types/map';
import { sortBy } from './collections';
import { getRegionCorners, getZoom, WORLD_WIDTH_POINTS } from './mapRegion';
import { areColocated } from './places';

/** At this zoom the cluster radius is under 40 m, so every group is a site. */
const MAX_CLUSTER_ZOOM = 18;
const EXPANSION_ZOOM_STEP = 2;
const CLUSTER_RADIUS_POINTS = 64;
/** Includes the markers that are partly on screen. */
const OVERSCAN_FACTOR = 1.2;

interface PointProperties {
  place: Place;
  placeIndex: number;
}

type ClusterIndex = Supercluster<PointProperties, object>;

/** Places that are too close to draw apart at the index's zoom. */
export interface Cluster {
  kind: 'cluster';
  coordinate: Coordinate;
  placeCount: number;
  expansionZoom: number;
}

/** A place and those colocated with it, in their input order. */
export interface Site {
  kind: 'site';
  places: [Place, ...Place[]];
}

export function getClusterZoom(region: MapRegion, size: MapSize): number {
  const zoom = Math.round(getZoom(region, size));
  return Math.min(MAX_CLUSTER_ZOOM, Math.max(0, zoom));
}

/** Clusters for one `zoom` only, since indexing every level would delay a layer toggle. */
export function buildClusterIndex(
  places: readonly Place[],
  zoom: number,
): ClusterIndex {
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
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_POINTS,
    extent: WORLD_WIDTH_POINTS,
    // Without a JIT, small leaves cluster faster than the default of 64.
    nodeSize: 16,
  }).load(points);
}

/** Returns what to draw in `region`. The count is bounded by the screen, not by the index. */
export function getVisibleGroups(
  index: ClusterIndex,
  region: MapRegion,
): (Cluster | Site)[] {
  const zoom = index.options.maxZoom;
  const [southWest, northEast] = getRegionCorners({
    ...region,
    latDelta: region.latDelta * OVERSCAN_FACTOR,
    lonDelta: region.lonDelta * OVERSCAN_FACTOR,
  });
  const features = index.getClusters(
    [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
    zoom,
  );

  return features.map(({ geometry, properties }) => {
    if ('place' in properties) {
      return { kind: 'site', places: [properties.place] };
    }
    const places = sortBy(
      index.getLeaves(properties.cluster_id, Infinity),
      leaf => leaf.properties.placeIndex,
    ).map(leaf => leaf.properties.place) as Site['places'];
    if (places.every(place => areColocated(places[0], place))) {
      return { kind: 'site', places };
    }
    const [lon, lat] = geometry.coordinates as [number, number];
    return {
      kind: 'cluster',
      coordinate: { lat, lon },
      placeCount: places.length,
      expansionZoom: Math.min(MAX_CLUSTER_ZOOM, zoom + EXPANSION_ZOOM_STEP),
    };
  });
}
