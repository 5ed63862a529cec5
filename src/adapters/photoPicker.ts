import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../ports/photos';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUri';

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const {
      didCancel,
      errorCode,
      assets = [],
    } = source === 'camera'
      ? await launchCamera({
          mediaType: 'photo',
          presentationStyle: 'fullScreen',
        })
      : await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maxCount,
        });

    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const paths = assets.flatMap(({ uri }) => (uri ? [toFilePath(uri)] : []));
    if (paths.length === 0) {
      return { status: 'failed' };
    }

    // Android without the system photo picker ignores `selectionLimit`.
    await Promise.all(paths.slice(maxCount).map(fileSystem.removePath));
    return { status: 'picked', paths: paths.slice(0, maxCount) };
  },
};
