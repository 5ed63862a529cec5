import { splitIntoBatches } from '../../../src/domain/collections';
import { flattenRecords, getPhotoFileNames } from '../../../src/domain/records';
import { getPhotoPath } from '../../../src/services/photoFiles';
import {
  MAX_BATCH_SIZE,
  writeRecords,
} from '../../../src/services/recordRepository';
import { serializeState } from '../../../src/store/persistence';
import type { RecordCollections } from '../../../src/types/records';
import { DEFAULT_SETTINGS, type Settings } from '../../../src/types/settings';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';
import { drawTextPhoto, type DrawPhoto } from '../../fakes/fakePhotos';

export interface PhoneContents {
  records?: Partial<RecordCollections>;
  settings?: Partial<Settings>;
}

/** Stores `contents` as the app would have, with a file for each photo that a record names. */
export async function seedPhone(
  { databases, fileSystem }: Pick<FakeDependencies, 'databases' | 'fileSystem'>,
  contents: PhoneContents,
  drawPhoto: DrawPhoto = drawTextPhoto,
): Promise<void> {
  const records = flattenRecords(contents.records ?? {});
  for (const [photoIndex, fileName] of records
    .flatMap(getPhotoFileNames)
    .entries()) {
    fileSystem.files.set(
      getPhotoPath(fileSystem, fileName),
      await drawPhoto(photoIndex),
    );
  }
  for (const batch of splitIntoBatches(records, MAX_BATCH_SIZE)) {
    await writeRecords(databases.records, batch);
  }
  if (contents.settings) {
    await databases.preferences.setItem(
      'settings',
      serializeState({ ...DEFAULT_SETTINGS, ...contents.settings }),
    );
  }
}
