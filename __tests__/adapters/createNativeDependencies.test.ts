import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Config from 'react-native-config';

import { createNativeDependencies } from '../../src/adapters/createNativeDependencies';
import { setPlatform } from './setPlatform';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-calendar-events', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-fs', () =>
  jest.requireActual('./createFsMock').createFsMock(),
);
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'http://10.0.2.2:3000'],
  ['ios', 'http://localhost:3000'],
] as const)('a debug build on %s defaults to %s', (platform, expectedUrl) => {
  setPlatform(platform);
  const createClient = jest.spyOn(axios, 'create');

  createNativeDependencies();

  expect(createClient).toHaveBeenLastCalledWith(
    expect.objectContaining({ baseURL: expectedUrl }),
  );
});

test.each([
  ['android', '', false],
  ['android', 'maps-key', true],
  ['ios', '', true],
] as const)(
  '%s with the Maps key "%s" has a map: %s',
  (platform, mapsKey, expectedHasMap) => {
    setPlatform(platform);
    Config.GOOGLE_MAPS_API_KEY = mapsKey;

    expect(createNativeDependencies().MapView !== null).toBe(expectedHasMap);
  },
);

test('the database names match those of installed apps', () => {
  createNativeDependencies();

  expect(jest.mocked(createAsyncStorage).mock.calls).toEqual([
    ['records'],
    ['preferences'],
    ['cache'],
  ]);
});
