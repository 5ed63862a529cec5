import type { EdgePadding } from '../../../src/ports/nativeViews';
import type { Coordinate } from '../../../src/types/feed';
import type { MapRegion, MapSize } from '../../../src/types/map';
import { SAMPLE_USER_LOCATION } from '../../sampleContent/city/streetGrid';

const METERS_PER_LAT_DEGREE = 111_100;
const METERS_PER_LON_DEGREE =
  METERS_PER_LAT_DEGREE * Math.cos((SAMPLE_USER_LOCATION.lat * Math.PI) / 180);
const MIN_METERS_PER_PIXEL = 0.2;
const MAX_METERS_PER_PIXEL = 200;
const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** The centre and the scale of the map. */
export interface Camera extends Coordinate {
  metersPerPixel: number;
}

/** Pixels right of and below the centre of the map. */
export interface Point {
  x: number;
  y: number;
}

export function projectCoordinate(
  camera: Camera,
  { lat, lon }: Coordinate,
): Point {
  return {
    x: ((lon - camera.lon) * METERS_PER_LON_DEGREE) / camera.metersPerPixel,
    y: ((camera.lat - lat) * METERS_PER_LAT_DEGREE) / camera.metersPerPixel,
  };
}

export function unprojectPoint(camera: Camera, { x, y }: Point): Coordinate {
  return {
    lat: camera.lat - (y * camera.metersPerPixel) / METERS_PER_LAT_DEGREE,
    lon: camera.lon + (x * camera.metersPerPixel) / METERS_PER_LON_DEGREE,
  };
}

/** Magnifies the map by `zoomFactor`, and moves what was at `from` to `to`. */
export function moveCamera(
  camera: Camera,
  from: Point,
  to: Point,
  zoomFactor = 1,
): Camera {
  const metersPerPixel = Math.min(
    MAX_METERS_PER_PIXEL,
    Math.max(MIN_METERS_PER_PIXEL, camera.metersPerPixel / zoomFactor),
  );
  const anchor = { ...unprojectPoint(camera, from), metersPerPixel };
  return { ...unprojectPoint(anchor, { x: -to.x, y: -to.y }), metersPerPixel };
}

export function fitRegion(
  { lat, lon, latDelta, lonDelta }: MapRegion,
  { width, height }: MapSize,
  { top, right, bottom, left } = NO_PADDING,
): Camera {
  const metersPerPixel = Math.max(
    (lonDelta * METERS_PER_LON_DEGREE) / (width - left - right),
    (latDelta * METERS_PER_LAT_DEGREE) / (height - top - bottom),
  );
  return moveCamera(
    { lat, lon, metersPerPixel },
    { x: 0, y: 0 },
    { x: (left - right) / 2, y: (top - bottom) / 2 },
  );
}

export function getVisibleRegion(
  { lat, lon, metersPerPixel }: Camera,
  { width, height }: MapSize,
): MapRegion {
  return {
    lat,
    lon,
    latDelta: (height * metersPerPixel) / METERS_PER_LAT_DEGREE,
    lonDelta: (width * metersPerPixel) / METERS_PER_LON_DEGREE,
  };
}
