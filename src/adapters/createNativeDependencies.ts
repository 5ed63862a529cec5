import { Platform } from 'react-native';
import Config from 'react-native-config';

import { version as appVersion } from '../../app.json';
import { createApiClient } from '../api/apiClient';
import type { AppDependencies } from '../ports/dependencies';
import { appLifecycle } from './appLifecycle';
import { archiver } from './archiver';
import {
  parseDebugVariables,
  parseReleaseVariables,
  type BuildVariables,
} from './buildVariables';
import { consoleLogger } from './consoleLogger';
import { createDatabases } from './databases';
import { createDatePicker } from './datePicker';
import { deviceCalendar } from './deviceCalendar';
import { deviceLocale } from './deviceLocale';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { geolocation } from './geolocation';
import { createHttpRouter } from './httpRouter';
import { imageResizer } from './imageResizer';
import { LinearGradient } from './LinearGradient';
import { linkOpener } from './linkOpener';
import { MapView } from './MapView';
import { createNetworkMonitor } from './networkMonitor';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { createPollingPushTopics } from './pollingPushTopics';
import { createScheduler } from './scheduler';
import { shareSheet } from './shareSheet';
import { systemClock } from './systemClock';

function readBuildVariables(): BuildVariables {
  if (!__DEV__) {
    return parseReleaseVariables(Config);
  }
  // The Android emulator reaches its host's loopback interface at 10.0.2.2.
  const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  return parseDebugVariables(Config, `http://${host}:3000`);
}

export function createNativeDependencies(): AppDependencies {
  const variables = readBuildVariables();
  const apiClient = createApiClient(variables.SERVER_URL);
  // iOS uses Apple Maps, which needs no key.
  const canShowMap =
    Platform.OS === 'ios' || variables.GOOGLE_MAPS_API_KEY !== undefined;

  return {
    config: {
      cityName: { ja: variables.CITY_NAME_JA, en: variables.CITY_NAME_EN },
      cityUtcOffsetMinutes: variables.CITY_UTC_OFFSET_MINUTES,
      appVersion,
    },
    apiClient,
    appLifecycle,
    archiver,
    clock: systemClock,
    databases: createDatabases(),
    deviceCalendar,
    deviceLocale,
    documentPicker,
    fileSystem,
    geolocation,
    imageResizer,
    linkOpener,
    logger: consoleLogger,
    networkMonitor: createNetworkMonitor(),
    permissions,
    photoPicker,
    ...createPollingPushTopics({ appLifecycle, clock: systemClock }),
    router: createHttpRouter(apiClient),
    scheduler: createScheduler(consoleLogger),
    shareSheet,
    datePicker: createDatePicker(),
    LinearGradient,
    MapView: canShowMap ? MapView : null,
  };
}
