import { screen } from '@testing-library/react-native';

import { FULL_FAMILY } from '../support/fullFamily';
import { closeApp, mountApp, renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import { pressButton } from '../support/userActions';

async function openConfirmation() {
  const phone = await renderApp({
    records: FULL_FAMILY,
    settings: { ward: 'kita' },
  });
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete all data');
  return phone;
}

test('deleting all data leads to First launch', async () => {
  await openConfirmation();
  await pressButton('Delete everything');
  expect(
    await screen.findByText('Raise your child with the whole city'),
  ).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the records', async () => {
  const phone = await openConfirmation();
  await pressButton('Cancel');
  expect(await readStoredRecords(phone)).toEqual(FULL_FAMILY);
});

test('a failure is shown', async () => {
  const phone = await openConfirmation();
  jest
    .spyOn(phone.databases.records, 'clear')
    .mockRejectedValue(new Error('database is locked'));
  await pressButton('Delete everything');
  expect(
    await screen.findByText(/^Couldn’t delete everything/),
  ).toBeOnTheScreen();
});

test('screens that Android recreates during the deletion write nothing back', async () => {
  const phone = await openConfirmation();
  const { cache, preferences } = phone.databases;
  const { clear } = cache;
  let resumeDeletion = () => {};
  jest.spyOn(cache, 'clear').mockImplementation(() =>
    new Promise<void>(resolve => {
      resumeDeletion = resolve;
    }).then(clear),
  );
  await pressButton('Delete everything');

  screen.unmount();
  await mountApp(phone);
  resumeDeletion();

  await screen.findByText('Raise your child with the whole city');
  await closeApp();
  expect([...preferences.values.values()].join()).not.toContain('kita');
});
