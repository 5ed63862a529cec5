import { listItems } from '../../src/repositories/contentRepository.js';
import type { Dataset } from '../../src/schemas/datasets.js';
import type { ContentItem } from '../../src/schemas/publication.js';
import { assertPublishable } from '../../src/services/publishing/applyPublication.js';
import { getItemKey } from '../../src/services/publishing/itemIdentity.js';
import {
  publishFile,
  type PublicationResult,
  type PublishOptions,
} from '../../src/services/publishing/publishFile.js';
import { getStore } from './database.js';
import { writeItemsFile, writeTemporaryFile } from './files.js';

/** Publishes a file, and rejects with the error report if it is refused. */
export async function publishPath(
  dataset: Dataset,
  filePath: string,
  options: PublishOptions = {},
): Promise<PublicationResult> {
  const result = await publishFile(getStore(), dataset, filePath, options);
  assertPublishable(result.plan);
  return result;
}

export async function publishItems(
  dataset: Dataset,
  items: unknown[],
  options?: PublishOptions,
): Promise<PublicationResult> {
  return publishPath(dataset, await writeItemsFile(dataset, items), options);
}

export async function publishCsv(
  dataset: Dataset,
  lines: string[],
  options?: PublishOptions,
): Promise<PublicationResult> {
  const filePath = await writeTemporaryFile('list.csv', lines.join('\n'));
  return publishPath(dataset, filePath, options);
}

export function listStoredItems<D extends Dataset>(
  dataset: D,
): Promise<ContentItem<D>[]> {
  return listItems(getStore().pool, dataset);
}

export async function listStoredIds(dataset: Dataset): Promise<string[]> {
  return (await listStoredItems(dataset)).map(getItemKey);
}

/** Publishes a CSV file of one row, given by header, and returns its item. */
export async function publishRow<D extends Dataset>(
  dataset: D,
  cellsByHeader: Record<string, string>,
  options?: PublishOptions,
): Promise<ContentItem<D> | undefined> {
  const lines = [Object.keys(cellsByHeader), Object.values(cellsByHeader)].map(
    cells => cells.map(cell => `"${cell}"`).join(),
  );
  await publishCsv(dataset, lines, options);
  return (await listStoredItems(dataset))[0];
}
