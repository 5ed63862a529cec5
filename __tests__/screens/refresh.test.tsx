import { screen } from '@testing-library/react-native';

import { createPhone, launchApp, waitForRequests } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const FAILURE_MESSAGE = /^Couldn’t update/;

async function launchWithFailedSync() {
  const phone = await createPhone();
  phone.feedServer.faults.events = 'refuse';
  await launchApp(phone);
  return phone;
}

test('Retry shows its progress', async () => {
  const phone = await launchWithFailedSync();
  phone.feedServer.delay = new Promise(() => undefined);
  await pressButton('Retry');
  expect(screen.getByText('Updating…')).toBeOnTheScreen();
});

test('a Retry that fails is reported', async () => {
  await launchWithFailedSync();
  await pressButton('Retry');
  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a Retry that succeeds reports no failure', async () => {
  const phone = await launchWithFailedSync();
  phone.feedServer.faults = {};
  await pressButton('Retry');
  await waitForRequests();
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});
