import { screen } from '@testing-library/react-native';

import { buildChild } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';
import { renderApp } from '../support/renderApp';
import { buildBackupBytes } from '../support/thunkPhone';
import { enterText, pressButton, pressTab } from '../support/userActions';

const NOTE_TITLE = 'Your diary is only on this phone';

async function addEntry(text: string) {
  await pressButton('Add entry');
  await enterText('What happened?', text);
  await pressButton('Save');
}

async function addFirstEntry() {
  await renderApp({ records: { profile: [buildChild()] } });
  await pressTab('Diary');
  await addEntry('First smile');
}

test('the backup note follows the first diary entry', async () => {
  await addFirstEntry();
  expect(await screen.findByText(NOTE_TITLE)).toBeOnTheScreen();
});

test('the backup note does not follow the second entry', async () => {
  await addFirstEntry();
  await pressButton('Later');
  await addEntry('First laugh');
  await screen.findByText('First laugh');
  expect(screen.queryByText(NOTE_TITLE)).toBeNull();
});

test('the backup note does not follow a restored entry', async () => {
  const phone = await renderApp();
  phone.documentPicker.pickedBytes = await buildBackupBytes(FULL_FAMILY);
  await pressButton('Settings');
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  expect(screen.queryByText(NOTE_TITLE)).toBeNull();
});
