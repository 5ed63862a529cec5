import type { AppDependencies } from '../../src/ports/dependencies';
import { createChunkedStorage } from '../../src/services/chunkedStorage';
import { listPhotos, removePhotos } from '../../src/services/photoFiles';
import { serializeState } from '../../src/store/persistence';
import { createFakeStorage } from '../fakes/fakeStorage';
import type { PreviewParameters } from './previewParameters';

type FaultName = NonNullable<PreviewParameters['fail']>;

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('injected fault'));
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** What each value of the preview parameter `fail` does. */
export const PREVIEW_FAULTS: Record<
  FaultName,
  (dependencies: AppDependencies) => Promise<void> | void
> = {
  recordReads: ({ databases }) => {
    databases.records.getAllKeys = rejectCall;
  },
  recordWrites: ({ databases }) => {
    databases.records.setMany = rejectCall;
    databases.records.clear = rejectCall;
  },
  preferenceReads: ({ databases }) => {
    databases.preferences.getItem = rejectCall;
  },
  extraction: ({ archiver }) => {
    archiver.extractArchive = rejectCall;
  },
  stalledArchiver: ({ archiver }) => {
    archiver.listEntries = waitForever;
  },
  stalledRecordWrites: ({ databases }) => {
    databases.records.setMany = waitForever;
  },
  cancelledShare: ({ shareSheet }) => {
    shareSheet.shareFile = async () => 'cancelled';
  },
  damagedRecords: async dependencies => {
    await dependencies.databases.records.setItem('diaryEntry:damaged', '{');
    const fileNames = await listPhotos(dependencies.fileSystem);
    await removePhotos(dependencies, fileNames.slice(0, 2));
  },
  damagedCache: ({ databases }) => {
    databases.cache = createFakeStorage();
    return createChunkedStorage(databases.cache).setItem(
      'notices',
      serializeState({ version: { items: [{}], etag: null } }),
    );
  },
};
