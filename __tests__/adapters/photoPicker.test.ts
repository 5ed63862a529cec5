import RNFS from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { photoPicker } from '../../src/adapters/photoPicker';

jest.mock('react-native-fs', () =>
  jest.requireActual('./createFsMock').createFsMock(),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a%20b.jpg' }, { uri: 'file:///tmp/c.jpg' }],
  });
});

test('the library is limited to maxCount photos', async () => {
  await photoPicker.pickPhotos('library', 3);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

test('picked URIs become paths', async () => {
  expect(await photoPicker.pickPhotos('library', 4)).toEqual({
    status: 'picked',
    paths: ['/tmp/a b.jpg', '/tmp/c.jpg'],
  });
});

test('photos beyond maxCount are discarded', async () => {
  const result = await photoPicker.pickPhotos('library', 1);

  expect(result).toEqual({ status: 'picked', paths: ['/tmp/a b.jpg'] });
  expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([['/tmp/c.jpg']]);
});

test.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
])('the camera response %j gives %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({
    status: expectedStatus,
  });
});
