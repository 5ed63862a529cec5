import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import { seedPhone } from '../../dev/sampleContent/families/seedPhone';
import { deleteAllData } from '../../src/services/deleteAllData';
import { startRuntime, type Runtime } from '../../src/store/runtime';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { syncFeed } from '../../src/store/thunks/syncThunks';
import { NOW } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';

const DELAY_MS = 1000;

jest.useFakeTimers();

let phone: FakeDependencies;
let runtime: Runtime;

beforeEach(async () => {
  phone = createFakeDependencies({ serverUrl: '', now: NOW });
  phone.networkMonitor.setOnline(false);
  await seedPhone(phone, { records: FULL_FAMILY, settings: { ward: 'kita' } });
  runtime = startRuntime(phone);
  await jest.runAllTimersAsync();
});

function waitForDelay() {
  return new Promise(resolve => setTimeout(resolve, DELAY_MS));
}

/** Does what `restartApp` does, then lets everything in flight finish. */
async function stopAndDeleteAll() {
  const deletion = runtime.stopRuntime().then(() => deleteAllData(phone));
  await jest.runAllTimersAsync();
  await deletion;
}

function getStoredKeys() {
  return Object.values(phone.databases).flatMap(({ values }) => [
    ...values.keys(),
  ]);
}

test('every database is emptied', async () => {
  await phone.databases.cache.setItem('salons', '1');
  await stopAndDeleteAll();
  expect(getStoredKeys()).toEqual([]);
});

test('photos, exports and temporary files are removed', async () => {
  await phone.fileSystem.writeText('/temporary/export/backup.zip', 'zip');
  await phone.fileSystem.writeText('/temporary/picked.jpg', 'photo');
  await stopAndDeleteAll();
  expect([...phone.fileSystem.files.keys()]).toEqual([]);
});

test('scheduled and shown notifications are removed', async () => {
  const { scheduler } = phone;
  const notification = {
    id: 'dose',
    title: 'Hana',
    body: 'BCG',
    channel: { id: 'reminders', name: 'Reminders' },
    data: {},
  };
  await scheduler.showNotification(notification);
  await scheduler.scheduleNotification({ ...notification, fireAt: NOW + 1 });
  await stopAndDeleteAll();
  expect([...scheduler.pending.values(), ...scheduler.shown]).toEqual([]);
});

test('every subscription ends', async () => {
  expect(phone.pushTopics.topics).toContain('kita');
  await stopAndDeleteAll();
  expect([...phone.pushTopics.topics]).toEqual([]);
});

test('a sync in flight writes nothing back', async () => {
  const response = {
    status: 200,
    headers: { etag: '"1"' },
    data: { items: [] },
  };
  phone.apiClient.sendRequest = jest
    .fn()
    .mockReturnValue(waitForDelay().then(() => response));
  runtime.store.dispatch(syncFeed(['salons']));
  await stopAndDeleteAll();
  expect(runtime.store.getState().feed.salons.version).not.toBeNull();
  expect(getStoredKeys()).toEqual([]);
});

test('a slow write of settings cannot land afterwards', async () => {
  const { preferences } = phone.databases;
  const { setItem } = preferences;
  jest
    .spyOn(preferences, 'setItem')
    .mockImplementation((key, text) =>
      text.includes('teine')
        ? waitForDelay().then(() => setItem(key, text))
        : setItem(key, text),
    );
  runtime.store.dispatch(settingsChanged({ ward: 'teine' }));
  await jest.advanceTimersByTimeAsync(DELAY_MS / 2);
  runtime.store.dispatch(settingsChanged({ ward: 'chuo' }));
  await stopAndDeleteAll();
  expect(getStoredKeys()).toEqual([]);
});
