import { once } from 'node:events';

import request from 'supertest';
import { describe, expect, test } from 'vitest';

import { buildRoutingGraph } from '../../src/services/routing/graphBuilder.js';
import { useDatabase } from '../support/database.js';
import { spawnScript } from '../support/processes.js';
import {
  buildRouteRequest,
  COORDINATE_PATTERN,
  createSuiteDirectory,
  OSM_PATH,
  UNSUPPORTED_PLATFORM_ENVIRONMENT,
} from './fixtures.js';

const PORT_PATTERN = /"port":(\d+)/;

const graphDirectory = await createSuiteDirectory();
await buildRoutingGraph(OSM_PATH, graphDirectory);

useDatabase();

interface ServerProcess {
  url: string;
  /** Resolves to everything written to standard output and standard error. */
  stopProcess(): Promise<string>;
}

async function startServerProcess(
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawnScript(['src/main.ts'], {
    ROUTING_DATA_DIRECTORY: graphDirectory,
    ...environment,
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  await expect.poll(() => output).toMatch(PORT_PATTERN);
  return {
    url: `http://127.0.0.1:${PORT_PATTERN.exec(output)?.[1]}`,
    async stopProcess() {
      child.kill();
      await once(child, 'close');
      return output;
    },
  };
}

test('the server prints no coordinate at the most verbose log level', async () => {
  const { url, stopProcess } = await startServerProcess({ LOG_LEVEL: 'trace' });
  const validBody = JSON.stringify(buildRouteRequest());
  const bodiesWithStatus = [
    [validBody, 200],
    [validBody.slice(0, -1), 400],
    [validBody.padEnd(2000), 413],
    [validBody.replace('43.06', '43.01'), 422],
    [validBody.replace('43.06', '43.08'), 422],
  ] as const;

  for (const [body, status] of bodiesWithStatus) {
    await request(url).post('/routes').type('json').send(body).expect(status);
  }

  expect(await stopProcess()).not.toMatch(COORDINATE_PATTERN);
});

describe('on a platform without Valhalla', () => {
  test('a route gets 503', async () => {
    const { url } = await startServerProcess(UNSUPPORTED_PLATFORM_ENVIRONMENT);

    const { status } = await request(url)
      .post('/routes')
      .send(buildRouteRequest());

    expect(status).toBe(503);
  });

  test('the feed is served', async () => {
    const { url } = await startServerProcess(UNSUPPORTED_PLATFORM_ENVIRONMENT);

    const { status } = await request(url).get('/feed/wards');

    expect(status).toBe(200);
  });
});
