import { toCalendarDate } from '../../domain/calendarDate';
import { getPhotoFileNames } from '../../domain/records';
import type { AppDependencies } from '../../ports/dependencies';
import type { Timestamp } from '../../types/common';
import type { Settings } from '../../types/settings';
import { discardFiles, getPhotoPath, listPhotos } from '../photoFiles';
import { readRecords, serializeRecord } from '../recordRepository';
import { getExportDirectory } from './backupDirectories';
import {
  MANIFEST_PATH,
  PHOTOS_PATH,
  RECORDS_PATH,
  serializeManifest,
  validateEntries,
} from './backupFormat';

/** What a backup cannot bring back, because it was damaged on the exporting phone. */
export interface BackupDefects {
  missingPhotoCount: number;
  unreadableRecordCount: number;
}

export interface BackupFile {
  path: string;
  exportedAt: Timestamp;
  defects: BackupDefects;
}

async function writeBackupContents(
  { databases, fileSystem }: AppDependencies,
  outputDirectory: string,
  settings: Settings,
  exportedAt: Timestamp,
): Promise<BackupDefects> {
  const { records, unreadableKeys } = await readRecords(databases.records);
  const unreadableRecords: Record<string, string> = {};
  for (const key of unreadableKeys) {
    unreadableRecords[key] = (await databases.records.getItem(key)) ?? '';
  }

  const referencedPhotos = new Set(records.flatMap(getPhotoFileNames));
  const storedPhotos = await listPhotos(fileSystem);
  const foundPhotos = storedPhotos.filter(name => referencedPhotos.has(name));
  // An unreadable record may refer to any photo.
  const photoFileNames = unreadableKeys.length > 0 ? storedPhotos : foundPhotos;

  await fileSystem.createDirectory(`${outputDirectory}/${PHOTOS_PATH}`);
  for (const fileName of photoFileNames) {
    await fileSystem.copyFile(
      getPhotoPath(fileSystem, fileName),
      `${outputDirectory}/${PHOTOS_PATH}/${fileName}`,
    );
  }
  await fileSystem.writeText(
    `${outputDirectory}/${RECORDS_PATH}`,
    records.map(record => `${serializeRecord(record)}\n`).join(''),
  );
  await fileSystem.writeText(
    `${outputDirectory}/${MANIFEST_PATH}`,
    serializeManifest({
      exportedAt: new Date(exportedAt).toISOString(),
      settings,
      recordCount: records.length,
      photoFileNames,
      unreadableRecords,
    }),
  );
  return {
    missingPhotoCount: referencedPhotos.size - foundPhotos.length,
    unreadableRecordCount: unreadableKeys.length,
  };
}

/**
 * Zips every stored record, its photos and `settings`, in place of the previous
 * export. Photos go from file to file, never through memory.
 */
export async function createBackupFile(
  dependencies: AppDependencies,
  settings: Settings,
): Promise<BackupFile> {
  const { archiver, clock, fileSystem } = dependencies;
  const exportedAt = clock.getNow();
  const exportDirectory = getExportDirectory(fileSystem);
  const stagingDirectory = `${exportDirectory}/contents`;
  const path = `${exportDirectory}/enaga-backup-${toCalendarDate(exportedAt)}.zip`;

  await fileSystem.removePath(exportDirectory);
  try {
    const defects = await writeBackupContents(
      dependencies,
      stagingDirectory,
      settings,
      exportedAt,
    );
    await archiver.createArchive(stagingDirectory, path);
    // A file that a restore would refuse must not pass for a backup.
    validateEntries(await archiver.listEntries(path));
    return { path, exportedAt, defects };
  } catch (error) {
    await discardFiles(dependencies, [path]);
    throw error;
  } finally {
    await discardFiles(dependencies, [stagingDirectory]);
  }
}

/** Removes the app's own copy of the latest export. Never rejects. */
export function discardExport(dependencies: AppDependencies): Promise<void> {
  return discardFiles(dependencies, [
    getExportDirectory(dependencies.fileSystem),
  ]);
}
