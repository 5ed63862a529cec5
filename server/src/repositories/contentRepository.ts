import type { Dataset } from '../schemas/datasets.js';
import type { ContentItem } from '../schemas/publication.js';
import {
  EVENT_QUERIES,
  FACILITY_QUERIES,
  NOTICE_QUERIES,
  SALON_QUERIES,
  SYSTEM_QUERIES,
} from './cityContentQueries.js';
import type { Database, Transaction } from './database.js';
import type { DatasetQueries } from './datasetQueries.js';
import {
  CHECKUP_QUERIES,
  GROWTH_PERCENTILE_QUERIES,
  VACCINE_QUERIES,
  WARD_QUERIES,
} from './referenceContentQueries.js';
import { updateRevision } from './revisionRepository.js';

const QUERIES: Record<Dataset, DatasetQueries> = {
  wards: WARD_QUERIES,
  systems: SYSTEM_QUERIES,
  events: EVENT_QUERIES,
  salons: SALON_QUERIES,
  facilities: FACILITY_QUERIES,
  vaccines: VACCINE_QUERIES,
  notices: NOTICE_QUERIES,
  checkups: CHECKUP_QUERIES,
  'growth-percentiles': GROWTH_PERCENTILE_QUERIES,
};

function omitNullColumns<Row extends object>(row: Row): Row {
  const entries = Object.entries(row).filter(([, value]) => value !== null);
  return Object.fromEntries(entries) as Row;
}

/** Lists the items of `source`, or of all sources by name, in file order. */
export async function listItems<D extends Dataset>(
  database: Database,
  dataset: D,
  source?: string,
): Promise<ContentItem<D>[]> {
  const { table, selectList } = QUERIES[dataset];
  const { rows } = await database.query<ContentItem<D>>(
    `SELECT ${selectList} FROM ${table}
     WHERE $1::text IS NULL OR source = $1
     ORDER BY source COLLATE "C", item_index`,
    [source],
  );
  return rows.map(omitNullColumns);
}

/** Maps the key of each item in `dataset` to the source that published it. */
export async function getSourcesByItemKey(
  database: Database,
  dataset: Dataset,
): Promise<Map<string, string>> {
  const { table, keyExpression = 'id' } = QUERIES[dataset];
  const { rows } = await database.query<{ key: string; source: string }>(
    `SELECT ${keyExpression} AS key, source FROM ${table}`,
  );
  return new Map(rows.map(({ key, source }) => [key, source]));
}

export async function replaceItems(
  transaction: Transaction,
  dataset: Dataset,
  source: string,
  items: ContentItem[],
): Promise<void> {
  const { table, inserts } = QUERIES[dataset];
  const itemsJson = JSON.stringify(
    items.map((item, itemIndex) => ({ ...item, source, itemIndex })),
  );
  await transaction.query(`DELETE FROM ${table} WHERE source = $1`, [source]);
  for (const insert of inserts) {
    await transaction.query(insert, [itemsJson]);
  }
  await updateRevision(transaction, dataset);
}

interface WardReference {
  wardId: string;
  dataset: Dataset;
  source: string;
}

export async function listWardReferences(
  database: Database,
  wardIds: string[],
): Promise<WardReference[]> {
  const { rows } = await database.query<WardReference>(
    `SELECT ward_id AS "wardId", dataset, source FROM (
       SELECT ward_id, 'events' AS dataset, source FROM events
       UNION SELECT ward_id, 'salons', source FROM salons
       UNION SELECT ward_id, 'facilities', source FROM facilities
       UNION SELECT ward_id, 'notices', source
         FROM notice_wards JOIN notices ON id = notice_id
       UNION SELECT ward_id, 'systems', source
         FROM support_system_wards JOIN support_systems ON id = support_system_id
     ) AS ward_references
     WHERE ward_id = ANY($1::text[])
     ORDER BY ward_id, dataset, source`,
    [wardIds],
  );
  return rows;
}
