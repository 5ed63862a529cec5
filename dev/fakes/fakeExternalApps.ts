import type {
  CalendarEvent,
  DeviceCalendar,
  LinkOpener,
  ShareSheet,
} from '../../src/ports/externalApps';
import type { FakeFileSystem } from './fakeFileSystem';

export interface FakeDeviceCalendar extends DeviceCalendar {
  events: CalendarEvent[];
}

export function createFakeDeviceCalendar(): FakeDeviceCalendar {
  const events: CalendarEvent[] = [];
  return {
    events,
    async addEvent(event) {
      events.push(event);
    },
  };
}

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: { path: string; bytes: Uint8Array }[];
}

export function createFakeShareSheet(
  fileSystem: FakeFileSystem,
): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
      return 'shared';
    },
    async shareFile(path) {
      shareSheet.sharedFiles.push({ path, bytes: fileSystem.readBytes(path) });
      return 'shared';
    },
  };
  return shareSheet;
}

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
      return true;
    },
  };
}
