import { pino, type Logger } from 'pino';
import request from 'supertest';
import { onTestFinished, vi } from 'vitest';

import { loadConfig } from '../../src/config.js';
import type { Dataset, FeedItem } from '../../src/schemas/datasets.js';
import { startServer } from '../../src/server.js';
import { getItemKey } from '../../src/services/publishing/itemIdentity.js';
import { DATABASE_URL } from './database.js';

export const SERVER_ENVIRONMENT = {
  DATABASE_URL,
  HOST: '127.0.0.1',
  PORT: '0',
};

/** Starts an instance that stops after the test, and returns its URL. */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  logger: Logger = pino({ level: 'silent' }),
): Promise<string> {
  const config = loadConfig({ ...SERVER_ENVIRONMENT, ...environment });
  const server = await startServer(config, logger);
  onTestFinished(server.stopServer);
  return `http://127.0.0.1:${server.port}`;
}

export async function fetchItems<D extends Dataset>(
  serverUrl: string,
  dataset: D,
): Promise<FeedItem<D>[]> {
  const response = await request(serverUrl).get(`/feed/${dataset}`).expect(200);
  return response.body.items;
}

export async function fetchIds(
  serverUrl: string,
  dataset: Dataset,
): Promise<string[]> {
  return (await fetchItems(serverUrl, dataset)).map(getItemKey);
}

/** Sets `Date` until the end of the test. Timers keep running. */
export function setClock(instant: string): void {
  vi.setSystemTime(instant);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
