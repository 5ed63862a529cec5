import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import { loadDevelopmentConfig } from '../../dev/developmentConfig.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/repositories/databaseMaintenance.js';
import { createJsonCandidate } from '../../src/importers/jsonImporter.js';
import { openDatabase } from '../../src/repositories/database.js';
import { applyMigrations } from '../../src/repositories/migrations.js';
import type { ContentStore } from '../../src/services/publishing/contentStore.js';
import { publishRequest } from '../../src/services/publishing/publishFile.js';
import { WARDS } from './factories.js';

/** Vitest loads this module once per test file, so each file has a database. */
const DATABASE_NAME = `enaga_server_test_${randomUUID().slice(0, 8)}`;

export const DATABASE_URL = replaceDatabaseName(
  loadDevelopmentConfig().databaseUrl,
  DATABASE_NAME,
);

let store: ContentStore;

export function getStore(): ContentStore {
  return store;
}

/** Gives each test of the file a database with no tables. */
export function useEmptyDatabase(): void {
  beforeAll(async () => {
    await createDatabaseIfMissing(DATABASE_URL);
    store = { pool: await openDatabase(DATABASE_URL), utcOffsetMinutes: 540 };
  });
  beforeEach(async () => {
    await store.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  });
  afterAll(async () => {
    await store.pool.end();
    await dropDatabase(DATABASE_URL);
  });
}

/** Gives each test of the file a migrated database that holds only WARDS. */
export function useDatabase(): void {
  useEmptyDatabase();
  beforeEach(async () => {
    await applyMigrations(store.pool);
    await publishRequest(store, {
      dataset: 'wards',
      source: 'default',
      description: 'wards.json',
      candidates: WARDS.map(createJsonCandidate),
    });
  });
}

export function terminateConnections(): Promise<void> {
  return runMaintenanceStatement(
    DATABASE_URL,
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(DATABASE_NAME)}
       AND backend_type = 'client backend'`,
  );
}

function setAllowConnections(isAllowed: boolean): Promise<void> {
  return runMaintenanceStatement(
    DATABASE_URL,
    `ALTER DATABASE ${DATABASE_NAME} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

export async function startOutage(): Promise<void> {
  onTestFinished(endOutage);
  await setAllowConnections(false);
  await terminateConnections();
}

export function endOutage(): Promise<void> {
  return setAllowConnections(true);
}
