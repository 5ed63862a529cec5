import { buildSampleCity } from '../../dev/sampleContent/city/buildSampleCity';
import { buildStreetGridOsm } from '../../dev/sampleContent/city/buildStreetGridOsm';
import {
  BLOCK_METERS,
  toGridPoint,
} from '../../dev/sampleContent/city/gridProjection';
import {
  GRID_COLUMNS,
  GRID_ROWS,
  SAMPLE_USER_LOCATION,
} from '../../dev/sampleContent/city/streetGrid';
import type { Coordinate } from '../../src/types/feed';

const TODAY = '2027-01-12';
const MAX_STREET_DISTANCE_METERS = 25;
const MAX_USER_DISTANCE_METERS = 500;

function isNearStreet(coordinate: Coordinate): boolean {
  const { column, row } = toGridPoint(coordinate);
  const nearestColumn = Math.round(column);
  const nearestRow = Math.round(row);
  const distanceBlocks = Math.min(
    Math.abs(column - nearestColumn),
    Math.abs(row - nearestRow),
  );
  return (
    GRID_COLUMNS.includes(nearestColumn) &&
    GRID_ROWS.includes(nearestRow) &&
    distanceBlocks * BLOCK_METERS <= MAX_STREET_DISTANCE_METERS
  );
}

function isNearUser(coordinate: Coordinate): boolean {
  const user = toGridPoint(SAMPLE_USER_LOCATION);
  const { column, row } = toGridPoint(coordinate);
  const distanceBlocks = Math.hypot(column - user.column, row - user.row);
  return distanceBlocks * BLOCK_METERS <= MAX_USER_DISTANCE_METERS;
}

function extractIds(xml: string, pattern: RegExp): number[] {
  return [...xml.matchAll(pattern)].map(match => Number(match[1]));
}

function sortIds(ids: number[]): number[] {
  return [...ids].sort((left, right) => left - right);
}

describe('street grid', () => {
  test.each([1, 10])('passes near every place at scale %d', scale => {
    const { events, salons, facilities } = buildSampleCity(TODAY, scale);

    const distantPlaces = [...events, ...salons, ...facilities].filter(
      place => !isNearStreet(place),
    );

    expect(distantPlaces).toEqual([]);
  });
});

describe('SAMPLE_USER_LOCATION', () => {
  const { salons, facilities } = buildSampleCity(TODAY);

  test('is near a nursing room', () => {
    const amenities = facilities
      .filter(isNearUser)
      .flatMap(facility => facility.amenities);

    expect(amenities).toContain('nursing');
  });

  test('is near a salon', () => {
    expect(salons.some(isNearUser)).toBe(true);
  });
});

describe('buildStreetGridOsm', () => {
  const xml = buildStreetGridOsm();
  const nodeIds = extractIds(xml, /<node id="(\d+)"/g);

  test('has one node per crossing', () => {
    expect(new Set(nodeIds).size).toBe(GRID_COLUMNS.length * GRID_ROWS.length);
  });

  test('orders nodes by id', () => {
    expect(nodeIds).toEqual(sortIds(nodeIds));
  });

  test('shares each node between two ways', () => {
    const referencedIds = extractIds(xml, /<nd ref="(\d+)"/g);

    expect(sortIds(referencedIds)).toEqual(nodeIds.flatMap(id => [id, id]));
  });
});
