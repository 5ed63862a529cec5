import { screen } from '@testing-library/react-native';

import type { NotificationData } from '../../src/ports/notifications';
import { buildChild, buildEvent } from '../support/factories';
import {
  buildSavedRecord,
  enablePolling,
  findPendingNotification,
  publishNotice,
} from '../support/notifications';
import {
  closeApp,
  createPhone,
  flushUpdates,
  launchApp,
  relaunchApp,
  renderApp,
  type TestPhone,
} from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

/** Sota is selected at launch, because he was added first. */
const SIBLINGS = {
  records: {
    profile: [
      buildChild({ name: 'Sota', birthDate: '2023-01-01' }),
      buildChild({
        name: 'Hana',
        birthDate: '2027-01-01',
        createdAt: '2027-01-05T00:00:00.000Z',
      }),
    ],
  },
};

async function pressNotification(phone: TestPhone, data: NotificationData) {
  phone.scheduler.pressNotification(data);
  await flushUpdates();
}

function getSelectedTab(name: string | RegExp) {
  return screen.getByRole('tab', { name, selected: true });
}

test('a reminder for several doses opens that child’s vaccines', async () => {
  const phone = await renderApp(SIBLINGS);
  const { data } = findPendingNotification(
    phone,
    'Hana',
    '5-in-1, dose\u00a01',
  );
  await pressNotification(phone, data);
  expect(getSelectedTab('Vaccines')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Hana/ })).toBeChecked();
});

test('a checkup reminder opens that child’s checkups from a cold start', async () => {
  const phone = await renderApp(SIBLINGS);
  const { data } = findPendingNotification(phone, 'Hana', '4-month checkup');
  await closeApp();
  await pressNotification(phone, data);
  await launchApp(phone);
  expect(getSelectedTab('Checkups')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Hana/ })).toBeChecked();
});

test('a reminder for one dose opens the vaccine for that child from a cold start', async () => {
  const phone = await renderApp(SIBLINGS);
  const { data } = findPendingNotification(phone, 'Hana', 'BCG');
  await closeApp();
  await pressNotification(phone, data);
  await launchApp(phone);
  expect(screen.getByRole('heading', { name: 'BCG' })).toBeOnTheScreen();
  await pressButton('Back');
  await pressTab('Vaccines');
  expect(screen.getByRole('radio', { name: /^Hana/ })).toBeChecked();
});

test('a tapped reminder is read', async () => {
  const phone = await renderApp(SIBLINGS);
  const { data, fireAt } = findPendingNotification(phone);
  phone.clock.setNow(fireAt);
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await pressNotification(phone, data);
  await pressTab('Home');
  expect(
    screen.getByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('a saved event’s reminder opens the event', async () => {
  const event = buildEvent();
  const phone = await renderApp({
    feed: { events: [event] },
    records: { savedItem: [buildSavedRecord('events', event.id)] },
  });
  const { data } = findPendingNotification(phone, event.title, 'Thu 14 Jan');
  await pressNotification(phone, data);
  expect(screen.getByText(event.description)).toBeOnTheScreen();
});

test('a notice’s alert opens the notice', async () => {
  const phone = await createPhone();
  enablePolling(phone);
  await launchApp(phone);
  publishNotice(phone, { body: 'The pool opens on Monday.' });
  await relaunchApp(phone);
  await pressNotification(phone, phone.scheduler.shown[0]?.data ?? {});
  expect(screen.getByText('The pool opens on Monday.')).toBeOnTheScreen();
});

test.each<[string, NotificationData]>([
  ['a deleted child', { kind: 'vaccines', childId: 'deleted' }],
  ['an unknown kind', { kind: 'survey' }],
])('a notification for %s stays on Home', async (_name, data) => {
  await pressNotification(await renderApp(SIBLINGS), data);
  expect(getSelectedTab('Home')).toBeOnTheScreen();
});
