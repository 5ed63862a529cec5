import { strFromU8, unzipSync } from 'fflate';

import { DAY_MS, HOUR_MS } from '../../src/domain/calendarDate';
import { createBackupFile } from '../../src/services/backup/createBackupFile';
import { MAX_BATCH_SIZE } from '../../src/services/recordRepository';
import { selectLastExportedAt } from '../../src/store/slices/backupSlice';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import {
  removeStaleBackupFiles,
  shareBackupFile,
} from '../../src/store/thunks/backupThunks';
import { loadRecords, saveRecords } from '../../src/store/thunks/recordThunks';
import { buildChild, buildDiaryEntry, NOW } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';
import { readRecordsWithPhotos } from '../support/storedData';
import {
  buildBackupBytes,
  createThunkPhone,
  exportBytes,
  restoreBytes,
  type ThunkPhone,
} from '../support/thunkPhone';

const ENTRY_KEY = 'diaryEntry:first-smile';
const PHOTO_PATH = '/documents/photos/smile-1.jpg';
const TRUNCATED_JSON = '{"schemaVersion":1,"kind":"diaryEn';

let oldPhone: ThunkPhone;
let newPhone: ThunkPhone;

beforeEach(async () => {
  oldPhone = await createThunkPhone({ records: FULL_FAMILY });
  newPhone = await createThunkPhone();
});

function exportFile() {
  return createBackupFile(oldPhone, oldPhone.getState().settings);
}

async function transferBackup() {
  return restoreBytes(newPhone, await exportBytes(oldPhone));
}

