import NativeGeolocation, {
  PositionError,
  type GeoOptions,
} from 'react-native-geolocation-service';

import type { Geolocation, PositionFailure } from '../ports/location';
import { toCoordinate } from './coordinates';

const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  timeout: 10_000,
  maximumAge: 30_000,
};

function toPositionFailure(code: PositionError): PositionFailure {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.TIMEOUT:
      return 'timeout';
    default:
      return 'disabled';
  }
}

export const geolocation: Geolocation = {
  getCurrentPosition({ canPrompt }) {
    return new Promise(resolve => {
      NativeGeolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'success', coordinate: toCoordinate(coords) }),
        ({ code }) => resolve({ status: toPositionFailure(code) }),
        { ...POSITION_OPTIONS, showLocationDialog: canPrompt },
      );
    });
  },
};
