import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry } from '../../src/ports/files';
import { BACKUP_LIMITS } from '../../src/services/backup/backupFormat';
import { buildChild } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';
import {
  buildBackupBytes,
  createThunkPhone,
  openBytes,
  type ThunkPhone,
} from '../support/thunkPhone';

let validBytes: Uint8Array;
let phone: ThunkPhone;

beforeEach(async () => {
  validBytes = await buildBackupBytes(FULL_FAMILY);
  phone = await createThunkPhone({
    records: { profile: [buildChild({ photoUri: 'own.jpg' })] },
  });
});

function editFile(path: string, editText: (text: string) => string) {
  const files = unzipSync(validBytes);
  const text = editText(strFromU8(files[path] ?? new Uint8Array()));
  return zipSync({ ...files, [path]: strToU8(text) });
}

function addFile(path: string) {
  return editFile(path, () => 'content');
}

function editManifest(fields: object) {
  return editFile('manifest.json', text =>
    JSON.stringify({ ...JSON.parse(text), ...fields }),
  );
}

function omitFile(path: string) {
  return zipSync(
    unzipSync(validBytes, { filter: ({ name }) => name !== path }),
  );
}

describe.each([
  ['a truncated file', 'damaged', () => validBytes.slice(0, -40)],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['a text file', 'damaged', () => strToU8('Dear diary')],
  [
    'another app’s zip',
    'foreign',
    () => zipSync({ 'notes.txt': strToU8('a') }),
  ],
  [
    'another app’s manifest',
    'foreign',
    () => editManifest({ format: 'other' }),
  ],
  [
    'a newer version',
    'newerVersion',
    () => editManifest({ formatVersion: 2, settings: null }),
  ],
  [
    'a cut-off manifest',
    'damaged',
    () => editFile('manifest.json', text => text.slice(0, 50)),
  ],
  [
    'invalid settings',
    'damaged',
    () => editManifest({ settings: { reminderHour: 99 } }),
  ],
  [
    'a cut-off record',
    'damaged',
    () => editFile('records.jsonl', text => text.slice(0, -20)),
  ],
  ['a missing records file', 'damaged', () => omitFile('records.jsonl')],
  ['a missing photo', 'damaged', () => omitFile('photos/smile-1.jpg')],
  [
    'a record with a path for a photo name',
    'damaged',
    () =>
      editFile('records.jsonl', text => text.replace('smile-1', '../smile-1')),
  ],
  [
    'an entry in a parent directory',
    'unsafePath',
    () => addFile('photos/../../own.jpg'),
  ],
  ['an entry with backslashes', 'unsafePath', () => addFile('..\\own.jpg')],
  [
    'an absolute entry',
    'unsafePath',
    () => addFile('/documents/photos/own.jpg'),
  ],
])('%s', (_description, expectedReason, buildBytes) => {
  test(`is refused as ${expectedReason}`, async () => {
    await expect(openBytes(phone, buildBytes())).rejects.toMatchObject({
      reason: expectedReason,
    });
  });

  test('changes no record and leaves no file', async () => {
    const storedData = [phone.databases.records.values, phone.fileSystem.files];
    const expectedData = storedData.map(
      values => new Map<string, unknown>(values),
    );
    await Promise.allSettled([openBytes(phone, buildBytes())]);
    expect(storedData).toEqual(expectedData);
  });
});

function buildEntry(path: string, uncompressedSize = 1): ArchiveEntry {
  return { path, uncompressedSize, isDirectory: false };
}

test.each([
  [
    'totalGigabytes',
    [buildEntry('photos/a.jpg', BACKUP_LIMITS.totalGigabytes * 1e9)],
  ],
  [
    'textMegabytes',
    [buildEntry('records.jsonl', BACKUP_LIMITS.textMegabytes * 1e6)],
  ],
  [
    'entryCount',
    Array(BACKUP_LIMITS.entryCount).fill(buildEntry('photos/a.jpg')),
  ],
])('a file past %s is refused before extraction', async (_limit, entries) => {
  jest
    .spyOn(phone.archiver, 'listEntries')
    .mockResolvedValue([buildEntry('manifest.json'), ...entries]);
  const extractArchive = jest.spyOn(phone.archiver, 'extractArchive');
  await expect(openBytes(phone, validBytes)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(extractArchive).not.toHaveBeenCalled();
});

test('a photo that is extracted only in part is detected', async () => {
  const { extractArchive } = phone.archiver;
  phone.archiver.extractArchive = async (archivePath, outputDirectory) => {
    await extractArchive(archivePath, outputDirectory);
    await phone.fileSystem.writeText(
      `${outputDirectory}/photos/smile-1.jpg`,
      'ph',
    );
  };
  await expect(openBytes(phone, validBytes)).rejects.toThrow(
    'extracted 2 bytes',
  );
});

test('a file that is cut off at any length is refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), async length => {
      await expect(
        openBytes(phone, validBytes.slice(0, length)),
      ).rejects.toMatchObject({ reason: 'damaged' });
    }),
    { seed: 1, numRuns: 50 },
  );
});
