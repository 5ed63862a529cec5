import type { Route, RouteRequest } from '../../schemas/route.js';

export type RouteFailure =
  'noRoadNearby' | 'tooFar' | 'noPath' | 'queueFull' | 'unavailable';

export type RouteResult = { route: Route } | { failure: RouteFailure };

export interface RoutePlanner {
  planRoute(request: RouteRequest): Promise<RouteResult>;
}
