import type { FileSystem } from '../../ports/files';

/** Holds the latest exported file. */
export function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.temporaryDirectory}/export`;
}

/** Holds the extracted backup while the Restore screen is open. */
export function getRestoreDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.temporaryDirectory}/restore`;
}
