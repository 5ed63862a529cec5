import type { Coordinate } from '../../../src/types/feed';
import {
  BLOCK_METERS,
  toCoordinate,
  toGridPoint,
  type GridPoint,
} from './gridProjection';
import { buildRange, getCyclicItem } from './sequences';
import { PARK_BOUNDS, STREET_GRID } from './streetGrid';

const CANDIDATE_COUNT = 40;
/** A spiral that turns by this angle spreads its points evenly. */
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_SPACING_BLOCKS = 0.8;
const STREET_SETBACK_BLOCKS = 20 / BLOCK_METERS;
const RIVER_CLEARANCE_BLOCKS = STREET_GRID.river.widthMeters / BLOCK_METERS;
const RIVER_POINTS = STREET_GRID.river.path.map(toGridPoint);

/** Moves a column or row to STREET_SETBACK_BLOCKS from the nearest street. */
function applySetback(position: number): number {
  const street = Math.round(position);
  return street + Math.sign(position - street) * STREET_SETBACK_BLOCKS;
}

function snapToStreet({ column, row }: GridPoint): GridPoint {
  const columnDistance = Math.abs(column - Math.round(column));
  const rowDistance = Math.abs(row - Math.round(row));
  return columnDistance < rowDistance
    ? { column: applySetback(column), row }
    : { column, row: applySetback(row) };
}

function getSegmentDistance(
  point: GridPoint,
  from: GridPoint,
  to: GridPoint,
): number {
  const segmentX = to.column - from.column;
  const segmentY = to.row - from.row;
  const pointX = point.column - from.column;
  const pointY = point.row - from.row;
  const projection =
    (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY);
}

function isInRiver(point: GridPoint): boolean {
  return RIVER_POINTS.slice(1).some((to, index) => {
    const from = getCyclicItem(RIVER_POINTS, index);
    return getSegmentDistance(point, from, to) < RIVER_CLEARANCE_BLOCKS;
  });
}

function isInPark({ column, row }: GridPoint): boolean {
  return PARK_BOUNDS.some(
    ({ west, east, south, north }) =>
      column > west && column < east && row > south && row < north,
  );
}

/** Returns street-side coordinates that spiral outwards from `center`. */
export function buildSiteCoordinates(
  center: Coordinate,
  startAngleRadians: number,
): Coordinate[] {
  const { column, row } = toGridPoint(center);
  return buildRange(1, CANDIDATE_COUNT)
    .map(step => {
      const radius = SPIRAL_SPACING_BLOCKS * Math.sqrt(step);
      const angle = startAngleRadians + step * GOLDEN_ANGLE_RADIANS;
      return snapToStreet({
        column: column + radius * Math.cos(angle),
        row: row + radius * Math.sin(angle),
      });
    })
    .filter(point => !isInPark(point) && !isInRiver(point))
    .map(toCoordinate);
}
