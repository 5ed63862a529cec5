import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';

import { unsubscribeAllTopics } from '../../src/services/topicSubscriptions';
import { createAppStore } from '../../src/store/createAppStore';
import snapshot from '../fixtures/v1/storage.json';
import { NOW } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';
import { createPhone, launchApp } from '../support/renderApp';
import { readRecordsWithPhotos } from '../support/storedData';
import { createThunkPhone, restoreBytes } from '../support/thunkPhone';

// The fixtures are what version 1 wrote. When a test here fails, add a
// migration as docs/formats.md describes; never regenerate the fixtures.

const BACKUP_PATH = path.join(__dirname, '../fixtures/v1/backup.zip');

const EXPECTED_SETTINGS = {
  ward: 'kita',
  language: 'en',
  remindersOn: true,
  cityNoticesOn: true,
  wardTopicOn: false,
  reminderHour: 7,
};

async function buildExpectedData() {
  return readRecordsWithPhotos(
    await createThunkPhone({ records: FULL_FAMILY }),
  );
}

describe('a version 1 backup file', () => {
  async function restoreFixture() {
    const phone = await createThunkPhone();
    await restoreBytes(phone, Uint8Array.from(readFileSync(BACKUP_PATH)));
    return phone;
  }

  test('restores every record and photo', async () => {
    expect(await readRecordsWithPhotos(await restoreFixture())).toEqual(
      await buildExpectedData(),
    );
  });

  test('restores the settings', async () => {
    const phone = await restoreFixture();
    expect(phone.getState().settings).toMatchObject(EXPECTED_SETTINGS);
  });
});

describe('version 1 storage', () => {
  async function createPhoneFromSnapshot() {
    const phone = await createPhone();
    phone.networkMonitor.setOnline(false);
    await phone.databases.records.setMany(snapshot.records);
    await phone.databases.preferences.setMany(snapshot.preferences);
    await phone.databases.cache.setMany(snapshot.cache);
    for (const [filePath, text] of Object.entries(snapshot.files)) {
      await phone.fileSystem.writeText(filePath, text);
    }
    return phone;
  }

  test('keeps every record and photo through a launch', async () => {
    const phone = await createPhoneFromSnapshot();
    await launchApp(phone);
    expect(await readRecordsWithPhotos(phone)).toEqual(
      await buildExpectedData(),
    );
  });

  test('shows the cached feed while offline', async () => {
    await launchApp(await createPhoneFromSnapshot());
    expect(screen.getByText('Nursery applications are open')).toBeOnTheScreen();
  });

  test.each(
    Object.entries({
      backup: { lastExportedAt: NOW, needsBackupNote: false },
      filters: {
        systems: { purposes: ['money'], ageBands: ['0'], wards: ['kita'] },
        events: {
          types: ['workshop'],
          dates: { from: '2027-01-12', to: '2027-01-31' },
        },
        salons: { wards: ['kita'], date: '2027-01-13' },
        mapLayers: ['nursing', 'diaper'],
      },
      inbox: { readIds: ['notice/nursery'], dismissedIds: ['notice/snow'] },
      reminders: {
        items: expect.arrayContaining([
          expect.objectContaining({ childId: 'hana', itemId: 'bcg' }),
        ]),
      },
      settings: EXPECTED_SETTINGS,
      usage: { isFirstLaunch: false, selectedProfileId: 'mame' },
    }),
  )('loads the preference key %s', async (key, expectedState) => {
    const store = createAppStore(await createPhoneFromSnapshot());
    await new Promise<void>(resolve => persistStore(store, null, resolve));
    expect(store.getState()).toMatchObject({ [key]: expectedState });
  });

  test('lists the subscriptions to end', async () => {
    const phone = await createPhoneFromSnapshot();
    await phone.pushTopics.subscribe('pregnancy');
    await unsubscribeAllTopics(phone);
    expect([...phone.pushTopics.topics]).toEqual([]);
  });
});
