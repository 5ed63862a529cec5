import { useEffect, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { RouteResult } from '../../ports/location';
import { useAppSelector } from '../../store/hooks';
import { selectRouteRequest } from '../../store/selectors/placeSelectors';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import type { RouteRequest } from '../../types/feed';

export interface RouteQuery {
  /** Undefined until the server has answered the current request. */
  result: RouteResult | undefined;
  retryRequest: () => void;
}

/** Requests the route to the selected place once its origin is known and the phone is online. */
export function useRouteQuery(): RouteQuery {
  const { router } = useDependencies();
  const request = useAppSelector(selectRouteRequest);
  const isOnline = useAppSelector(selectIsOnline);
  const [response, setResponse] = useState<{
    request: RouteRequest;
    result: RouteResult;
  }>();
  const result = response?.request === request ? response.result : undefined;

  useEffect(() => {
    if (!request || !isOnline || result) {
      return undefined;
    }
    let isCurrent = true;
    router.getRoute(request).then(newResult => {
      if (isCurrent) {
        setResponse({ request, result: newResult });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [isOnline, request, result, router]);

  return { result, retryRequest: () => setResponse(undefined) };
}
