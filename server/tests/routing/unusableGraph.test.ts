import { writeFile } from 'node:fs/promises';

import request from 'supertest';
import { expect, test } from 'vitest';

import { loadRoutePlanner } from '../../src/services/routing/loadRoutePlanner.js';
import { getGraphPath } from '../../src/services/routing/valhallaConfig.js';
import { buildRouteRequest, createSuiteDirectory } from './fixtures.js';
import { createRoutesApp, SILENT_LOGGER } from './routesApp.js';

const emptyDirectory = await createSuiteDirectory();
const corruptDirectory = await createSuiteDirectory();
await writeFile(getGraphPath(corruptDirectory), 'not an archive');

test.each([
  ['not configured', undefined],
  ['missing', emptyDirectory],
  ['corrupt', corruptDirectory],
])('a route gets 503 when the graph is %s', async (_name, dataDirectory) => {
  const planner = await loadRoutePlanner(dataDirectory, SILENT_LOGGER);

  const { status } = await request(createRoutesApp(planner))
    .post('/routes')
    .send(buildRouteRequest());

  expect(status).toBe(503);
});
