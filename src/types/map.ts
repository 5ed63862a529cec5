import type { Coordinate, Event, Facility, Salon } from './feed';

/** A map viewport: its centre, and its height and width in degrees. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lonDelta: number;
}

export const MAP_LAYERS = [
  'nursing',
  'diaper',
  'salon',
  'event',
  'nursery',
  'kindergarten',
] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

/** A feed item that has a coordinate. */
export type Place =
  | { dataset: 'facilities'; item: Facility }
  | { dataset: 'salons'; item: Salon }
  | { dataset: 'events'; item: Event };

export interface PlaceReference {
  dataset: Place['dataset'];
  itemId: string;
}

/** The size of a map on screen, in points. */
export interface MapSize {
  width: number;
  height: number;
}

/** The heights, in points, that controls cover at a map's edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}
