import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/calendarDate';
import { buildPregnancy, NOW } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';
import { relaunchApp, renderApp } from '../support/renderApp';
import { readRecordsWithPhotos } from '../support/storedData';
import { buildBackupBytes } from '../support/thunkPhone';
import { pressButton } from '../support/userActions';

const [hana] = FULL_FAMILY.profile;

async function exportFromHome() {
  await pressButton('Settings');
  await pressButton('Export a backup');
  await pressButton('Export');
}

async function chooseBackupFile() {
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
}

async function previewBackupOnFirstLaunch() {
  const phone = await renderApp({ isFirstLaunch: true });
  phone.documentPicker.pickedBytes = await buildBackupBytes(FULL_FAMILY);
  await chooseBackupFile();
  return phone;
}

test('export, delete all and restore give identical records and photo bytes', async () => {
  const phone = await renderApp({ records: FULL_FAMILY });
  const expectedData = await readRecordsWithPhotos(phone);

  await exportFromHome();
  await pressButton('Done');
  await pressButton('Delete all data');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('All data has been deleted.');
  phone.documentPicker.pickedBytes = phone.shareSheet.sharedFiles[0].bytes;
  await chooseBackupFile();
  await pressButton('Restore');
  await screen.findByText('Backup restored');

  expect(await readRecordsWithPhotos(phone)).toEqual(expectedData);
});

describe('export', () => {
  test('sets the date in Settings', async () => {
    const phone = await renderApp({ records: FULL_FAMILY });
    await exportFromHome();
    await relaunchApp(phone);
    await pressButton('Settings');
    expect(
      screen.getByText(/^Last exported 1[12] January 2027/),
    ).toBeOnTheScreen();
  });

  test('does not count when the share sheet is cancelled', async () => {
    const phone = await renderApp({ records: FULL_FAMILY });
    jest.spyOn(phone.shareSheet, 'shareFile').mockResolvedValue('cancelled');
    await exportFromHome();
    await screen.findByText(/^No backup was saved/);
    await pressButton('Back');
    expect(await screen.findByText('Not exported yet')).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    const phone = await renderApp({ records: FULL_FAMILY });
    jest
      .spyOn(phone.archiver, 'createArchive')
      .mockRejectedValue(new Error('disk full'));
    await exportFromHome();
    expect(await screen.findByText(/^Couldn’t export/)).toBeOnTheScreen();
  });

  test('ends Home’s suggestion', async () => {
    await renderApp({ records: FULL_FAMILY, now: NOW + 90 * DAY_MS });
    await pressButton('Time for a backup');
    await pressButton('Export');
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Settings' });
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('restore', () => {
  test('shows what it will add before it writes', async () => {
    const phone = await previewBackupOnFirstLaunch();
    expect(await screen.findByText('3 photos')).toBeOnTheScreen();
    expect(phone.databases.records.values.size).toBe(0);
  });

  test('leaves no file when the user goes back', async () => {
    const phone = await previewBackupOnFirstLaunch();
    await pressButton('Back');
    await waitFor(() => expect(phone.fileSystem.files.size).toBe(0));
  });

  test('on First launch shows its outcome, then Home', async () => {
    await previewBackupOnFirstLaunch();
    await pressButton('Restore');
    await screen.findByText('Backup restored');
    await pressButton('Done');
    expect(await screen.findByText('Hello, Hana')).toBeOnTheScreen();
  });

  test('cannot be left while it writes', async () => {
    const phone = await previewBackupOnFirstLaunch();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockReturnValue(new Promise(() => undefined));
    await pressButton('Restore');
    await pressButton('Back');
    expect(
      screen.getByRole('button', { name: 'Restoring…' }),
    ).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const phone = await previewBackupOnFirstLaunch();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Restore');
    await screen.findByText(/^Couldn’t finish/);
    await pressButton('Restore');
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('says that the phone’s version of a record stays', async () => {
    const phone = await renderApp({
      records: { profile: [{ ...hana, name: 'Hanako' }] },
    });
    phone.documentPicker.pickedBytes = await buildBackupBytes(FULL_FAMILY);
    await pressButton('Settings');
    await chooseBackupFile();
    expect(
      await screen.findByText(/The phone’s version stays/),
    ).toBeOnTheScreen();
  });

  test('warns only of the skipped records that the phone does not have', async () => {
    const phone = await renderApp({
      records: { profile: [hana, buildPregnancy()] },
    });
    phone.documentPicker.pickedBytes = await buildBackupBytes(FULL_FAMILY);
    await pressButton('Settings');
    await chooseBackupFile();
    expect(
      await screen.findByText(/^2 records in this backup are left out/),
    ).toBeOnTheScreen();
  });

  test('says why a file is refused', async () => {
    const phone = await renderApp({ isFirstLaunch: true });
    phone.documentPicker.pickedBytes = Uint8Array.of(1, 2, 3);
    await chooseBackupFile();
    expect(
      await screen.findByText('This file can’t be read'),
    ).toBeOnTheScreen();
  });

  test('shows no failure when the picker is cancelled', async () => {
    await renderApp({ isFirstLaunch: true });
    await chooseBackupFile();
    expect(screen.getByText('Bring your records back')).toBeOnTheScreen();
  });
});
