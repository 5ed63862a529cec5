import type { AppDependencies } from '../ports/dependencies';
import type { PhotoPickResult, PhotoSource } from '../ports/photos';
import { importPhoto } from './photoFiles';

const SOURCE_PERMISSIONS = { camera: 'camera', library: 'photos' } as const;

export type PhotoImportFailure =
  { reason: 'denied'; permission: 'camera' | 'photos' } | { reason: 'failed' };

interface PhotoImportResult {
  fileNames: string[];
  failure: PhotoImportFailure | null;
}

async function pickPhotos(
  { logger, permissions, photoPicker }: AppDependencies,
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoPickResult> {
  try {
    const isGranted = await permissions.requestPermission(
      SOURCE_PERMISSIONS[source],
    );
    return isGranted
      ? await photoPicker.pickPhotos(source, maxCount)
      : { status: 'denied' };
  } catch (error) {
    logger.logError(`failed to pick photos from the ${source}`, error);
    return { status: 'failed' };
  }
}

/** A photo that fails does not stop the others. */
async function importEachPhoto(
  dependencies: AppDependencies,
  paths: string[],
): Promise<PhotoImportResult> {
  const result: PhotoImportResult = { fileNames: [], failure: null };
  for (const path of paths) {
    try {
      result.fileNames.push(await importPhoto(dependencies, path));
    } catch (error) {
      dependencies.logger.logError('failed to import a photo', error);
      result.failure = { reason: 'failed' };
    }
  }
  return result;
}

/** Asks for the permission, lets the user pick, and stores the photos. Never rejects. */
export async function importPickedPhotos(
  dependencies: AppDependencies,
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoImportResult> {
  const pickResult = await pickPhotos(dependencies, source, maxCount);
  switch (pickResult.status) {
    case 'picked':
      return importEachPhoto(dependencies, pickResult.paths);
    case 'cancelled':
      return { fileNames: [], failure: null };
    case 'denied':
      return {
        fileNames: [],
        failure: { reason: 'denied', permission: SOURCE_PERMISSIONS[source] },
      };
    case 'failed':
      return { fileNames: [], failure: { reason: 'failed' } };
  }
}
