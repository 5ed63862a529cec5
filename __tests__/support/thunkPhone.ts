import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import {
  seedPhone,
  type PhoneContents,
} from '../../dev/sampleContent/families/seedPhone';
import { createBackupFile } from '../../src/services/backup/createBackupFile';
import { createAppStore } from '../../src/store/createAppStore';
import { pickBackup, restoreBackup } from '../../src/store/thunks/backupThunks';
import { loadRecords } from '../../src/store/thunks/recordThunks';
import type { AppStore } from '../../src/store/types';
import { NOW } from './factories';

/** A store with its records loaded, without an interface, listeners or a server. */
export type ThunkPhone = FakeDependencies &
  Pick<AppStore, 'dispatch' | 'getState'>;

export async function createThunkPhone(
  contents: PhoneContents = {},
): Promise<ThunkPhone> {
  const dependencies = createFakeDependencies({ serverUrl: '', now: NOW });
  await seedPhone(dependencies, contents);
  const { dispatch, getState } = createAppStore(dependencies);
  await dispatch(loadRecords());
  return { ...dependencies, dispatch, getState };
}

export async function exportBytes(phone: ThunkPhone) {
  const { path } = await createBackupFile(phone, phone.getState().settings);
  return phone.fileSystem.readBytes(path);
}

/** Returns the file that another phone with `records` would export. */
export async function buildBackupBytes(records: PhoneContents['records']) {
  return exportBytes(await createThunkPhone({ records }));
}

export async function openBytes(phone: ThunkPhone, bytes: Uint8Array) {
  phone.documentPicker.pickedBytes = bytes;
  const preview = await phone.dispatch(pickBackup());
  if (!preview) {
    throw new Error('pickBackup returned null; expected a preview');
  }
  return preview;
}

export async function restoreBytes(phone: ThunkPhone, bytes: Uint8Array) {
  const preview = await openBytes(phone, bytes);
  await phone.dispatch(restoreBackup(preview.backup));
  return preview;
}
