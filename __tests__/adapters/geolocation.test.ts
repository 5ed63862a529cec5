import NativeGeolocation, {
  PositionError,
} from 'react-native-geolocation-service';

import { geolocation } from '../../src/adapters/geolocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
    SETTINGS_NOT_SATISFIED: 5,
  },
}));

const getNativePosition = jest.mocked(NativeGeolocation.getCurrentPosition);

test('a position becomes a coordinate', async () => {
  const coords = {
    latitude: 43.06,
    longitude: 141.35,
    accuracy: 5,
    altitude: null,
    heading: null,
    speed: null,
  };
  getNativePosition.mockImplementation(onSuccess =>
    onSuccess({ coords, timestamp: 0 }),
  );

  expect(await geolocation.getCurrentPosition({ canPrompt: true })).toEqual({
    status: 'success',
    coordinate: { lat: 43.06, lon: 141.35 },
  });
});

test.each([
  [PositionError.PERMISSION_DENIED, 'denied'],
  [PositionError.TIMEOUT, 'timeout'],
  [PositionError.POSITION_UNAVAILABLE, 'disabled'],
  [PositionError.SETTINGS_NOT_SATISFIED, 'disabled'],
])('error code %d gives %s', async (code, expectedStatus) => {
  getNativePosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code, message: '' }),
  );

  expect(await geolocation.getCurrentPosition({ canPrompt: true })).toEqual({
    status: expectedStatus,
  });
});

test('without canPrompt, Android shows no dialog to switch location on', () => {
  geolocation.getCurrentPosition({ canPrompt: false });

  expect(getNativePosition.mock.lastCall?.[2]).toMatchObject({
    showLocationDialog: false,
  });
});
