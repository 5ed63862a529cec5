import type { Dataset } from '../schemas/datasets.js';
import type { ContentItem } from '../schemas/publication.js';
import type { Database, Transaction } from './database.js';

interface PublicationSnapshot {
  dataset: Dataset;
  source: string;
  items: ContentItem[];
}

interface NewPublication extends PublicationSnapshot {
  description: string;
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

export interface PublicationSummary extends Omit<NewPublication, 'items'> {
  id: number;
  publishedAt: string;
  publishedBy: string;
  itemCount: number;
}

export interface PublicationFilter {
  dataset?: Dataset;
  source?: string;
  limit?: number;
}

/** Returns the new publication's id. */
export async function insertPublication(
  transaction: Transaction,
  publication: NewPublication,
): Promise<number | undefined> {
  const { rows } = await transaction.query<{ id: number }>(
    `INSERT INTO publications (
       dataset, source, description, item_count, added_count, changed_count,
       removed_count, items)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [
      publication.dataset,
      publication.source,
      publication.description,
      publication.items.length,
      publication.addedCount,
      publication.changedCount,
      publication.removedCount,
      JSON.stringify(publication.items),
    ],
  );
  return rows[0]?.id;
}

/** Lists publications, newest first. */
export async function listPublications(
  database: Database,
  { dataset, source, limit }: PublicationFilter,
): Promise<PublicationSummary[]> {
  const { rows } = await database.query<PublicationSummary>(
    `SELECT id, dataset, source, description, published_at AS "publishedAt",
       published_by AS "publishedBy", item_count AS "itemCount",
       added_count AS "addedCount", changed_count AS "changedCount",
       removed_count AS "removedCount"
     FROM publications
     WHERE ($1::text IS NULL OR dataset = $1)
       AND ($2::text IS NULL OR source = $2)
     ORDER BY id DESC LIMIT $3`,
    [dataset, source, limit],
  );
  return rows;
}

export async function findPublicationSnapshot(
  database: Database,
  publicationId: number,
): Promise<PublicationSnapshot | undefined> {
  const { rows } = await database.query<PublicationSnapshot>(
    'SELECT dataset, source, items FROM publications WHERE id = $1',
    [publicationId],
  );
  return rows[0];
}
