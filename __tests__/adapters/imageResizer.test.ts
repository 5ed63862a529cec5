import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import { imageResizer } from '../../src/adapters/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/caches/resized.jpg' })),
}));

const options = { maxEdgePixels: 1600, quality: 0.8 };

test('requests a JPEG at quality 80, without metadata or upscaling', async () => {
  await imageResizer.resizeToJpeg('/tmp/photo.heic', options);

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/photo.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('returns the path of the new file', async () => {
  expect(await imageResizer.resizeToJpeg('/tmp/photo.heic', options)).toBe(
    '/caches/resized.jpg',
  );
});
