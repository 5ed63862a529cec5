import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { openDatabase } from './repositories/database.js';
import { FeedCache } from './services/feed/feedCache.js';
import { loadRoutePlanner } from './services/routing/loadRoutePlanner.js';

const QUERY_TIMEOUT_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 8_000;
/** Longer than a reverse proxy's usual 60 s, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then releases every resource. */
  stopServer(): Promise<void>;
}

/** Loads every dataset, then listens. Rejects if PostgreSQL is unreachable. */
export async function startServer(
  config: Config,
  logger: Logger,
): Promise<RunningServer> {
  const pool = await openDatabase(config.databaseUrl, QUERY_TIMEOUT_MS);
  const feedCache = new FeedCache(pool, config.cityUtcOffsetMinutes, logger);
  const routePlanner = await loadRoutePlanner(
    config.routingDataDirectory,
    logger,
  );
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ config, logger, feedCache, routePlanner }),
  );

  async function stopServer(): Promise<void> {
    const timer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await new Promise(resolve => server.close(resolve));
    clearTimeout(timer);
    await feedCache.stopPolling();
    await pool.end();
  }

  try {
    await feedCache.startPolling();
    await once(server.listen(config.port, config.host), 'listening');
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { port: (server.address() as AddressInfo).port, stopServer };
}
