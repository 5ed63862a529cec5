import { keepLocalCopy, pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import { documentPicker } from '../../src/adapters/documentPicker';

jest.mock('react-native-fs', () =>
  jest.requireActual('./createFsMock').createFsMock(),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://downloads/1' }]),
  types: { zip: 'application/zip' },
}));

const sourceUri = 'content://downloads/1';

test('the picked file is moved into the temporary directory', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'success', sourceUri, localUri: 'file:///caches/1/copy.zip' },
    ]);

  const path = await documentPicker.pickArchive();

  expect(path).toBe('/app/tmp/picked-archive.zip');
  expect(RNFS.moveFile).toHaveBeenCalledWith('/caches/1/copy.zip', path);
});

test('cancelling returns null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickArchive()).toBeNull();
});

test('another picker error rejects', async () => {
  jest.mocked(pick).mockRejectedValueOnce(new Error('no activity'));

  await expect(documentPicker.pickArchive()).rejects.toThrow('no activity');
});

test('a failed copy rejects with its reason', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'error', sourceUri, copyError: 'ENOSPC' },
    ]);

  await expect(documentPicker.pickArchive()).rejects.toThrow('ENOSPC');
});
