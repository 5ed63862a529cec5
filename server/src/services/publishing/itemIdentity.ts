import { createHash } from 'node:crypto';

import { toCityTime } from '../../domain/cityTime.js';
import { toComparisonKey } from '../../domain/text.js';
import type { Fields } from '../../importers/candidate.js';
import type { Dataset } from '../../schemas/datasets.js';

const ID_HASH_LENGTH = 12;
const DERIVED_FACILITY_ID_PATTERN = new RegExp(
  `^facilities-[0-9a-f]{${ID_HASH_LENGTH}}$`,
);

/** Identifies an item in its dataset. Growth percentiles have no id. */
export function getItemKey({ id, measure, sex, ageMonths }: Fields): string {
  return id === undefined ? [measure, sex, ageMonths].join('/') : String(id);
}

function getKeyValues(
  dataset: Dataset,
  fields: Fields,
  utcOffsetMinutes: number,
): unknown[] {
  if (dataset === 'salons' || dataset === 'facilities') {
    return [fields.name, fields.address];
  }
  if (dataset === 'events') {
    const start = Date.parse(String(fields.start));
    const startDate = Number.isNaN(start)
      ? undefined
      : toCityTime(start, utcOffsetMinutes).date;
    return [fields.title, fields.venueName, startDate];
  }
  return [fields.title ?? fields.name];
}

/** Derives an id from the key fields alone, so that it survives other edits. */
export function deriveId(
  dataset: Dataset,
  fields: Fields,
  utcOffsetMinutes: number,
): string {
  const key = getKeyValues(dataset, fields, utcOffsetMinutes)
    .map(value => toComparisonKey(String(value ?? '')))
    .join('\n');
  const hash = createHash('sha256').update(key).digest('hex');
  return `${dataset}-${hash.slice(0, ID_HASH_LENGTH)}`;
}

/** Such an id means the same place in every source, so sources may share it. */
export function isDerivedFacilityId(id: string): boolean {
  return DERIVED_FACILITY_ID_PATTERN.test(id);
}
