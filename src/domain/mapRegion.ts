import type { Coordinate } from '../types/feed';
import type { MapInsets, MapRegion, MapSize } from '../types/map';

/** At zoom 0 the world is this many points wide; each zoom level doubles it. */
export const WORLD_WIDTH_POINTS = 256;

/** A phone's screen spans a little over 1 km. */
export const STREET_ZOOM = 15;

/** About 400 m, so that a single point or a few steps still show their streets. */
const MIN_BOUNDING_DEGREES = 0.004;

/** Degrees of latitude that span as many points as one degree of longitude. */
function getLatScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getZoom({ lonDelta }: MapRegion, { width }: MapSize): number {
  return Math.log2((360 * width) / (WORLD_WIDTH_POINTS * lonDelta));
}

export function getRegionAtZoom(
  { lat, lon }: Coordinate,
  zoom: number,
  { width, height }: MapSize,
): MapRegion {
  const degreesPerPoint = 360 / (WORLD_WIDTH_POINTS * 2 ** zoom);
  return {
    lat,
    lon,
    latDelta: height * degreesPerPoint * getLatScale(lat),
    lonDelta: width * degreesPerPoint,
  };
}

export function getRegionCorners({
  lat,
  lon,
  latDelta,
  lonDelta,
}: MapRegion): [southWest: Coordinate, northEast: Coordinate] {
  return [
    { lat: lat - latDelta / 2, lon: lon - lonDelta / 2 },
    { lat: lat + latDelta / 2, lon: lon + lonDelta / 2 },
  ];
}

/** Returns a region that holds all `coordinates`, of which there must be at least one. */
export function getBoundingRegion(
  coordinates: readonly Coordinate[],
): MapRegion {
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { lat, lon } of coordinates) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latDelta: Math.max(north - south, MIN_BOUNDING_DEGREES),
    lonDelta: Math.max(east - west, MIN_BOUNDING_DEGREES),
  };
}

/** Pans `region` north or south, as little as puts `coordinate` between the insets. */
export function revealCoordinate(
  region: MapRegion,
  coordinate: Coordinate,
  { height }: MapSize,
  { top, bottom }: MapInsets,
): MapRegion {
  const degreesPerPoint = region.latDelta / height;
  const minLat = coordinate.lat - (height / 2 - top) * degreesPerPoint;
  const maxLat = coordinate.lat + (height / 2 - bottom) * degreesPerPoint;
  return { ...region, lat: Math.min(maxLat, Math.max(minLat, region.lat)) };
}
