import request from 'supertest';
import { describe, expect, test } from 'vitest';

import type { RouteRequest } from '../../src/schemas/route.js';
import { buildRoutingGraph } from '../../src/services/routing/graphBuilder.js';
import { loadRoutePlanner } from '../../src/services/routing/loadRoutePlanner.js';
import {
  buildRouteRequest,
  createSuiteDirectory,
  EAST_POINT,
  OSM_PATH,
  WEST_POINT,
} from './fixtures.js';
import { createRoutesApp, SILENT_LOGGER } from './routesApp.js';

const graphDirectory = await createSuiteDirectory();
await buildRoutingGraph(OSM_PATH, graphDirectory);
const app = createRoutesApp(
  await loadRoutePlanner(graphDirectory, SILENT_LOGGER),
);

function postRoute(overrides: Partial<RouteRequest>): request.Test {
  return request(app).post('/routes').send(buildRouteRequest(overrides));
}

describe('a one-way street', () => {
  test('is walked against its direction', async () => {
    const { body } = await postRoute({ mode: 'walking' }).expect(200);

    expect(body.polyline).toEqual([EAST_POINT, WEST_POINT]);
  });

  test('is driven in its direction', async () => {
    const { body } = await postRoute({
      mode: 'driving',
      origin: WEST_POINT,
      destination: EAST_POINT,
    }).expect(200);

    expect(body.polyline).toEqual([WEST_POINT, EAST_POINT]);
  });

  test('sends a car around the block in the other direction', async () => {
    const { body } = await postRoute({ mode: 'driving' }).expect(200);

    expect(body.polyline).toEqual([
      EAST_POINT,
      { lat: 43.06, lon: 141.355 },
      { lat: 43.062, lon: 141.355 },
      { lat: 43.062, lon: 141.35 },
      { lat: 43.06, lon: 141.35 },
      WEST_POINT,
    ]);
  });
});

describe('a route', () => {
  test('has its distance in meters', async () => {
    const { body } = await postRoute({});

    expect(body.distanceMeters).toBeCloseTo(244, -1);
  });

  test('is walked at about 5 km/h', async () => {
    const { body } = await postRoute({ mode: 'walking' });

    const speedKph = (body.distanceMeters / body.durationSeconds) * 3.6;
    expect(speedKph).toBeCloseTo(5, 0);
  });

  test('is driven at 30 km/h on a 60 km/h road', async () => {
    const { body } = await postRoute({
      mode: 'driving',
      origin: { lat: 43.062, lon: 141.35 },
      destination: { lat: 43.062, lon: 141.355 },
    });

    const speedKph = (body.distanceMeters / body.durationSeconds) * 3.6;
    expect(speedKph).toBeCloseTo(30, 0);
  });

  test('has no length when origin and destination are equal', async () => {
    const { body } = await postRoute({ origin: WEST_POINT }).expect(200);

    expect(body).toMatchObject({ distanceMeters: 0, durationSeconds: 0 });
  });

  test('starts on the nearest road when the origin is 450 m from it', async () => {
    const { body } = await postRoute({
      origin: { ...EAST_POINT, lat: 43.056 },
    }).expect(200);

    expect(body.polyline[0]).toEqual(EAST_POINT);
  });

  test('must not be stored by a cache', async () => {
    const { headers } = await postRoute({});

    expect(headers['cache-control']).toBe('no-store');
  });
});

describe('status 422', () => {
  test.each([
    ['550 m from a road', { ...EAST_POINT, lat: 43.055 }, /over 500 m/],
    [
      'on a disconnected street',
      { lat: 43.08, lon: 141.352 },
      /no road connects/,
    ],
    ['in another city', { lat: 35.68, lon: 139.77 }, /too far apart/],
  ])('answers an origin %s', async (_name, origin, expectedDetail) => {
    const { body } = await postRoute({ origin }).expect(422);

    expect(body.detail).toMatch(expectedDetail);
  });
});
