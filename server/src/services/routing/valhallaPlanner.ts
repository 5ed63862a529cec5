import polylineCodec from '@googlemaps/polyline-codec';
import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

import type { Route, RouteRequest } from '../../schemas/route.js';
import type { RouteFailure, RoutePlanner } from './routePlanner.js';
import { buildActorConfig } from './valhallaConfig.js';

const SHAPE_PRECISION = 6;

/** The graph has no traffic data; uncapped, city trips average over 50 km/h. */
const MAX_DRIVING_SPEED_KPH = 30;

const COSTING_BY_MODE = { walking: 'pedestrian', driving: 'auto' } as const;

const FAILURE_BY_ERROR_CODE = new Map<unknown, RouteFailure>([
  [154, 'tooFar'],
  [170, 'noPath'],
  [171, 'noRoadNearby'],
  [441, 'noPath'],
  [442, 'noPath'],
]);

const responseSchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number(), time: z.number() }),
    legs: z.tuple([z.object({ shape: z.string() })]),
  }),
});

/**
 * Rejects on a platform without Valhalla, or when `graphPath` is unusable.
 * Load one graph per process: Valhalla caches `has_tiles` globally.
 */
export async function loadActor(graphPath: string): Promise<Actor> {
  // The package throws on import where it has no binaries.
  const valhalla = await import('@valhallajs/valhallajs');
  const actor = new valhalla.Actor(buildActorConfig(graphPath));
  // Without tiles, Valhalla reports every point as far from a road.
  const status = await actor.status({ verbose: true });
  if (status.has_tiles !== true) {
    throw new Error(
      `routing graph ${graphPath} is missing or corrupt; build it with "npm run routing:build"`,
    );
  }
  return actor;
}

export function buildRouteQuery(request: RouteRequest): object {
  return {
    locations: [request.origin, request.destination],
    costing: COSTING_BY_MODE[request.mode],
    costing_options: { auto: { top_speed: MAX_DRIVING_SPEED_KPH } },
    directions_type: 'none',
    units: 'kilometers',
  };
}

function parseRoute(response: unknown): Route {
  const { summary, legs } = responseSchema.parse(response).trip;
  return {
    distanceMeters: Math.round(summary.length * 1000),
    durationSeconds: Math.round(summary.time),
    polyline: polylineCodec
      .decode(legs[0].shape, SHAPE_PRECISION)
      .map(([lat, lon]) => ({ lat, lon })),
  };
}

function parseFailure(error: unknown): RouteFailure {
  const code = error instanceof Error && 'code' in error ? error.code : 'none';
  const failure = FAILURE_BY_ERROR_CODE.get(code);
  if (!failure) {
    // No `cause`: this error is logged, and the original can hold coordinates.
    throw new Error(`Valhalla route request failed; error code: ${code}`);
  }
  return failure;
}

export function createValhallaPlanner(
  actor: Pick<Actor, 'route'>,
): RoutePlanner {
  return {
    async planRoute(request) {
      try {
        const response = await actor.route(buildRouteQuery(request));
        return { route: parseRoute(response) };
      } catch (error) {
        return { failure: parseFailure(error) };
      }
    },
  };
}
