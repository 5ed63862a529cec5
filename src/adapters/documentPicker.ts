import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../ports/files';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUri';

const COPY_FILE_NAME = 'picked-archive.zip';

/** Android providers report these for a zip file from Windows or from mail. */
const ALTERNATIVE_MIME_TYPES = [
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickArchiveUri(): Promise<string | null> {
  try {
    const [file] = await pick({
      type:
        Platform.OS === 'android'
          ? [types.zip, ...ALTERNATIVE_MIME_TYPES]
          : [types.zip],
    });
    return file.uri;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickArchive() {
    const uri = await pickArchiveUri();
    if (uri === null) {
      return null;
    }

    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }

    // On iOS the caches directory is outside `temporaryDirectory`, so deleting
    // all data would miss a copy left by an interrupted restore.
    const path = `${fileSystem.temporaryDirectory}/${COPY_FILE_NAME}`;
    await fileSystem.removePath(path);
    await fileSystem.moveFile(toFilePath(copy.localUri), path);
    return path;
  },
};
