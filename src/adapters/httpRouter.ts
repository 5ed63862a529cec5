import type { ApiClient } from '../api/apiClient';
import { zPostRoutesResponse } from '../api/generated/zod.gen';
import type { RouteFailure, Router, RouteResult } from '../ports/location';

const FAILURE_BY_STATUS: Record<number, RouteFailure> = {
  422: 'noRoute',
  429: 'rateLimited',
};

function toRouteResult(httpStatus: number, body: unknown): RouteResult {
  if (httpStatus !== 200) {
    return { status: FAILURE_BY_STATUS[httpStatus] ?? 'unavailable' };
  }
  const { data: route } = zPostRoutesResponse.safeParse(body);
  return route ? { status: 'success', route } : { status: 'unavailable' };
}

export function createHttpRouter(apiClient: ApiClient): Router {
  return {
    async getRoute(request) {
      try {
        const response = await apiClient.sendRequest({
          method: 'POST',
          url: '/routes',
          data: request,
        });
        return toRouteResult(response.status, response.data);
      } catch {
        return { status: 'unreachable' };
      }
    },
  };
}
