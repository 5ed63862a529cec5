import request from 'supertest';
import { describe, expect, test } from 'vitest';

import { buildRoutingGraph } from '../../src/services/routing/graphBuilder.js';
import { useDatabase } from '../support/database.js';
import { startServerProcess } from '../support/processes.js';
import {
  buildRouteRequest,
  COORDINATE_PATTERN,
  createSuiteDirectory,
  OSM_PATH,
  UNSUPPORTED_PLATFORM_ENVIRONMENT,
} from './fixtures.js';

const graphDirectory = await createSuiteDirectory();
await buildRoutingGraph(OSM_PATH, graphDirectory);

useDatabase();

test('the server prints no coordinate at the most verbose log level', async () => {
  const { url, stopProcess } = await startServerProcess({
    ROUTING_DATA_DIRECTORY: graphDirectory,
    LOG_LEVEL: 'trace',
  });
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

  expect((await stopProcess()).output).not.toMatch(COORDINATE_PATTERN);
});

describe('on a platform without Valhalla', () => {
  const environment = {
    ROUTING_DATA_DIRECTORY: graphDirectory,
    ...UNSUPPORTED_PLATFORM_ENVIRONMENT,
  };

  test('a route gets 503', async () => {
    const { url } = await startServerProcess(environment);

    const { status } = await request(url)
      .post('/routes')
      .send(buildRouteRequest());

    expect(status).toBe(503);
  });

  test('the feed is served', async () => {
    const { url } = await startServerProcess(environment);

    const { status } = await request(url).get('/feed/wards');

    expect(status).toBe(200);
  });
});
