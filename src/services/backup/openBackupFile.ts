import { getPhotoFileNames, replacePhotoFileNames } from '../../domain/records';
import type { AppDependencies } from '../../ports/dependencies';
import type { FileSystem } from '../../ports/files';
import type { Timestamp } from '../../types/common';
import type { TaggedRecord } from '../../types/records';
import type { Settings } from '../../types/settings';
import { discardFiles } from '../photoFiles';
import { parseRecord } from '../recordRepository';
import { getRestoreDirectory } from './backupDirectories';
import {
  BackupFileError,
  MANIFEST_PATH,
  parseManifest,
  PHOTOS_PATH,
  RECORDS_PATH,
  validateEntries,
} from './backupFormat';
import type { BackupDefects } from './createBackupFile';

/** A validated backup. Each photo that `records` names is in the restore directory. */
export interface Backup {
  exportedAt: Timestamp;
  records: TaggedRecord[];
  settings: Settings;
  defects: BackupDefects;
}

/** Extracts into the restore directory and returns the files' relative paths. */
async function extractFiles(
  { archiver, fileSystem }: AppDependencies,
  archivePath: string,
): Promise<Set<string>> {
  const entries = await archiver.listEntries(archivePath).catch(error => {
    throw new BackupFileError('damaged', `listEntries failed: ${error}`);
  });
  validateEntries(entries);

  const outputDirectory = getRestoreDirectory(fileSystem);
  await fileSystem.removePath(outputDirectory);
  await fileSystem.createDirectory(outputDirectory);
  await archiver.extractArchive(archivePath, outputDirectory);

  // A full disk can cut a file short. The iOS extractor skips Finder's metadata.
  const files = entries.filter(
    ({ isDirectory, path }) => !isDirectory && !path.startsWith('__MACOSX/'),
  );
  for (const { path, uncompressedSize } of files) {
    const size = await fileSystem.getFileSize(`${outputDirectory}/${path}`);
    if (size !== uncompressedSize) {
      throw new Error(`extracted ${size} bytes; expected ${uncompressedSize}`);
    }
  }
  return new Set(files.map(({ path }) => path));
}

function parseReadableRecords(texts: readonly string[]): TaggedRecord[] {
  return texts.flatMap(text => parseRecord(text) ?? []);
}

async function readBackup(
  fileSystem: FileSystem,
  filePaths: ReadonlySet<string>,
): Promise<Backup> {
  const directory = getRestoreDirectory(fileSystem);
  const manifest = parseManifest(
    await fileSystem.readText(`${directory}/${MANIFEST_PATH}`),
  );
  const missingPath = [
    RECORDS_PATH,
    ...manifest.photoFileNames.map(name => `${PHOTOS_PATH}/${name}`),
  ].find(path => !filePaths.has(path));
  if (missingPath) {
    throw new BackupFileError('damaged', `archive has no ${missingPath}`);
  }

  const recordsText = await fileSystem.readText(`${directory}/${RECORDS_PATH}`);
  const listedRecords = parseReadableRecords(recordsText.split('\n'));
  if (listedRecords.length !== manifest.recordCount) {
    throw new BackupFileError(
      'damaged',
      `parsed ${listedRecords.length} records; expected ${manifest.recordCount}`,
    );
  }

  // This version of the app may parse a value that the exporting version could not.
  const unreadableTexts = Object.values(manifest.unreadableRecords);
  const recoveredRecords = parseReadableRecords(unreadableTexts);
  const records = [...listedRecords, ...recoveredRecords];
  const photos = new Set(manifest.photoFileNames);
  return {
    exportedAt: Date.parse(manifest.exportedAt),
    settings: manifest.settings,
    records: records.map(record =>
      replacePhotoFileNames(
        record,
        getPhotoFileNames(record).filter(name => photos.has(name)),
      ),
    ),
    defects: {
      missingPhotoCount: records
        .flatMap(getPhotoFileNames)
        .filter(name => !photos.has(name)).length,
      unreadableRecordCount: unreadableTexts.length - recoveredRecords.length,
    },
  };
}

/** Removes the extracted files. Never rejects. */
export function closeBackup(dependencies: AppDependencies): Promise<void> {
  return discardFiles(dependencies, [
    getRestoreDirectory(dependencies.fileSystem),
  ]);
}

/**
 * Validates and extracts the temporary file at `archivePath`, then removes it.
 * Writes only to the restore directory, which `closeBackup` removes.
 */
export async function openBackupFile(
  dependencies: AppDependencies,
  archivePath: string,
): Promise<Backup> {
  try {
    const filePaths = await extractFiles(dependencies, archivePath);
    return await readBackup(dependencies.fileSystem, filePaths);
  } catch (error) {
    await closeBackup(dependencies);
    throw error;
  } finally {
    await discardFiles(dependencies, [archivePath]);
  }
}
