import { version as appVersion } from '../../app.json';
import { createApiClient, type ApiClient } from '../../src/api/apiClient';
import type { AppDependencies } from '../../src/ports/dependencies';
import type { Databases } from '../../src/ports/storage';
import type { Timestamp } from '../../src/types/common';
import { CITY_UTC_OFFSET_MINUTES } from '../sampleContent/city/sampleFields';
import {
  createFakeArchiver,
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from './fakeArchives';
import {
  createFakeDeviceCalendar,
  createFakeLinkOpener,
  createFakeShareSheet,
  type FakeDeviceCalendar,
  type FakeLinkOpener,
  type FakeShareSheet,
} from './fakeExternalApps';
import { createFakeFileSystem, type FakeFileSystem } from './fakeFileSystem';
import {
  createFakeGeolocation,
  createFakeRouter,
  type FakeGeolocation,
  type FakeRouter,
} from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import {
  createFakeImageResizer,
  createFakePhotoPicker,
  type FakeImageResizer,
  type FakePhotoPicker,
} from './fakePhotos';
import {
  createFakePushTopics,
  idleNoticePoller,
  type FakePushTopics,
} from './fakePushTopics';
import { createFakeScheduler, type FakeScheduler } from './fakeScheduler';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeLogger,
  createFakeNetworkMonitor,
  type FakeAppLifecycle,
  type FakeClock,
  type FakeLogger,
  type FakeNetworkMonitor,
} from './fakeSystem';
import { FakeDatePicker, FakeLinearGradient } from './fakeViews';

export interface FakeDependencies extends AppDependencies {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  databases: Record<keyof Databases, FakeStorage>;
  deviceCalendar: FakeDeviceCalendar;
  documentPicker: FakeDocumentPicker;
  fileSystem: FakeFileSystem;
  geolocation: FakeGeolocation;
  imageResizer: FakeImageResizer;
  linkOpener: FakeLinkOpener;
  logger: FakeLogger;
  networkMonitor: FakeNetworkMonitor;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  pushTopics: FakePushTopics;
  router: FakeRouter;
  scheduler: FakeScheduler;
  shareSheet: FakeShareSheet;
}

interface FakeDependencyOptions {
  serverUrl: string;
  now: Timestamp;
  fileSystem?: FakeFileSystem;
}

/** The real client, whose requests fail while `networkMonitor` is offline. */
function createDisconnectableClient(
  serverUrl: string,
  networkMonitor: FakeNetworkMonitor,
): ApiClient {
  const apiClient = createApiClient(serverUrl);
  return {
    async sendRequest(request) {
      if (!networkMonitor.isOnline()) {
        throw new Error(`network is offline; ${request.url} was not requested`);
      }
      return apiClient.sendRequest(request);
    },
  };
}

export function createFakeDependencies({
  serverUrl,
  now,
  fileSystem = createFakeFileSystem(),
}: FakeDependencyOptions): FakeDependencies {
  const clock = createFakeClock(now);
  const networkMonitor = createFakeNetworkMonitor();
  const permissions = createFakePermissions();
  return {
    config: {
      cityName: { ja: '札幌市', en: 'Sapporo' },
      cityUtcOffsetMinutes: CITY_UTC_OFFSET_MINUTES,
      appVersion,
    },
    apiClient: createDisconnectableClient(serverUrl, networkMonitor),
    appLifecycle: createFakeAppLifecycle(),
    archiver: createFakeArchiver(fileSystem),
    clock,
    databases: {
      records: createFakeStorage(),
      preferences: createFakeStorage(),
      cache: createFakeStorage(),
    },
    deviceCalendar: createFakeDeviceCalendar(),
    deviceLocale: { getLanguage: () => 'en' },
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    geolocation: createFakeGeolocation(permissions),
    imageResizer: createFakeImageResizer(fileSystem),
    linkOpener: createFakeLinkOpener(),
    logger: createFakeLogger(),
    networkMonitor,
    noticePoller: idleNoticePoller,
    permissions,
    photoPicker: createFakePhotoPicker(fileSystem),
    pushTopics: createFakePushTopics(),
    router: createFakeRouter(),
    scheduler: createFakeScheduler(clock),
    shareSheet: createFakeShareSheet(fileSystem),
    datePicker: { presentation: 'inline', Component: FakeDatePicker },
    LinearGradient: FakeLinearGradient,
    MapView: FakeMapView,
  };
}
