import { toCoordinate, type GridPoint } from './gridProjection';
import { GRID_COLUMNS, GRID_ROWS, isAvenue } from './streetGrid';

interface Way {
  streetIndex: number;
  crossings: GridPoint[];
}

/** Numbers the crossings from 1 in row-major order. */
function getNodeId({ column, row }: GridPoint): number {
  return (
    GRID_ROWS.indexOf(row) * GRID_COLUMNS.length +
    GRID_COLUMNS.indexOf(column) +
    1
  );
}

function formatNode(crossing: GridPoint): string {
  const { lat, lon } = toCoordinate(crossing);
  return `<node id="${getNodeId(crossing)}" version="1" lat="${lat}" lon="${lon}"/>`;
}

function formatWay({ streetIndex, crossings }: Way, wayId: number): string {
  const highway = isAvenue(streetIndex) ? 'secondary' : 'residential';
  return [
    `<way id="${wayId}" version="1">`,
    ...crossings.map(crossing => `<nd ref="${getNodeId(crossing)}"/>`),
    `<tag k="highway" v="${highway}"/>`,
    '</way>',
  ].join('\n');
}

/** Returns the street grid as OSM XML, with ascending ids as Valhalla requires. */
export function buildStreetGridOsm(): string {
  const rowWays = GRID_ROWS.map(row => ({
    streetIndex: row,
    crossings: GRID_COLUMNS.map(column => ({ column, row })),
  }));
  const columnWays = GRID_COLUMNS.map(column => ({
    streetIndex: column,
    crossings: GRID_ROWS.map(row => ({ column, row })),
  }));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="enaga">',
    ...rowWays.flatMap(way => way.crossings).map(formatNode),
    ...[...rowWays, ...columnWays].map((way, index) =>
      formatWay(way, index + 1),
    ),
    '</osm>',
  ].join('\n');
}
