import { useEffect } from 'react';

import { useDependencies } from '../ports/dependencies';
import { useAppDispatch } from '../store/hooks';
import { refreshLocation } from '../store/thunks/locationThunks';

/**
 * Reads the location at launch and on foreground, without a prompt. This is not
 * in the runtime, because a background task starts one too.
 */
export function useLocationRefresh(): void {
  const { appLifecycle } = useDependencies();
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(refreshLocation());
    return appLifecycle.onForeground(() => dispatch(refreshLocation()));
  }, [appLifecycle, dispatch]);
}
