import type { Scheduler } from '../../src/ports/notifications';
import type { Permissions } from '../../src/ports/permissions';
import type { FakePermissions } from '../fakes/fakePermissions';
import type { FakeScheduler } from '../fakes/fakeScheduler';

const BANNER_DURATION_MS = 8000;
const PERMISSION_KEY = 'isNotificationPermissionRequested';

/** Shows an alert as a banner at the top of the page; a click on it is a tap. */
export function createBrowserScheduler(
  scheduler: FakeScheduler,
  permissions: Permissions,
): Scheduler {
  return {
    ...scheduler,
    async showNotification({ title, data }) {
      if (!(await permissions.isGranted('notifications'))) {
        return;
      }
      const banner = document.createElement('button');
      banner.className = 'notification-banner';
      banner.textContent = title;
      banner.addEventListener('click', () => {
        banner.remove();
        scheduler.pressNotification(data);
      });
      document.body.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },
  };
}

/** Like a phone, remembers across reloads that the permission was requested. */
export function createBrowserPermissions(
  permissions: FakePermissions,
): Permissions {
  if (localStorage.getItem(PERMISSION_KEY)) {
    permissions.requested.add('notifications');
  }
  return {
    ...permissions,
    requestPermission(name) {
      if (name === 'notifications') {
        localStorage.setItem(PERMISSION_KEY, 'true');
      }
      return permissions.requestPermission(name);
    },
  };
}
