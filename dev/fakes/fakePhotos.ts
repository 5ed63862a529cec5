import type {
  ImageResizer,
  PhotoPicker,
  ResizeOptions,
} from '../../src/ports/photos';
import type { FakeFileSystem } from './fakeFileSystem';

/** Returns the bytes of a picture that differs for each `photoIndex`. */
export type DrawPhoto = (photoIndex: number) => Promise<Uint8Array>;

export async function drawTextPhoto(photoIndex: number): Promise<Uint8Array> {
  return new TextEncoder().encode(`photo ${photoIndex}`);
}

export interface FakePhotoPicker extends PhotoPicker {
  /** How many photos the user picks from the library; 0 cancels either source. */
  pickCount: number;
}

export function createFakePhotoPicker(
  fileSystem: FakeFileSystem,
  drawPhoto: DrawPhoto = drawTextPhoto,
): FakePhotoPicker {
  let photoCount = 0;
  const picker: FakePhotoPicker = {
    pickCount: 1,
    async pickPhotos(source, maxCount) {
      const length = Math.min(
        picker.pickCount,
        source === 'camera' ? 1 : maxCount,
      );
      const photos = await Promise.all(
        Array.from({ length }, () => drawPhoto(photoCount++)),
      );
      const paths = photos.map(bytes =>
        fileSystem.writeTemporaryFile('jpg', bytes),
      );
      return length === 0
        ? { status: 'cancelled' }
        : { status: 'picked', paths };
    },
  };
  return picker;
}

export interface FakeImageResizer extends ImageResizer {
  receivedOptions: ResizeOptions[];
}

/** Copies the bytes unchanged and records the options. */
export function createFakeImageResizer(
  fileSystem: FakeFileSystem,
): FakeImageResizer {
  const receivedOptions: ResizeOptions[] = [];
  return {
    receivedOptions,
    async resizeToJpeg(sourcePath, options) {
      receivedOptions.push(options);
      return fileSystem.writeTemporaryFile(
        'jpg',
        fileSystem.readBytes(sourcePath),
      );
    },
  };
}
