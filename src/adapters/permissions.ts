import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from '../ports/permissions';

interface PermissionGroup {
  required: Permission[];
  /** Requested in the same prompt; a refusal does not count as a denial. */
  optional?: Permission[];
}

type GroupName = Exclude<PermissionName, 'notifications'>;

const { ANDROID, IOS } = PERMISSIONS;

// The system photo pickers and Android's camera app need no permission.
const ANDROID_GROUPS: Record<GroupName, PermissionGroup> = {
  calendar: { required: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR] },
  camera: { required: [] },
  location: {
    required: [ANDROID.ACCESS_COARSE_LOCATION],
    optional: [ANDROID.ACCESS_FINE_LOCATION],
  },
  photos: { required: [] },
};

const IOS_GROUPS: Record<GroupName, PermissionGroup> = {
  // react-native-calendar-events refuses to save with write-only access.
  calendar: { required: [IOS.CALENDARS] },
  camera: { required: [IOS.CAMERA] },
  location: { required: [IOS.LOCATION_WHEN_IN_USE] },
  photos: { required: [] },
};

function getGroup(name: GroupName): PermissionGroup {
  return Platform.OS === 'android' ? ANDROID_GROUPS[name] : IOS_GROUPS[name];
}

function areAllGranted(
  required: Permission[],
  statuses: Record<Permission, PermissionStatus>,
): boolean {
  return required.every(permission => statuses[permission] === 'granted');
}

export const permissions: Permissions = {
  async isGranted(name) {
    if (name === 'notifications') {
      const { status } = await checkNotifications();
      return status === 'granted';
    }
    const { required } = getGroup(name);
    return areAllGranted(required, await checkMultiple(required));
  },

  async requestPermission(name) {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return status === 'granted';
    }
    const { required, optional = [] } = getGroup(name);
    if (required.length === 0) {
      return true;
    }
    const statuses = await requestMultiple([...required, ...optional]);
    return areAllGranted(required, statuses);
  },

  openSettings: () => openSettings('application'),
};
