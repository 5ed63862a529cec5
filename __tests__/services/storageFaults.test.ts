import { getOwnerId, getRecordKey } from '../../src/domain/records';
import { deleteAllData } from '../../src/services/deleteAllData';
import { importPhoto } from '../../src/services/photoFiles';
import { selectAllRecords } from '../../src/store/selectors/backupSelectors';
import {
  convertPregnancy,
  deleteProfile,
} from '../../src/store/thunks/profileThunks';
import {
  deleteRecords,
  loadRecords,
  saveRecords,
} from '../../src/store/thunks/recordThunks';
import { buildChild, buildDiaryEntry, TODAY } from '../support/factories';
import { injectFault, type FaultMode } from '../support/faultInjector';
import { FULL_FAMILY } from '../support/fullFamily';
import { readRecordsWithPhotos } from '../support/storedData';
import {
  buildBackupBytes,
  createThunkPhone,
  exportBytes,
  restoreBytes,
  type ThunkPhone,
} from '../support/thunkPhone';

// A constant id makes the runs comparable; no operation generates two that it keeps.
jest.mock('uuid', () => ({ v4: () => 'generated-id' }));

type Operation = (phone: ThunkPhone) => Promise<unknown>;

const [entry] = FULL_FAMILY.diaryEntry;
const sibling = buildChild({ name: 'Sota', avatar: 'fox' });
const siblingRecords = {
  profile: [sibling],
  diaryEntry: [
    buildDiaryEntry(sibling.id, { photoUris: ['park.jpg', 'smile-1.jpg'] }),
  ],
};

const STORE_OPERATIONS: Record<string, Operation> = {
  async 'saving an entry with a replaced photo'(phone) {
    const pickedPath = phone.fileSystem.writeTemporaryFile(
      'jpg',
      Uint8Array.of(1, 2, 3),
    );
    const photoUris = ['smile-1.jpg', await importPhoto(phone, pickedPath)];
    await phone.dispatch(
      saveRecords([{ kind: 'diaryEntry', record: { ...entry, photoUris } }]),
    );
  },
  'deleting an entry': ({ dispatch }) =>
    dispatch(deleteRecords([{ kind: 'diaryEntry', record: entry }])),
  'deleting a profile': ({ dispatch }) =>
    dispatch(deleteProfile(FULL_FAMILY.profile[0])),
  'converting a pregnancy to twins': ({ dispatch }) =>
    dispatch(convertPregnancy(TODAY, { name: 'Ao' }, { name: 'Midori' })),
  exporting: exportBytes,
  restoring: async phone =>
    restoreBytes(phone, await buildBackupBytes(siblingRecords)),
};

const OPERATIONS = { ...STORE_OPERATIONS, 'deleting all data': deleteAllData };

async function runWithFault(
  operation: Operation,
  callIndex: number,
  mode: FaultMode,
) {
  const phone = await createThunkPhone({ records: FULL_FAMILY });
  const initialData = await readRecordsWithPhotos(phone);
  const fault = injectFault(phone, callIndex, mode);
  const [{ status }] = await Promise.allSettled([operation(phone)]);
  const callCount = fault.getCallCount();
  const shownRecords = selectAllRecords(phone.getState());

  // The next launch also removes the photos that it takes for orphans.
  fault.removeFault();
  await phone.dispatch(loadRecords());
  const storedData = await readRecordsWithPhotos(phone);
  return { status, callCount, initialData, shownRecords, storedData };
}

/** Runs `operation` on a fresh phone once for each of its calls, failing that call. */
async function runWithEachFault(operation: Operation, mode: FaultMode) {
  const cleanRun = await runWithFault(operation, Infinity, mode);
  expect(cleanRun.status).toBe('fulfilled');
  expect(cleanRun.callCount).toBeGreaterThan(0);
  const runs = await Promise.all(
    Array.from({ length: cleanRun.callCount }, (_, callIndex) =>
      runWithFault(operation, callIndex, mode),
    ),
  );
  return { runs, completedData: cleanRun.storedData };
}

describe.each<FaultMode>(['once', 'fromThenOn'])(
  'each call failing %s',
  mode => {
    describe.each(Object.entries(OPERATIONS))(
      'while %s',
      (_name, operation) => {
        test('leaves the records and their photos unchanged or fully changed', async () => {
          const { runs, completedData } = await runWithEachFault(
            operation,
            mode,
          );
          for (const { initialData, storedData } of runs) {
            expect([initialData, completedData]).toContainEqual(storedData);
          }
        });

        test('confirms only a stored change', async () => {
          const { runs, completedData } = await runWithEachFault(
            operation,
            mode,
          );
          const confirmedData = runs
            .filter(run => run.status === 'fulfilled')
            .map(run => run.storedData);
          expect(confirmedData).toEqual(confirmedData.map(() => completedData));
        });

        test('leaves no record that names a missing photo', async () => {
          const { runs } = await runWithEachFault(operation, mode);
          const photos = runs
            .flatMap(run => Object.values(run.storedData))
            .flatMap(item => item.photos);
          expect(photos).not.toContain(undefined);
        });

        test('leaves no record without its profile', async () => {
          const { runs } = await runWithEachFault(operation, mode);
          const missingOwnerIds = runs.flatMap(({ storedData }) =>
            Object.values(storedData)
              .map(getOwnerId)
              .filter(ownerId => ownerId && !storedData[`profile:${ownerId}`]),
          );
          expect(missingOwnerIds).toEqual([]);
        });
      },
    );

    test.each(Object.entries(STORE_OPERATIONS))(
      'while %s leaves the store equal to storage',
      async (_name, operation) => {
        const { runs } = await runWithEachFault(operation, mode);
        for (const { shownRecords, storedData } of runs) {
          const expectedEntries = shownRecords.map(record => [
            getRecordKey(record),
            { ...record, photos: expect.any(Array) },
          ]);
          expect(storedData).toEqual(Object.fromEntries(expectedEntries));
        }
      },
    );
  },
);