describe('an export', () => {
  test('leaves only the zip file in the temporary directory', async () => {
    const { path } = await exportFile();
    const paths = [...oldPhone.fileSystem.files.keys()];
    expect(paths.filter(other => other.startsWith('/temporary'))).toEqual([
      path,
    ]);
  });

  test('that a restore would refuse as too large is rejected', async () => {
    jest
      .spyOn(oldPhone.archiver, 'listEntries')
      .mockResolvedValue([
        { path: 'manifest.json', uncompressedSize: 17e9, isDirectory: false },
      ]);
    await expect(exportFile()).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test.each([
    ['stays at a launch an hour after sharing', HOUR_MS, true],
    ['is removed at a launch a day after sharing', DAY_MS, false],
  ])('%s', async (_description, elapsedMs, isExpected) => {
    const file = await exportFile();
    await oldPhone.dispatch(shareBackupFile(file));
    oldPhone.clock.setNow(NOW + elapsedMs);
    await oldPhone.dispatch(removeStaleBackupFiles());
    expect(oldPhone.fileSystem.files.has(file.path)).toBe(isExpected);
  });
});

describe('a missing photo file', () => {
  beforeEach(() => oldPhone.fileSystem.removePath(PHOTO_PATH));

  test('is reported by the export', async () => {
    expect((await exportFile()).defects.missingPhotoCount).toBe(1);
  });

  test('is reported by the restore', async () => {
    const { backup } = await transferBackup();
    expect(backup.defects.missingPhotoCount).toBe(1);
  });

  test('is dropped from its restored record', async () => {
    await transferBackup();
    expect(newPhone.getState().records.diaryEntry).toEqual([
      { ...FULL_FAMILY.diaryEntry[0], photoUris: ['smile-2.jpg'] },
    ]);
  });
});

describe('an unreadable stored record', () => {
  test('is exported verbatim', async () => {
    oldPhone.databases.records.values.set(ENTRY_KEY, TRUNCATED_JSON);
    const files = unzipSync(await exportBytes(oldPhone));
    const manifest = JSON.parse(strFromU8(files['manifest.json']));
    expect(manifest.unreadableRecords).toEqual({ [ENTRY_KEY]: TRUNCATED_JSON });
  });

  test('has its photos exported', async () => {
    oldPhone.databases.records.values.set(ENTRY_KEY, TRUNCATED_JSON);
    const files = unzipSync(await exportBytes(oldPhone));
    expect(Object.keys(files)).toContain('photos/smile-1.jpg');
  });

  test('in a backup is reported', async () => {
    oldPhone.databases.records.values.set(ENTRY_KEY, TRUNCATED_JSON);
    const { backup } = await transferBackup();
    expect(backup.defects.unreadableRecordCount).toBe(1);
  });

  test('is not overwritten by a restore', async () => {
    newPhone.databases.records.values.set(ENTRY_KEY, TRUNCATED_JSON);
    await newPhone.dispatch(loadRecords());
    await transferBackup();
    expect(newPhone.databases.records.values.get(ENTRY_KEY)).toBe(
      TRUNCATED_JSON,
    );
  });
});

describe('when a photo name is in use', () => {
  beforeEach(() => newPhone.fileSystem.writeText(PHOTO_PATH, 'own photo'));

  test('the phone’s file stays', async () => {
    await transferBackup();
    expect(await newPhone.fileSystem.readText(PHOTO_PATH)).toBe('own photo');
  });

  test('the restored record has the backup’s bytes', async () => {
    await transferBackup();
    const { photos } = (await readRecordsWithPhotos(newPhone))[ENTRY_KEY];
    expect(photos[0]).toEqual(oldPhone.fileSystem.readBytes(PHOTO_PATH));
  });
});

describe('restored settings', () => {
  beforeEach(() => {
    oldPhone.dispatch(settingsChanged({ ward: 'kita', reminderHour: 7 }));
  });

  test('replace the defaults', async () => {
    await transferBackup();
    expect(newPhone.getState().settings).toEqual(oldPhone.getState().settings);
  });

  test('leave a value that the user chose', async () => {
    newPhone.dispatch(settingsChanged({ ward: 'teine' }));
    await transferBackup();
    expect(newPhone.getState().settings).toMatchObject({
      ward: 'teine',
      reminderHour: 7,
    });
  });

  test('leave a default that the user chose', async () => {
    newPhone.dispatch(settingsChanged({ ward: undefined }));
    await transferBackup();
    expect(newPhone.getState().settings.ward).toBeUndefined();
  });
});

describe('a restore', () => {
  test('brings back the lost photo of a record that the phone still has', async () => {
    const expectedData = await readRecordsWithPhotos(oldPhone);
    const bytes = await exportBytes(oldPhone);
    await oldPhone.fileSystem.removePath(PHOTO_PATH);
    await restoreBytes(oldPhone, bytes);
    expect(await readRecordsWithPhotos(oldPhone)).toEqual(expectedData);
  });

  test('leaves out a photo that the user has since removed from its entry', async () => {
    const bytes = await exportBytes(oldPhone);
    const record = { ...FULL_FAMILY.diaryEntry[0], photoUris: [] };
    await oldPhone.dispatch(saveRecords([{ kind: 'diaryEntry', record }]));
    await restoreBytes(oldPhone, bytes);
    expect(oldPhone.fileSystem.files.has(PHOTO_PATH)).toBe(false);
  });

  test('changes nothing the second time', async () => {
    function copyData() {
      const { databases, fileSystem, getState } = newPhone;
      return [
        new Map(databases.records.values),
        new Map(fileSystem.files),
        getState(),
      ];
    }
    await transferBackup();
    const expectedData = copyData();
    await transferBackup();
    expect(copyData()).toEqual(expectedData);
  });

  test('on an empty phone takes the file’s date as the last export', async () => {
    newPhone.clock.setNow(NOW + DAY_MS);
    await transferBackup();
    expect(selectLastExportedAt(newPhone.getState())).toBe(NOW);
  });

  test('beside other records does not count as their export', async () => {
    newPhone = await createThunkPhone({ records: { profile: [buildChild()] } });
    await transferBackup();
    expect(selectLastExportedAt(newPhone.getState())).toBeNull();
  });

  test('that was interrupted between batches is completed by the next one', async () => {
    const child = buildChild();
    const records = {
      profile: [child],
      diaryEntry: Array.from({ length: 2 * MAX_BATCH_SIZE + 100 }, (_, index) =>
        buildDiaryEntry(child.id, {
          photoUris: index % 50 === 0 ? [`${index}.jpg`] : [],
        }),
      ),
    };
    const bytes = await buildBackupBytes(records);
    const { setMany } = newPhone.databases.records;
    jest
      .spyOn(newPhone.databases.records, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(restoreBytes(newPhone, bytes)).rejects.toThrow('disk full');
    await restoreBytes(newPhone, bytes);

    expect(await readRecordsWithPhotos(newPhone)).toEqual(
      await readRecordsWithPhotos(await createThunkPhone({ records })),
    );
  });
});
