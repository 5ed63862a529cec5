import fc from 'fast-check';
import RNFS from 'react-native-fs';

import { fileSystem } from '../../src/adapters/fileSystem';
import { toFilePath, toFileUri } from '../../src/adapters/fileUri';

jest.mock('react-native-fs', () =>
  jest.requireActual('./createFsMock').createFsMock(),
);

afterEach(() => jest.resetAllMocks());

test('temporaryDirectory has no trailing slash', () => {
  expect(fileSystem.temporaryDirectory).toBe('/app/tmp');
});

test('a new directory is excluded from iCloud backup', async () => {
  await fileSystem.createDirectory('/photos');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a missing directory lists no entries', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(false);

  expect(await fileSystem.listDirectory('/photos')).toEqual([]);
});

test('removing a missing path succeeds', async () => {
  jest.mocked(RNFS.unlink).mockRejectedValue(new Error('ENOENT'));
  jest.mocked(RNFS.exists).mockResolvedValue(false);

  await expect(fileSystem.removePath('/a.jpg')).resolves.toBeUndefined();
});

test('a failed removal of an existing path rejects', async () => {
  jest.mocked(RNFS.unlink).mockRejectedValue(new Error('EACCES'));
  jest.mocked(RNFS.exists).mockResolvedValue(true);

  await expect(fileSystem.removePath('/a.jpg')).rejects.toThrow('EACCES');
});

test('a URI encodes reserved characters of the path', () => {
  expect(fileSystem.getUri('/a b/#1.jpg')).toBe('file:///a%20b/%231.jpg');
});

test('toFilePath reverses toFileUri', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      path => toFilePath(toFileUri(path)) === path,
    ),
    { seed: 1 },
  );
});

test('toFilePath rejects a content URI', () => {
  expect(() => toFilePath('content://media/1')).toThrow(
    'expected scheme file://',
  );
});
