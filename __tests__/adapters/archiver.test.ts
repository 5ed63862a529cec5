import { listContents, unzip, zip } from 'react-native-zip-archive';

import { archiver } from '../../src/adapters/archiver';

jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

test('createArchive zips the source directory', async () => {
  await archiver.createArchive('/export', '/export.zip');

  expect(zip).toHaveBeenCalledWith('/export', '/export.zip');
});

test('extractArchive unzips into the output directory', async () => {
  await archiver.extractArchive('/export.zip', '/restore');

  expect(unzip).toHaveBeenCalledWith('/export.zip', '/restore');
});

test('listEntries reports the uncompressed size', async () => {
  jest.mocked(listContents).mockResolvedValue([
    {
      path: 'a.json',
      size: 900,
      compressedSize: 90,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);

  expect(await archiver.listEntries('/export.zip')).toEqual([
    { path: 'a.json', uncompressedSize: 900, isDirectory: false },
  ]);
});
