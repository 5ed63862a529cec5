import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../ports/photos';
import { toFileUri } from './fileUri';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, { maxEdgePixels, quality }) {
    const { path } = await NativeImageResizer.createResizedImage(
      toFileUri(sourcePath),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      Math.round(quality * 100),
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  },
};
