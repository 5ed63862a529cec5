import { v4 as generateUuid } from 'uuid';

import type { AppDependencies } from '../ports/dependencies';
import type { FileSystem } from '../ports/files';
import type { ResizeOptions } from '../ports/photos';

const PHOTO_RESIZE_OPTIONS: ResizeOptions = {
  maxEdgePixels: 1600,
  quality: 0.8,
};

type FileDependencies = Pick<AppDependencies, 'fileSystem' | 'logger'>;

export function getPhotoDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/photos`;
}

export function getPhotoPath(fileSystem: FileSystem, fileName: string): string {
  return `${getPhotoDirectory(fileSystem)}/${fileName}`;
}

export function getPhotoUri(fileSystem: FileSystem, fileName: string): string {
  return fileSystem.getUri(getPhotoPath(fileSystem, fileName));
}

export function listPhotos(fileSystem: FileSystem): Promise<string[]> {
  return fileSystem.listDirectory(getPhotoDirectory(fileSystem));
}

/** Logs a failure instead of rejecting: a leftover file loses no data. */
export async function discardFiles(
  { fileSystem, logger }: FileDependencies,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    try {
      await fileSystem.removePath(path);
    } catch (error) {
      logger.logError('failed to remove a file', error);
    }
  }
}

/**
 * Stores a re-encoded copy of the picked photo and returns its file name. The
 * original, which may carry GPS tags, is removed even when this rejects.
 */
export async function importPhoto(
  dependencies: FileDependencies & Pick<AppDependencies, 'imageResizer'>,
  pickedPath: string,
): Promise<string> {
  const { fileSystem, imageResizer } = dependencies;
  const temporaryPaths = [pickedPath];
  try {
    const resizedPath = await imageResizer.resizeToJpeg(
      pickedPath,
      PHOTO_RESIZE_OPTIONS,
    );
    temporaryPaths.push(resizedPath);
    const fileName = `${generateUuid()}.jpg`;
    await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
    await fileSystem.moveFile(resizedPath, getPhotoPath(fileSystem, fileName));
    return fileName;
  } finally {
    await discardFiles(dependencies, temporaryPaths);
  }
}

/** Never rejects; a file that stays is removed as an orphan at the next launch. */
export function removePhotos(
  dependencies: FileDependencies,
  fileNames: readonly string[],
): Promise<void> {
  return discardFiles(
    dependencies,
    fileNames.map(fileName => getPhotoPath(dependencies.fileSystem, fileName)),
  );
}

/** `referencedFileNames` must come from a read of every record. Never rejects. */
export async function removeOrphanPhotos(
  dependencies: FileDependencies,
  referencedFileNames: ReadonlySet<string>,
): Promise<void> {
  const { fileSystem, logger } = dependencies;
  try {
    const fileNames = await listPhotos(fileSystem);
    await removePhotos(
      dependencies,
      fileNames.filter(fileName => !referencedFileNames.has(fileName)),
    );
  } catch (error) {
    logger.logError('failed to list the photo directory', error);
  }
}
