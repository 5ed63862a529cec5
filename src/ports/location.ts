import type { Coordinate, Route, RouteRequest } from '../types/feed';

export type PositionFailure = 'denied' | 'disabled' | 'timeout';

export type PositionResult =
  { status: 'success'; coordinate: Coordinate } | { status: PositionFailure };

interface PositionOptions {
  /** Whether Android may ask the user to switch location on. */
  canPrompt: boolean;
}

export interface Geolocation {
  /** Does not request the location permission. */
  getCurrentPosition(options: PositionOptions): Promise<PositionResult>;
}

export type RouteFailure =
  'noRoute' | 'rateLimited' | 'unavailable' | 'unreachable';

export type RouteResult =
  { status: 'success'; route: Route } | { status: RouteFailure };

export interface Router {
  getRoute(request: RouteRequest): Promise<RouteResult>;
}
