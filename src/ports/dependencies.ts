import { createContext, useContext, type ComponentType } from 'react';

import type { ApiClient } from '../api/apiClient';
import type { AppConfig } from '../config/appConfig';
import type { DeviceCalendar, LinkOpener, ShareSheet } from './externalApps';
import type { Archiver, DocumentPicker, FileSystem } from './files';
import type { Geolocation, Router } from './location';
import type {
  DatePicker,
  LinearGradientProps,
  MapViewProps,
} from './nativeViews';
import type { NoticePoller, PushTopics, Scheduler } from './notifications';
import type { Permissions } from './permissions';
import type { ImageResizer, PhotoPicker } from './photos';
import type { Databases } from './storage';
import type {
  AppLifecycle,
  Clock,
  DeviceLocale,
  Logger,
  NetworkMonitor,
} from './system';

/** Everything that an entry point provides to `App`. */
export interface AppDependencies {
  config: AppConfig;
  apiClient: ApiClient;
  appLifecycle: AppLifecycle;
  archiver: Archiver;
  clock: Clock;
  databases: Databases;
  deviceCalendar: DeviceCalendar;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  imageResizer: ImageResizer;
  linkOpener: LinkOpener;
  logger: Logger;
  networkMonitor: NetworkMonitor;
  noticePoller: NoticePoller;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  pushTopics: PushTopics;
  router: Router;
  scheduler: Scheduler;
  shareSheet: ShareSheet;
  datePicker: DatePicker;
  LinearGradient: ComponentType<LinearGradientProps>;
  /** Null in an Android build without a Maps key, where mounting a map crashes. */
  MapView: ComponentType<MapViewProps> | null;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}
