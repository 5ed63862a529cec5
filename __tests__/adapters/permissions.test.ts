import {
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import { permissions } from '../../src/adapters/permissions';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const { ANDROID, IOS } = PERMISSIONS;

function grantOnly(grantedPermission: Permission): void {
  jest.mocked(requestMultiple).mockImplementationOnce(async requested => {
    const entries = requested.map(permission => [
      permission,
      permission === grantedPermission ? 'granted' : 'denied',
    ]);
    return Object.fromEntries(entries) as Record<Permission, PermissionStatus>;
  });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'photos'],
  ['android', 'camera'],
  ['ios', 'photos'],
] as const)('%s grants %s without a prompt', async (platform, name) => {
  setPlatform(platform);

  expect(await permissions.requestPermission(name)).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  [
    'android',
    'location',
    [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
  ],
  ['android', 'calendar', [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR]],
  ['ios', 'location', [IOS.LOCATION_WHEN_IN_USE]],
  ['ios', 'calendar', [IOS.CALENDARS]],
  ['ios', 'camera', [IOS.CAMERA]],
] as const)(
  '%s requests %s as %j',
  async (platform, name, expectedPermissions) => {
    setPlatform(platform);

    await permissions.requestPermission(name);

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  },
);

test('approximate location counts as granted', async () => {
  setPlatform('android');
  grantOnly(ANDROID.ACCESS_COARSE_LOCATION);

  expect(await permissions.requestPermission('location')).toBe(true);
});

test('read-only calendar access counts as denied', async () => {
  setPlatform('android');
  grantOnly(ANDROID.READ_CALENDAR);

  expect(await permissions.requestPermission('calendar')).toBe(false);
});

test('notifications are requested with alert and sound', async () => {
  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test('blocked notifications are not granted', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await permissions.isGranted('notifications')).toBe(false);
});

test('isGranted shows no prompt', async () => {
  await permissions.isGranted('location');

  expect(requestMultiple).not.toHaveBeenCalled();
});
