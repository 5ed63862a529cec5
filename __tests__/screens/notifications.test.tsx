import { fireEvent, screen } from '@testing-library/react-native';

import { addMonths } from '../../src/domain/calendarDate';
import {
  buildChild,
  buildNotice,
  buildPregnancy,
  TODAY,
} from '../support/factories';
import { findPendingNotification } from '../support/notifications';
import {
  createPhone,
  flushUpdates,
  launchApp,
  mountApp,
  relaunchApp,
  renderApp,
  type TestPhone,
} from '../support/renderApp';
import {
  enterText,
  pickDate,
  pressButton,
  pressRadio,
  pressTab,
} from '../support/userActions';

const notice = buildNotice({ url: 'https://city.example/nurseries' });
const NOTICE_ROW = /^Nursery applications are open/;
const FAMILY = {
  records: { profile: [buildChild({ birthDate: '2027-01-01' })] },
  feed: { notices: [notice] },
};
const REMINDER_TITLE = 'Hana: vaccination in a week';

function openNotifications() {
  return pressButton(/^Notifications/);
}

function getBell(name: string) {
  return screen.getByRole('button', { name });
}

async function deliverFirstReminder(phone: TestPhone) {
  phone.clock.setNow(findPendingNotification(phone).fireAt);
  await flushUpdates();
}

describe('Home', () => {
  test('a pregnancy gets the notices for its stage', async () => {
    const notices = [
      buildNotice({ title: 'Birth class', targetAgeBands: ['pregnancy'] }),
      buildNotice({ title: 'School visits', targetAgeBands: ['3-5'] }),
    ];
    await renderApp({
      records: { profile: [buildPregnancy()] },
      feed: { notices },
    });
    expect(screen.getByText('Birth class')).toBeOnTheScreen();
    expect(screen.queryByText('School visits')).toBeNull();
  });

  test('a notice opens its detail, which links to the city’s page', async () => {
    const phone = await renderApp(FAMILY);
    await pressButton(NOTICE_ROW);
    expect(screen.getByText(notice.body)).toBeOnTheScreen();
    await pressButton('Open official page');
    expect(phone.linkOpener.openedUrls).toEqual([notice.url]);
  });

  test('a notice stays read after a relaunch', async () => {
    const phone = await renderApp(FAMILY);
    expect(getBell('Notifications, 1 unread')).toBeOnTheScreen();
    await pressButton(NOTICE_ROW);
    await relaunchApp(phone);
    expect(getBell('Notifications')).toBeOnTheScreen();
  });
});

describe('inbox', () => {
  test('notices and delivered reminders are one feed, newest first', async () => {
    await deliverFirstReminder(await renderApp(FAMILY));
    await openNotifications();
    const titles = screen.getAllByText(/^(Hana:|Nursery)/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      REMINDER_TITLE,
      notice.title,
    ]);
  });

  test('"Mark all as read" clears every unread mark', async () => {
    await deliverFirstReminder(await renderApp(FAMILY));
    await openNotifications();
    expect(screen.getAllByText('New')).toHaveLength(2);
    await pressButton('Mark all as read');
    expect(screen.queryByText('New')).toBeNull();
  });

  test.each([notice.title, REMINDER_TITLE])(
    '"%s" stays dismissed after a relaunch',
    async title => {
      const phone = await renderApp(FAMILY);
      await deliverFirstReminder(phone);
      await openNotifications();
      await pressButton(`Dismiss ${title}`);
      await relaunchApp(phone);
      await openNotifications();
      expect(screen.getByText('1 unread')).toBeOnTheScreen();
      expect(screen.queryByText(title)).toBeNull();
    },
  );

  test.each([notice.title, REMINDER_TITLE])(
    'Undo restores "%s"',
    async title => {
      await deliverFirstReminder(await renderApp(FAMILY));
      await openNotifications();
      await pressButton(`Dismiss ${title}`);
      await pressButton('Undo');
      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  test('a placeholder shows until the first notices arrive', async () => {
    const phone = await createPhone(FAMILY);
    jest
      .spyOn(phone.apiClient, 'sendRequest')
      .mockReturnValue(new Promise(() => undefined));
    await mountApp(phone);
    await openNotifications();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('Retry loads the notices after a server error', async () => {
    const phone = await createPhone(FAMILY);
    phone.feedServer.faults.notices = 'serverError';
    await launchApp(phone);
    await openNotifications();
    phone.feedServer.faults = {};
    await pressButton('Retry');
    expect(await screen.findByText(notice.title)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the reminder time moves the pending notifications', async () => {
    const phone = await renderApp(FAMILY);
    await openNotifications();
    await pressTab('Settings');
    await pressButton(/^Time of day/);
    await pressRadio('20:00');
    const hours = [...phone.scheduler.pending.values()].map(({ fireAt }) =>
      new Date(fireAt).getHours(),
    );
    expect(new Set(hours)).toEqual(new Set([20]));
  });

  test('switching reminders off cancels the pending notifications', async () => {
    const phone = await renderApp(FAMILY);
    await openNotifications();
    await pressTab('Settings');
    fireEvent.press(screen.getByText('Reminders'));
    await flushUpdates();
    expect(phone.scheduler.pending.size).toBe(0);
  });

  test('Upcoming offers to switch reminders back on', async () => {
    await renderApp({ ...FAMILY, settings: { remindersOn: false } });
    await openNotifications();
    await pressTab('Upcoming');
    await pressButton('Turn on reminders');
    expect(screen.getByText('Thursday, 25 February')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  const OFF_MESSAGE = 'Notifications are off for Enaga on this phone.';

  async function launchWithoutPermission() {
    const phone = await createPhone(FAMILY);
    phone.permissions.requested.clear();
    await launchApp(phone);
    return phone;
  }

  async function denyPermission() {
    const phone = await launchWithoutPermission();
    phone.permissions.denied.add('notifications');
    await pressButton('Allow notifications');
    await openNotifications();
    return phone;
  }

  test('it is not asked for without a profile', async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton('Skip');
    expect(screen.queryByText('Allow notifications')).toBeNull();
  });

  test('after the first profile, the reason precedes the system prompt', async () => {
    const phone = await renderApp({ isFirstLaunch: true });
    await pressButton('Add child');
    await enterText('Name or nickname', 'Hana');
    await pickDate(/^Birth date/, addMonths(TODAY, -1));
    await pressButton('Save');
    expect(
      await screen.findByText(/to hear when a vaccination/),
    ).toBeOnTheScreen();
    expect(phone.permissions.requested).not.toContain('notifications');

    await pressButton('Allow notifications');
    expect(phone.permissions.requested).toContain('notifications');
  });

  test('after "Not now", Notifications can still request it', async () => {
    await launchWithoutPermission();
    await pressButton('Not now');
    await openNotifications();
    await pressButton('Turn on');
    expect(screen.queryByText(OFF_MESSAGE)).toBeNull();
  });

  test('when denied, the banner links to the system settings', async () => {
    const phone = await denyPermission();
    await pressButton('Open settings');
    expect(phone.permissions.openSettingsCount).toBe(1);
  });

  test('the banner goes once it is granted in the system settings', async () => {
    const phone = await denyPermission();
    expect(screen.getByText(OFF_MESSAGE)).toBeOnTheScreen();
    phone.permissions.denied.clear();
    phone.appLifecycle.enterForeground();
    await flushUpdates();
    expect(screen.queryByText(OFF_MESSAGE)).toBeNull();
  });
});
