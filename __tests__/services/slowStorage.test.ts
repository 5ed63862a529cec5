import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { seedPhone } from '../../dev/sampleContent/families/seedPhone';
import { getPhotoPath } from '../../src/services/photoFiles';
import { startRuntime } from '../../src/store/runtime';
import { selectHomeWard } from '../../src/store/slices/settingsSlice';
import { NOW } from '../support/factories';

const READ_DELAY_MS = 6000;

jest.useFakeTimers();

test('settings survive a read that outlasts redux-persist’s default timeout', async () => {
  const dependencies = createFakeDependencies({ serverUrl: '', now: NOW });
  dependencies.networkMonitor.setOnline(false);
  await seedPhone(dependencies, { settings: { ward: 'kita' } });
  const { preferences } = dependencies.databases;
  const { getItem } = preferences;
  preferences.getItem = key =>
    new Promise(resolve =>
      setTimeout(() => resolve(getItem(key)), READ_DELAY_MS),
    );

  const runtime = startRuntime(dependencies);
  await jest.advanceTimersByTimeAsync(2 * READ_DELAY_MS);

  expect(selectHomeWard(runtime.store.getState())).toBe('kita');
  expect(preferences.values.get('settings')).toContain('kita');
});

test('a slow read by a stopped store removes no photo that is saved afterwards', async () => {
  const dependencies = createFakeDependencies({ serverUrl: '', now: NOW });
  const { databases, fileSystem } = dependencies;
  const photoPath = getPhotoPath(fileSystem, 'new.jpg');
  databases.records.getAllKeys = () =>
    new Promise(resolve => setTimeout(() => resolve([]), READ_DELAY_MS));

  startRuntime(dependencies)
    .stopRuntime()
    .then(() => fileSystem.writeText(photoPath, 'photo'));
  await jest.advanceTimersByTimeAsync(2 * READ_DELAY_MS);

  expect(fileSystem.files.has(photoPath)).toBe(true);
});
