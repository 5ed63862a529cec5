import type { CalendarDate } from '../../../src/types/common';
import type { Coordinate, Feed } from '../../../src/types/feed';
import { buildEvents } from './buildEvents';
import { buildFacilities } from './buildFacilities';
import { buildNotices } from './buildNotices';
import { buildSalons } from './buildSalons';
import { buildSystems } from './buildSystems';
import { toCoordinate, toGridPoint } from './gridProjection';
import { buildRange, getCyclicItem } from './sequences';

type SampleCity = Pick<
  Feed,
  'systems' | 'events' | 'salons' | 'facilities' | 'notices'
>;

/** Whole blocks, so that a shifted copy stays beside a street. */
const BLOCK_OFFSETS = [1, -1, 2, -2];
const COPY_OFFSETS = BLOCK_OFFSETS.flatMap(row =>
  BLOCK_OFFSETS.map(column => ({ column, row })),
);

function copyItem<Item extends { id: string }>(
  item: Item,
  copyNumber: number,
): Item {
  return { ...item, id: `${item.id}-copy-${copyNumber}` };
}

function copyPlace<Place extends Coordinate & { id: string }>(
  place: Place,
  copyNumber: number,
): Place {
  const { column, row } = toGridPoint(place);
  const offset = getCyclicItem(COPY_OFFSETS, copyNumber);
  return {
    ...copyItem(place, copyNumber),
    ...toCoordinate({ column: column + offset.column, row: row + offset.row }),
  };
}

function scaleItems<Item>(
  items: Item[],
  scale: number,
  buildCopy: (item: Item, copyNumber: number) => Item,
): Item[] {
  const copies = buildRange(1, scale - 1).flatMap(copyNumber =>
    items.map(item => buildCopy(item, copyNumber)),
  );
  return [...items, ...copies];
}

/**
 * Builds fictional city content around `today`, a date in city time. Ids and
 * coordinates do not depend on `today`. `scale` multiplies each item count.
 */
export function buildSampleCity(today: CalendarDate, scale = 1): SampleCity {
  if (!Number.isInteger(scale) || scale < 1) {
    throw new RangeError(`invalid scale ${scale}; expected an integer >= 1`);
  }
  return {
    systems: scaleItems(buildSystems(today), scale, copyItem),
    events: scaleItems(buildEvents(today), scale, copyPlace),
    salons: scaleItems(buildSalons(today), scale, copyPlace),
    facilities: scaleItems(buildFacilities(), scale, copyPlace),
    notices: scaleItems(buildNotices(today), scale, copyItem),
  };
}
