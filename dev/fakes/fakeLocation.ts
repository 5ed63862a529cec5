import { getDistanceMeters } from '../../src/domain/geo';
import type {
  Geolocation,
  PositionResult,
  RouteFailure,
  Router,
} from '../../src/ports/location';
import type { Permissions } from '../../src/ports/permissions';
import type { RouteRequest } from '../../src/types/feed';
import { SAMPLE_USER_LOCATION } from '../sampleContent/city/streetGrid';

const METERS_PER_SECOND = { walking: 1.3, driving: 8 };

export interface FakeGeolocation extends Geolocation {
  /** Returned while the location permission is granted. */
  result: PositionResult;
}

export function createFakeGeolocation(
  permissions: Permissions,
): FakeGeolocation {
  const geolocation: FakeGeolocation = {
    result: { status: 'success', coordinate: SAMPLE_USER_LOCATION },
    getCurrentPosition: async () =>
      (await permissions.isGranted('location'))
        ? geolocation.result
        : { status: 'denied' },
  };
  return geolocation;
}

export interface FakeRouter extends Router {
  requests: RouteRequest[];
  /** When set, every request is refused with it. */
  failure: RouteFailure | null;
}

/** Answers with a straight line. */
export function createFakeRouter(): FakeRouter {
  const router: FakeRouter = {
    requests: [],
    failure: null,
    async getRoute(request) {
      router.requests.push(request);
      if (router.failure) {
        return { status: router.failure };
      }
      const { origin, destination, mode } = request;
      const distanceMeters = getDistanceMeters(origin, destination);
      const durationSeconds = distanceMeters / METERS_PER_SECOND[mode];
      return {
        status: 'success',
        route: {
          distanceMeters,
          durationSeconds,
          polyline: [origin, destination],
        },
      };
    },
  };
  return router;
}
