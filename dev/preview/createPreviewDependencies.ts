import { appLifecycle } from '../../src/adapters/appLifecycle';
import { consoleLogger } from '../../src/adapters/consoleLogger';
import { createHttpRouter } from '../../src/adapters/httpRouter';
import { linkOpener } from '../../src/adapters/linkOpener';
import { createPollingPushTopics } from '../../src/adapters/pollingPushTopics';
import { systemClock } from '../../src/adapters/systemClock';
import { toCalendarDate } from '../../src/domain/calendarDate';
import type { AppDependencies } from '../../src/ports/dependencies';
import type { Databases } from '../../src/ports/storage';
import { serializeState } from '../../src/store/persistence';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { createFakePhotoPicker } from '../fakes/fakePhotos';
import { buildScenarioRecords } from '../sampleContent/families/buildScenarioRecords';
import { seedPhone } from '../sampleContent/families/seedPhone';
import {
  createBrowserDocumentPicker,
  createBrowserShareSheet,
} from './browserArchives';
import { createBrowserFileSystem } from './browserFileSystem';
import {
  createBrowserPermissions,
  createBrowserScheduler,
} from './browserNotifications';
import { createBrowserStorage } from './browserStorage';
import { BrowserDatePicker, BrowserLinearGradient } from './browserViews';
import { drawSamplePhoto } from './drawSamplePhoto';
import { BrowserMapView } from './map/BrowserMapView';
import { PREVIEW_FAULTS } from './previewFaults';
import type { PreviewParameters } from './previewParameters';

export async function createPreviewDependencies({
  scenario,
  network,
  deny = [],
  language = navigator.language.startsWith('ja') ? 'ja' : 'en',
  fail,
  map,
}: PreviewParameters): Promise<AppDependencies> {
  const fileSystem = await createBrowserFileSystem(scenario === undefined);
  const fakes = createFakeDependencies({
    serverUrl: location.origin,
    now: Date.now(),
    fileSystem,
  });
  fakes.networkMonitor.setOnline(network !== 'offline');
  deny.forEach(name => fakes.permissions.denied.add(name));

  // The cache always persists, so that `network=offline` shows what an earlier visit synced.
  const databases: Databases = {
    ...fakes.databases,
    cache: createBrowserStorage('cache'),
  };
  if (scenario) {
    const records = buildScenarioRecords(
      scenario,
      toCalendarDate(Date.now()),
      language,
    );
    await seedPhone(
      fakes,
      { records, settings: { ward: 'chuo' } },
      drawSamplePhoto,
    );
    fakes.permissions.requested.add('location').add('notifications');
    await databases.preferences.setItem(
      'inbox',
      serializeState({ permissionPrompt: 'requested' }),
    );
  } else {
    databases.records = createBrowserStorage('records');
    databases.preferences = createBrowserStorage('preferences');
  }

  const dependencies: AppDependencies = {
    ...fakes,
    ...createPollingPushTopics({ appLifecycle, clock: systemClock }),
    appLifecycle,
    clock: systemClock,
    databases,
    deviceLocale: { getLanguage: () => language },
    documentPicker: createBrowserDocumentPicker(fileSystem),
    linkOpener,
    logger: consoleLogger,
    permissions: createBrowserPermissions(fakes.permissions),
    photoPicker: createFakePhotoPicker(fileSystem, drawSamplePhoto),
    router: createHttpRouter(fakes.apiClient),
    scheduler: createBrowserScheduler(fakes.scheduler, fakes.permissions),
    shareSheet: createBrowserShareSheet(fileSystem),
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    LinearGradient: BrowserLinearGradient,
    MapView: map === 'none' ? null : BrowserMapView,
  };
  if (fail) {
    await PREVIEW_FAULTS[fail](dependencies);
  }
  return dependencies;
}
