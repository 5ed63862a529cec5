import type { PositionResult } from '../../ports/location';
import { locationChanged } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

/** Stores the phone's position, or forgets it when location is off. Never rejects. */
function updateLocation(canPrompt: boolean): AppThunk<Promise<PositionResult>> {
  return async (dispatch, _getState, { geolocation, logger, permissions }) => {
    let result: PositionResult;
    try {
      const isGranted = canPrompt
        ? await permissions.requestPermission('location')
        : await permissions.isGranted('location');
      result = isGranted
        ? await geolocation.getCurrentPosition({ canPrompt })
        : { status: 'denied' };
    } catch (error) {
      logger.logError('failed to read the location', error);
      result = { status: 'disabled' };
    }

    if (result.status === 'success') {
      dispatch(locationChanged(result.coordinate));
    } else if (result.status !== 'timeout') {
      dispatch(locationChanged(null));
    }
    return result;
  };
}

/** Shows no system prompt, so it can run at launch and on foreground. */
export function refreshLocation(): AppThunk<Promise<PositionResult>> {
  return updateLocation(false);
}

/** May ask for the permission, so it must follow a user action. */
export function requestLocation(): AppThunk<Promise<PositionResult>> {
  return updateLocation(true);
}
