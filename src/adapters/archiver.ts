import { listContents, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../ports/files';

export const archiver: Archiver = {
  async createArchive(sourceDirectory, archivePath) {
    await zip(sourceDirectory, archivePath);
  },

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      uncompressedSize: size,
      isDirectory,
    }));
  },

  async extractArchive(archivePath, outputDirectory) {
    await unzip(archivePath, outputDirectory);
  },
};
