import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import {
  getPhotoFileNames,
  getRecordKey,
  groupRecords,
} from '../../src/domain/records';
import { getPhotoPath } from '../../src/services/photoFiles';
import { readRecords } from '../../src/services/recordRepository';

/** Returns what the next launch would read. */
export async function readStoredRecords({ databases }: FakeDependencies) {
  return groupRecords((await readRecords(databases.records)).records);
}

/** Returns each stored record by key, with its photos' bytes; undefined for a missing file. */
export async function readRecordsWithPhotos({
  databases,
  fileSystem,
}: FakeDependencies) {
  const { records } = await readRecords(databases.records);
  return Object.fromEntries(
    records.map(tagged => {
      const photos = getPhotoFileNames(tagged).map(fileName =>
        fileSystem.files.get(getPhotoPath(fileSystem, fileName)),
      );
      return [getRecordKey(tagged), { ...tagged, photos }];
    }),
  );
}
