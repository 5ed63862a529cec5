import type { Coordinate } from '../../../src/types/feed';
import { toCoordinate } from './gridProjection';
import { buildRange } from './sequences';

interface Street {
  from: Coordinate;
  to: Coordinate;
  isAvenue: boolean;
}

interface StreetGrid {
  streets: Street[];
  river: { path: Coordinate[]; widthMeters: number };
  /** One polygon per park. */
  parks: Coordinate[][];
}

/** The edges of a rectangle, as grid columns and rows. */
interface GridBounds {
  west: number;
  east: number;
  south: number;
  north: number;
}

const GRID_BOUNDS: GridBounds = { west: -60, east: 60, south: -60, north: 60 };
const BLOCKS_PER_AVENUE = 5;

export const GRID_COLUMNS = buildRange(GRID_BOUNDS.west, GRID_BOUNDS.east);
export const GRID_ROWS = buildRange(GRID_BOUNDS.south, GRID_BOUNDS.north);

export const PARK_BOUNDS: GridBounds[] = [
  { west: -8, east: 0, south: 0, north: 0.5 },
  { west: -6, east: -4, south: 2, north: 4 },
  { west: -7, east: -3, south: 8, north: 13 },
  { west: -3, east: -2, south: -11, north: -7 },
  { west: -22, east: -18, south: -4, north: 0 },
  { west: -13, east: -11, south: -37, north: -33 },
  { west: 9, east: 11, south: -22, north: -19 },
  { west: 33, east: 38, south: 26, north: 31 },
  { west: 38, east: 41, south: -42, north: -39 },
  { west: -34, east: -30, south: 50, north: 54 },
];

const RIVER_PATH: Coordinate[] = [
  { lat: 42.962, lon: 141.235 },
  { lat: 42.963, lon: 141.3 },
  { lat: 42.969, lon: 141.325 },
  { lat: 42.985, lon: 141.339 },
  { lat: 43.003, lon: 141.34 },
  { lat: 43.018, lon: 141.352 },
  { lat: 43.035, lon: 141.357 },
  { lat: 43.048, lon: 141.36 },
  { lat: 43.058, lon: 141.367 },
  { lat: 43.066, lon: 141.383 },
  { lat: 43.073, lon: 141.402 },
  { lat: 43.088, lon: 141.42 },
  { lat: 43.108, lon: 141.442 },
  { lat: 43.18, lon: 141.465 },
];

/** A point on a street in central Chuo, just south of Odori Park. */
export const SAMPLE_USER_LOCATION: Coordinate = toCoordinate({
  column: -3,
  row: -1.6,
});

/** `streetIndex` is a grid column or row. */
export function isAvenue(streetIndex: number): boolean {
  return streetIndex % BLOCKS_PER_AVENUE === 0;
}

function buildStreets({ west, east, south, north }: GridBounds): Street[] {
  return [
    ...GRID_COLUMNS.map(column => ({
      from: toCoordinate({ column, row: south }),
      to: toCoordinate({ column, row: north }),
      isAvenue: isAvenue(column),
    })),
    ...GRID_ROWS.map(row => ({
      from: toCoordinate({ column: west, row }),
      to: toCoordinate({ column: east, row }),
      isAvenue: isAvenue(row),
    })),
  ];
}

function toPolygon({ west, east, south, north }: GridBounds): Coordinate[] {
  return [
    { column: west, row: south },
    { column: east, row: south },
    { column: east, row: north },
    { column: west, row: north },
  ].map(toCoordinate);
}

/** The sample city's schematic map. Routes ignore the river and the parks. */
export const STREET_GRID: StreetGrid = {
  streets: buildStreets(GRID_BOUNDS),
  river: { path: RIVER_PATH, widthMeters: 70 },
  parks: PARK_BOUNDS.map(toPolygon),
};
