import type { Coordinate } from './feed';

/** A map viewport: its centre, and its height and width in degrees. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lonDelta: number;
}
