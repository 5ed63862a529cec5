import type { Coordinate } from '../types/feed';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Straight-line distance by equirectangular projection, which suffices within a city. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const meanLat = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const eastDegrees = (to.lon - from.lon) * Math.cos(meanLat);
  const northDegrees = to.lat - from.lat;
  return (
    Math.hypot(eastDegrees, northDegrees) *
    RADIANS_PER_DEGREE *
    EARTH_RADIUS_METERS
  );
}
