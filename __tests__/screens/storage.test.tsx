import { screen } from '@testing-library/react-native';

import { createChunkedStorage } from '../../src/services/chunkedStorage';
import { serializeState } from '../../src/store/persistence';
import { buildChild, buildDiaryEntry } from '../support/factories';
import {
  closeApp,
  createPhone,
  launchApp,
  renderApp,
} from '../support/renderApp';
import { pressButton, pressRadio } from '../support/userActions';

const child = buildChild();
const entry = buildDiaryEntry(child.id, { photoUris: ['referenced.jpg'] });
const contents = {
  records: { profile: [child], diaryEntry: [entry] },
  settings: { ward: 'kita' },
};
const ENTRY_KEY = `diaryEntry:${entry.id}`;
const TRUNCATED_JSON = '{"schemaVersion":1,"sta';

function copyStoredData({ databases, fileSystem }) {
  return [
    databases.records.values,
    databases.preferences.values,
    fileSystem.files,
  ].map(values => new Map(values));
}

describe.each([
  ['records', 'getMany', 'Couldn’t open your records'],
  ['preferences', 'getItem', 'Couldn’t open your settings'],
])('when reading %s rejects', (database, method, expectedTitle) => {
  test('a retry screen shows and nothing is written', async () => {
    const phone = await createPhone(contents);
    const expectedData = copyStoredData(phone);
    jest
      .spyOn(phone.databases[database], method)
      .mockRejectedValue(new Error('database is locked'));
    await launchApp(phone);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await closeApp();
    expect(copyStoredData(phone)).toEqual(expectedData);
  });

  test('Retry opens the app once the read succeeds', async () => {
    const phone = await createPhone(contents);
    jest
      .spyOn(phone.databases[database], method)
      .mockRejectedValueOnce(new Error('database is locked'));
    await launchApp(phone);
    await pressButton('Retry');
    expect(await screen.findByText('Hello, Hana')).toBeOnTheScreen();
  });
});

describe.each([
  ['truncated', 'settings', TRUNCATED_JSON],
  ['out of range', 'settings', serializeState({ reminderHour: 99 })],
  ['of a wrong shape', 'filters', serializeState({ events: { types: null } })],
])('preferences that are %s', (_description, key, storedText) => {
  test('are not overwritten', async () => {
    const phone = await createPhone(contents);
    phone.databases.preferences.values.set(key, storedText);
    await launchApp(phone);
    await closeApp();
    expect(phone.databases.preferences.values.get(key)).toBe(storedText);
  });

  test('can be reset without losing records', async () => {
    const phone = await createPhone(contents);
    phone.databases.preferences.values.set(key, storedText);
    await launchApp(phone);
    await pressButton('Reset settings');
    await pressButton('Reset');
    expect(await screen.findByText('Hello, Hana')).toBeOnTheScreen();
  });
});

test('a cache that crashes a screen can be downloaded again', async () => {
  // React reports each error that a boundary catches.
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  const phone = await createPhone(contents);
  await createChunkedStorage(phone.databases.cache).setItem(
    'notices',
    serializeState({ version: { items: [{}], etag: null } }),
  );
  phone.networkMonitor.setOnline(false);
  await launchApp(phone);
  await pressButton('Download again');
  expect(await screen.findByText('Hello, Hana')).toBeOnTheScreen();
  errorSpy.mockRestore();
});

describe.each([
  ['truncated', TRUNCATED_JSON],
  [
    'of a newer version',
    JSON.stringify({ schemaVersion: 2, kind: 'diaryEntry', record: entry }),
  ],
])('a record that is %s', (_description, storedText) => {
  test('is reported on Home', async () => {
    const phone = await createPhone(contents);
    phone.databases.records.values.set(ENTRY_KEY, storedText);
    await launchApp(phone);
    expect(screen.getByText(/^1 record couldn’t be read/)).toBeOnTheScreen();
  });

  test('stays in storage with its photo', async () => {
    const phone = await createPhone(contents);
    phone.databases.records.values.set(ENTRY_KEY, storedText);
    await launchApp(phone);
    expect(phone.databases.records.values.get(ENTRY_KEY)).toBe(storedText);
    expect([...phone.fileSystem.files.keys()]).toEqual([
      '/documents/photos/referenced.jpg',
    ]);
  });
});

test('a photo that no record refers to is removed at launch', async () => {
  const phone = await createPhone(contents);
  await phone.fileSystem.writeText('/documents/photos/orphan.jpg', 'orphan');
  await launchApp(phone);
  expect([...phone.fileSystem.files.keys()]).toEqual([
    '/documents/photos/referenced.jpg',
  ]);
});

test('a failed write of settings is shown', async () => {
  const phone = await renderApp({ isFirstLaunch: true });
  jest
    .spyOn(phone.databases.preferences, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await pressButton('Your ward');
  await pressRadio('Kita');
  expect(
    await screen.findByText(/^Couldn’t save your settings/),
  ).toBeOnTheScreen();
});
