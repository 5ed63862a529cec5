import { v4 as generateUuid } from 'uuid';

import { getPhotoFileNames, replacePhotoFileNames } from '../../domain/records';
import type { FileSystem } from '../../ports/files';
import type { TaggedRecord } from '../../types/records';
import { getPhotoDirectory, getPhotoPath } from '../photoFiles';
import { getRestoreDirectory } from './backupDirectories';
import { PHOTOS_PATH } from './backupFormat';

interface PhotoCopy {
  sourceName: string;
  destinationName: string;
}

export interface RestoredRecord {
  /** Refers to the `destinationName` of each of `photoCopies`. */
  record: TaggedRecord;
  photoCopies: PhotoCopy[];
}

/** Renames each photo whose name is in use, so that no file is overwritten or shared. */
export function assignPhotoNames(
  records: readonly TaggedRecord[],
  namesInUse: readonly string[],
): RestoredRecord[] {
  const usedNames = new Set(namesInUse);
  return records.map(record => {
    const photoCopies = getPhotoFileNames(record).map(sourceName => {
      const destinationName = usedNames.has(sourceName)
        ? `${generateUuid()}.jpg`
        : sourceName;
      usedNames.add(destinationName);
      return { sourceName, destinationName };
    });
    const fileNames = photoCopies.map(copy => copy.destinationName);
    return { record: replacePhotoFileNames(record, fileNames), photoCopies };
  });
}

function getExtractedPath(fileSystem: FileSystem, fileName: string): string {
  return `${getRestoreDirectory(fileSystem)}/${PHOTOS_PATH}/${fileName}`;
}

/** Copies instead of moving, so that a failed restore can be retried. */
export async function copyRestoredPhotos(
  fileSystem: FileSystem,
  photoCopies: readonly PhotoCopy[],
): Promise<void> {
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  for (const { sourceName, destinationName } of photoCopies) {
    await fileSystem.copyFile(
      getExtractedPath(fileSystem, sourceName),
      getPhotoPath(fileSystem, destinationName),
    );
  }
}

/** Moves each file, because a record already names it and a copy could be cut short. */
export async function recoverPhotos(
  fileSystem: FileSystem,
  fileNames: readonly string[],
): Promise<void> {
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  for (const fileName of fileNames) {
    await fileSystem.moveFile(
      getExtractedPath(fileSystem, fileName),
      getPhotoPath(fileSystem, fileName),
    );
  }
}
