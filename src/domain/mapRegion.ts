import type { Coordinate } from '../types/feed';
import type { MapRegion } from '../types/map';

/** About 650 m across at Japan's latitudes. */
const STREET_LON_DELTA = 0.008;

/** A map shows all of a region, so the smaller `latDelta` lets its width set the zoom. */
export function getStreetRegion({ lat, lon }: Coordinate): MapRegion {
  return {
    lat,
    lon,
    latDelta: STREET_LON_DELTA / 4,
    lonDelta: STREET_LON_DELTA,
  };
}
