import { nanoid } from '@reduxjs/toolkit';

import { toPlaceReference } from '../../domain/places';
import { selectSelectedPlace } from '../selectors/placeSelectors';
import {
  nursingRoomRequested,
  originReceived,
  originRequested,
  routeClosed,
  selectionCleared,
  selectRouteOrigin,
} from '../slices/mapSlice';
import type { AppThunk } from '../types';
import { requestLocation } from './locationThunks';

export function startRoute(): AppThunk {
  return async dispatch => {
    const requestId = nanoid();
    dispatch(originRequested({ requestId }));
    const result = await dispatch(requestLocation());
    dispatch(originReceived({ requestId, result }));
  };
}

export function startNursingRoomRoute(): AppThunk {
  return dispatch => {
    dispatch(nursingRoomRequested());
    return dispatch(startRoute());
  };
}

/** Steps back from a route to its destination, or from a place to the bare map. */
export function closeMapCard(): AppThunk<void> {
  return (dispatch, getState) => {
    const place = selectSelectedPlace(getState());
    dispatch(
      place && selectRouteOrigin(getState())
        ? routeClosed(toPlaceReference(place))
        : selectionCleared(),
    );
  };
}
