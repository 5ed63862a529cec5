import pg, { type Pool, type PoolClient } from 'pg';

import { getErrorMessage, UsageError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const CONTENT_LOCK_KEY = 1;

export type Database = Pick<Pool, 'query'>;

/** A connection inside `withContentTransaction`. */
export type Transaction = PoolClient;

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString(),
  );
  return parsers;
}

/** Opens a pool, or throws a UsageError that names the address, not the login. */
export async function openDatabase(
  databaseUrl: string,
  queryTimeoutMs?: number,
): Promise<Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    types: createTypeParsers(),
  });
  // An unhandled 'error' event would end the process. The pool discards a
  // dropped connection by itself, and a query on it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    throw new UsageError(
      `cannot connect to PostgreSQL at ${host}${pathname}: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

export async function withDatabase<Result>(
  databaseUrl: string,
  action: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = await openDatabase(databaseUrl);
  try {
    return await action(pool);
  } finally {
    await pool.end();
  }
}

/**
 * Runs `action` in a transaction that holds the content lock. One lock covers
 * all datasets, because most of them are validated against the wards.
 */
export async function withContentTransaction<Result>(
  pool: Pool,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query('SELECT pg_advisory_xact_lock($1)', [CONTENT_LOCK_KEY]);
    const result = await action(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when it no longer accepts queries.
    client.release(true);
    throw error;
  }
}
