import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

const MIGRATIONS_URL = new URL('../../migrations', import.meta.url);

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: fileURLToPath(MIGRATIONS_URL),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(({ name }) => name);
  } finally {
    client.release();
  }
}
