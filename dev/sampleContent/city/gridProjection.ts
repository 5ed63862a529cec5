import type { Coordinate } from '../../../src/types/feed';

/** A position in blocks east and north of ORIGIN. Streets lie on integers. */
export interface GridPoint {
  column: number;
  row: number;
}

export const BLOCK_METERS = 200;

/** The east end of Odori Park, from which Sapporo numbers its blocks. */
const ORIGIN: Coordinate = { lat: 43.0607, lon: 141.357 };
const ROTATION_RADIANS = (10 * Math.PI) / 180;
const ROTATION_COSINE = Math.cos(ROTATION_RADIANS);
const ROTATION_SINE = Math.sin(ROTATION_RADIANS);
const BLOCKS_PER_LAT_DEGREE = 111_100 / BLOCK_METERS;
const BLOCKS_PER_LON_DEGREE = 81_450 / BLOCK_METERS;

/** Rounds to about 1 m. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export function toCoordinate({ column, row }: GridPoint): Coordinate {
  const blocksEast = column * ROTATION_COSINE - row * ROTATION_SINE;
  const blocksNorth = column * ROTATION_SINE + row * ROTATION_COSINE;
  return {
    lat: roundDegrees(ORIGIN.lat + blocksNorth / BLOCKS_PER_LAT_DEGREE),
    lon: roundDegrees(ORIGIN.lon + blocksEast / BLOCKS_PER_LON_DEGREE),
  };
}

export function toGridPoint({ lat, lon }: Coordinate): GridPoint {
  const blocksEast = (lon - ORIGIN.lon) * BLOCKS_PER_LON_DEGREE;
  const blocksNorth = (lat - ORIGIN.lat) * BLOCKS_PER_LAT_DEGREE;
  return {
    column: blocksEast * ROTATION_COSINE + blocksNorth * ROTATION_SINE,
    row: blocksNorth * ROTATION_COSINE - blocksEast * ROTATION_SINE,
  };
}
