import request from 'supertest';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { MAX_REQUESTS_PER_MINUTE } from '../../src/routes/routes.js';
import {
  createQueuedPlanner,
  MAX_CONCURRENT_ROUTES,
  MAX_QUEUED_ROUTES,
} from '../../src/services/routing/queuedPlanner.js';
import type {
  RoutePlanner,
  RouteResult,
} from '../../src/services/routing/routePlanner.js';
import { buildRouteRequest } from './fixtures.js';
import { createRoutesApp } from './routesApp.js';

const ROUTE_RESULT: RouteResult = {
  route: { distanceMeters: 0, durationSeconds: 0, polyline: [] },
};
const IMMEDIATE_PLANNER: RoutePlanner = { planRoute: async () => ROUTE_RESULT };

function postBody(body: object | string): request.Test {
  return request(createRoutesApp(IMMEDIATE_PLANNER))
    .post('/routes')
    .type('json')
    .send(body);
}

function fillQueue(planner: RoutePlanner): Promise<RouteResult>[] {
  return Array.from({ length: MAX_CONCURRENT_ROUTES + MAX_QUEUED_ROUTES }, () =>
    planner.planRoute(buildRouteRequest()),
  );
}

describe('the request body', () => {
  test.each([
    ['mode', { mode: 'cycling' }],
    ['origin.lat', { origin: { lat: 91, lon: 141 } }],
    ['origin.lon', { origin: { lat: 43, lon: '141' } }],
    ['destination', { destination: undefined }],
  ])('gets a 400 that names an invalid %s', async (field, overrides) => {
    const { body } = await postBody({
      ...buildRouteRequest(),
      ...overrides,
    }).expect(400);

    expect(body.detail).toContain(`${field}:`);
  });

  test.each(['{"origin":', '[]', ''])(
    'gets a 400 when it is "%s"',
    async text => {
      const { body } = await postBody(text);

      expect(body).toMatchObject({ status: 400, title: 'Bad Request' });
    },
  );

  test('gets a 413 when it exceeds 1 KiB', async () => {
    const { status } = await postBody({
      ...buildRouteRequest(),
      padding: 'x'.repeat(1024),
    });

    expect(status).toBe(413);
  });

  test('passes no unknown field to the planner', async () => {
    const planRoute = vi.fn(IMMEDIATE_PLANNER.planRoute);
    const routeRequest = buildRouteRequest();
    const origin = { ...routeRequest.origin, search_cutoff: 35_000 };

    await request(createRoutesApp({ planRoute }))
      .post('/routes')
      .send({ ...routeRequest, origin });

    expect(planRoute).toHaveBeenCalledWith(routeRequest);
  });
});

describe('the rate limit', () => {
  // The limiter's window must not end during a test.
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  async function exhaustRateLimit(
    address: string,
  ): Promise<(address: string) => request.Test> {
    const app = createRoutesApp(IMMEDIATE_PLANNER).set('trust proxy', 1);
    const postFrom = (clientAddress: string): request.Test =>
      request(app)
        .post('/routes')
        .set('X-Forwarded-For', clientAddress)
        .send(buildRouteRequest());
    for (let count = 0; count < MAX_REQUESTS_PER_MINUTE; count += 1) {
      await postFrom(address).expect(200);
    }
    return postFrom;
  }

  test('answers the next request with 429 and Retry-After', async () => {
    const postFrom = await exhaustRateLimit('192.0.2.1');

    const { headers } = await postFrom('192.0.2.1').expect(429);

    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test('does not affect another client', async () => {
    const postFrom = await exhaustRateLimit('192.0.2.1');

    const { status } = await postFrom('192.0.2.2');

    expect(status).toBe(200);
  });
});

describe('the route queue', () => {
  const createPendingResult = (): Promise<RouteResult> =>
    new Promise(() => undefined);

  test('limits the routes that run at once', () => {
    const planRoute = vi.fn(createPendingResult);

    void fillQueue(createQueuedPlanner({ planRoute }));

    expect(planRoute).toHaveBeenCalledTimes(MAX_CONCURRENT_ROUTES);
  });

  test('answers with 503 while it is full', async () => {
    const planner = createQueuedPlanner({ planRoute: createPendingResult });
    void fillQueue(planner);

    const { body } = await request(createRoutesApp(planner))
      .post('/routes')
      .send(buildRouteRequest())
      .expect(503);

    expect(body.detail).toContain('queue is full');
  });

  test('accepts requests again after it drains', async () => {
    const planner = createQueuedPlanner(IMMEDIATE_PLANNER);
    await Promise.all(fillQueue(planner));

    expect(await planner.planRoute(buildRouteRequest())).toBe(ROUTE_RESULT);
  });
});
