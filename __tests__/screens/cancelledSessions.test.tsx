import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/calendarDate';
import type { SessionStatus } from '../../src/types/feed';
import { buildSalon, buildSession, NOW } from '../support/factories';
import { buildSavedRecord } from '../support/notifications';
import {
  flushUpdates,
  relaunchApp,
  renderApp,
  waitForRequests,
  type TestPhone,
} from '../support/renderApp';
import { pressButton } from '../support/userActions';

const salon = buildSalon({ notes: 'Bring indoor shoes.' });
const ALERT_TITLE = 'Session cancelled at Salon Donguri';

async function syncSessionStatus(phone: TestPhone, status: SessionStatus) {
  const sessions = [buildSession({ status })];
  phone.feedServer.feed.salons = [{ ...salon, sessions }];
  await relaunchApp(phone);
}

async function cancelSession(
  savedItem = [buildSavedRecord('salons', salon.id)],
) {
  const phone = await renderApp({
    feed: { salons: [salon] },
    records: { savedItem },
  });
  await syncSessionStatus(phone, 'cancelled');
  return phone;
}

test('Home’s alert for a saved salon opens the salon', async () => {
  await cancelSession();
  await pressButton(/^Today · Saved salon/);
  await waitForRequests();
  expect(screen.getByText(salon.notes)).toBeOnTheScreen();
});

test('a salon that is not saved raises no alert', async () => {
  await cancelSession([]);
  expect(screen.queryByText(ALERT_TITLE)).toBeNull();
});

test('a closed alert does not return to Home with a later sync', async () => {
  const phone = await cancelSession();
  await pressButton(`Dismiss ${ALERT_TITLE}`);
  phone.feedServer.feed.salons?.push(buildSalon({ name: 'Salon Kurumi' }));
  await relaunchApp(phone);
  expect(screen.queryByText(ALERT_TITLE)).toBeNull();
});

test('Notifications keeps the alert after Home has closed it', async () => {
  await cancelSession();
  await pressButton(`Dismiss ${ALERT_TITLE}`);
  await pressButton('Notifications');
  expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
});

test('the alert goes when the session is scheduled again', async () => {
  await syncSessionStatus(await cancelSession(), 'scheduled');
  expect(screen.queryByText(ALERT_TITLE)).toBeNull();
});

test('the alert goes once the session’s time has passed', async () => {
  const phone = await cancelSession();
  phone.clock.setNow(NOW + DAY_MS);
  await flushUpdates();
  expect(screen.queryByText(ALERT_TITLE)).toBeNull();
});
