import type { Database, Transaction } from './database.js';
import { updateRevision } from './revisionRepository.js';

export interface Cancellation {
  salonId: string;
  date: string;
}

export async function getCancelledDatesBySalonId(
  database: Database,
): Promise<Map<string, string[]>> {
  const { rows } = await database.query<{ salonId: string; dates: string[] }>(
    `SELECT salon_id AS "salonId", json_agg(date) AS dates
     FROM session_cancellations GROUP BY salon_id`,
  );
  return new Map(rows.map(({ salonId, dates }) => [salonId, dates]));
}

export async function insertCancellation(
  transaction: Transaction,
  { salonId, date }: Cancellation,
): Promise<void> {
  await transaction.query(
    `INSERT INTO session_cancellations (salon_id, date) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [salonId, date],
  );
  await updateRevision(transaction, 'salons');
}

/** Returns whether the cancellation existed. */
export async function deleteCancellation(
  transaction: Transaction,
  { salonId, date }: Cancellation,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'DELETE FROM session_cancellations WHERE salon_id = $1 AND date = $2',
    [salonId, date],
  );
  await updateRevision(transaction, 'salons');
  return rowCount === 1;
}
