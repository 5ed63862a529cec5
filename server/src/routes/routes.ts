import express, { type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';

import { sendProblem } from '../middleware/problemDetails.js';
import { routeRequestSchema } from '../schemas/route.js';
import type {
  RouteFailure,
  RoutePlanner,
} from '../services/routing/routePlanner.js';
import { MAX_SNAP_DISTANCE_METERS } from '../services/routing/valhallaConfig.js';

/** Per IP address; a mobile carrier puts many phones behind one. */
export const MAX_REQUESTS_PER_MINUTE = 240;
const MAX_BODY_BYTES = 1024;

const PROBLEM_BY_FAILURE: Record<
  RouteFailure,
  { status: number; detail: string }
> = {
  noRoadNearby: {
    status: 422,
    detail: `origin or destination is over ${MAX_SNAP_DISTANCE_METERS} m from a road`,
  },
  tooFar: { status: 422, detail: 'origin and destination are too far apart' },
  noPath: { status: 422, detail: 'no road connects origin and destination' },
  queueFull: { status: 503, detail: 'the route queue is full; retry later' },
  unavailable: { status: 503, detail: 'routing is disabled on this server' },
};

function createRateLimiter(logger: Logger): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: MAX_REQUESTS_PER_MINUTE,
    standardHeaders: true,
    legacyHeaders: false,
    logger,
    // The `ip` check logs the address that it rejects.
    validate: { ip: false },
    handler: (_request, response) => {
      const detail = `the limit is ${MAX_REQUESTS_PER_MINUTE} route requests per minute`;
      sendProblem(response, 429, detail);
    },
  });
}

function createPlanHandler(routePlanner: RoutePlanner): RequestHandler {
  return async (request, response) => {
    const { data, error } = routeRequestSchema.safeParse(request.body);
    if (error) {
      const messages = error.issues.map(
        ({ path, message }) => `${path.join('.') || 'JSON body'}: ${message}`,
      );
      sendProblem(response, 400, messages.join('; '));
      return;
    }

    const result = await routePlanner.planRoute(data);
    if ('failure' in result) {
      const { status, detail } = PROBLEM_BY_FAILURE[result.failure];
      sendProblem(response, status, detail);
      return;
    }
    response.set('Cache-Control', 'no-store').json(result.route);
  };
}

/** The middleware chain of `POST /routes`. */
export function createRoutesHandlers(
  routePlanner: RoutePlanner,
  logger: Logger,
): RequestHandler[] {
  return [
    createRateLimiter(logger),
    express.json({ limit: MAX_BODY_BYTES }),
    createPlanHandler(routePlanner),
  ];
}
