import { screen } from '@testing-library/react-native';

import { FULL_FAMILY } from '../support/fullFamily';
import { renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import { pressButton } from '../support/userActions';

async function openConfirmation() {
  const phone = await renderApp({ records: FULL_FAMILY });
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
