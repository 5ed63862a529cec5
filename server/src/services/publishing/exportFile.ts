import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { UsageError } from '../../errors.js';
import { TABLE_FORMATS } from '../../importers/formats/tableFormats.js';
import { writeCsv } from '../../importers/table/writeCsv.js';
import { listItems } from '../../repositories/contentRepository.js';
import { listPublications } from '../../repositories/publicationRepository.js';
import type { Dataset } from '../../schemas/datasets.js';
import { loadCellContext, type ContentStore } from './contentStore.js';

async function assertKnownSource(
  { pool }: ContentStore,
  dataset: Dataset,
  source: string,
): Promise<void> {
  const publications = await listPublications(pool, { dataset });
  const sources = new Set(publications.map(publication => publication.source));
  if (sources.size > 0 && !sources.has(source)) {
    throw new UsageError(
      `${dataset} has no source "${source}"; expected --source with one of ${[...sources].join(', ')}`,
    );
  }
}

/** Writes the items of `source` as CSV or JSON, and returns their count. */
export async function exportFile(
  store: ContentStore,
  dataset: Dataset,
  filePath: string,
  source: string,
): Promise<number> {
  const extension = path.extname(filePath).toLowerCase();
  if (extension !== '.csv' && extension !== '.json') {
    throw new UsageError(
      `unsupported export type "${extension}"; expected .csv or .json`,
    );
  }
  await assertKnownSource(store, dataset, source);
  const items = await listItems(store.pool, dataset, source);
  const text =
    extension === '.csv'
      ? writeCsv(TABLE_FORMATS[dataset], items, await loadCellContext(store))
      : `${JSON.stringify({ items }, null, 2)}\n`;
  await writeFile(filePath, text);
  return items.length;
}
