import { pino } from 'pino';
import request from 'supertest';
import { describe, expect, test } from 'vitest';

import { createValhallaPlanner } from '../../src/services/routing/valhallaPlanner.js';
import { buildRouteRequest, COORDINATE_PATTERN } from './fixtures.js';
import { createRoutesApp } from './routesApp.js';

describe('an unexpected Valhalla error', () => {
  async function captureLog(): Promise<string> {
    const lines: string[] = [];
    const logger = pino({}, { write: line => lines.push(line) });
    const planner = createValhallaPlanner({
      route: (query: unknown): Promise<never> =>
        Promise.reject(
          Object.assign(new Error(JSON.stringify(query)), { code: 499 }),
        ),
    });
    await request(createRoutesApp(planner, logger))
      .post('/routes')
      .send(buildRouteRequest())
      .expect(500);
    return lines.join('');
  }

  test('is logged with its code', async () => {
    expect(await captureLog()).toContain('error code: 499');
  });

  test('is logged without the coordinates in its message', async () => {
    expect(await captureLog()).not.toMatch(COORDINATE_PATTERN);
  });
});
