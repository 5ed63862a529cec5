import pg from 'pg';

import {
  withDatabase,
  type Database,
} from '../../src/repositories/database.js';

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return pg.escapeIdentifier(name);
}

/** Runs `statement` in the `postgres` database of the same server. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), pool =>
    pool.query(statement),
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await withDatabase(databaseUrl, () => Promise.resolve());
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    const isMissing =
      cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) {
      throw error;
    }
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function hasTable(
  database: Database,
  tableName: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT WHERE to_regclass($1) IS NOT NULL',
    [tableName],
  );
  return rowCount === 1;
}
