import type { Dataset } from '../schemas/datasets.js';
import type { Database, Transaction } from './database.js';

/** A dataset that was never published has no revision. */
export async function getRevisions(
  database: Database,
): Promise<Map<Dataset, string>> {
  const { rows } = await database.query<{ dataset: Dataset; revision: string }>(
    'SELECT dataset, revision FROM dataset_revisions',
  );
  return new Map(rows.map(({ dataset, revision }) => [dataset, revision]));
}

/** Makes every running instance reload `dataset` after the commit. */
export async function updateRevision(
  transaction: Transaction,
  dataset: Dataset,
): Promise<void> {
  await transaction.query(
    `INSERT INTO dataset_revisions (dataset) VALUES ($1)
     ON CONFLICT (dataset) DO UPDATE SET revision = excluded.revision`,
    [dataset],
  );
}
