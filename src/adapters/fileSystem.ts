import RNFS from 'react-native-fs';

import type { FileSystem } from '../ports/files';
import { toFileUri } from './fileUri';

export const fileSystem: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  // On iOS this constant ends with a slash.
  temporaryDirectory: RNFS.TemporaryDirectoryPath.replace(/\/$/, ''),

  createDirectory: path =>
    RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

  async listDirectory(path) {
    return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
  },

  async getFileSize(path) {
    const { size } = await RNFS.stat(path);
    return size;
  },

  readText: path => RNFS.readFile(path, 'utf8'),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),
  copyFile: (source, destination) => RNFS.copyFile(source, destination),
  moveFile: (source, destination) => RNFS.moveFile(source, destination),

  async removePath(path) {
    try {
      await RNFS.unlink(path);
    } catch (error) {
      // The error code for a missing path differs between the platforms.
      if (await RNFS.exists(path)) {
        throw error;
      }
    }
  },

  getUri: toFileUri,
};
