import { unzipSync, zipSync } from 'fflate';

import type {
  ArchiveEntry,
  Archiver,
  DocumentPicker,
} from '../../src/ports/files';
import type { FakeFileSystem } from './fakeFileSystem';

/** Reads and writes real zip files, in memory. */
export function createFakeArchiver({
  files,
  readBytes,
}: FakeFileSystem): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath) {
      const entries = [...files]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, bytes]) => [
          path.slice(sourceDirectory.length + 1),
          bytes,
        ]);
      files.set(archivePath, zipSync(Object.fromEntries(entries)));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(readBytes(archivePath), {
        filter: ({ name, originalSize }) => {
          entries.push({
            path: name,
            uncompressedSize: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, outputDirectory) {
      const entries = unzipSync(readBytes(archivePath), {
        filter: ({ name }) => !name.endsWith('/'),
      });
      Object.entries(entries).forEach(([path, bytes]) =>
        files.set(`${outputDirectory}/${path}`, bytes),
      );
    },
  };
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file that the user picks; null cancels. */
  pickedBytes: Uint8Array | null;
}

export function createFakeDocumentPicker(
  fileSystem: FakeFileSystem,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    pickedBytes: null,
    pickArchive: async () =>
      picker.pickedBytes &&
      fileSystem.writeTemporaryFile('zip', picker.pickedBytes),
  };
  return picker;
}
