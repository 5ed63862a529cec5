import { DAY_MS } from '../../domain/calendarDate';
import { splitIntoBatches } from '../../domain/collections';
import { getPhotoFileNames } from '../../domain/records';
import type { ShareResult } from '../../ports/externalApps';
import {
  discardExport,
  type BackupFile,
} from '../../services/backup/createBackupFile';
import {
  closeBackup,
  openBackupFile,
  type Backup,
} from '../../services/backup/openBackupFile';
import {
  assignPhotoNames,
  copyRestoredPhotos,
  recoverPhotos,
  type RestoredRecord,
} from '../../services/backup/restorePhotos';
import { listPhotos } from '../../services/photoFiles';
import { MAX_BATCH_SIZE } from '../../services/recordRepository';
import {
  selectAllRecords,
  selectRestorePlan,
  type RestorePlan,
} from '../selectors/backupSelectors';
import {
  backupExplained,
  recordsExported,
  selectLastExportedAt,
} from '../slices/backupSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { discardUnsavedPhotos, saveRecords } from './recordThunks';

/** On Android, the receiving app reads the file after `shareFile` has resolved. */
const EXPORT_RETENTION_MS = DAY_MS;

export function shareBackupFile(
  file: BackupFile,
): AppThunk<Promise<ShareResult>> {
  return async (dispatch, _getState, { shareSheet }) => {
    const result = await shareSheet.shareFile(file.path, 'application/zip');
    if (result === 'shared') {
      dispatch(recordsExported(file.exportedAt));
    }
    return result;
  };
}

/** Removes an expired export and the files of an interrupted restore. Never rejects. */
export function removeStaleBackupFiles(): AppThunk {
  return async (_dispatch, getState, dependencies) => {
    const lastExportedAt = selectLastExportedAt(getState()) ?? 0;
    // The absolute value also expires it after the clock was set back.
    const ageMs = Math.abs(dependencies.clock.getNow() - lastExportedAt);
    if (ageMs >= EXPORT_RETENTION_MS) {
      await discardExport(dependencies);
    }
    await closeBackup(dependencies);
  };
}

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

/** Opens the file that the user picks; null when they cancel. Changes no data. */
export function pickBackup(): AppThunk<Promise<RestorePreview | null>> {
  return async (_dispatch, getState, dependencies) => {
    const archivePath = await dependencies.documentPicker.pickArchive();
    if (archivePath === null) {
      return null;
    }
    const backup = await openBackupFile(dependencies, archivePath);
    const storedPhotos = await listPhotos(dependencies.fileSystem);
    return {
      backup,
      plan: selectRestorePlan(getState(), backup, storedPhotos),
    };
  };
}

/** Writes the photos, then the records that name them. */
function restoreBatch(batch: readonly RestoredRecord[]): AppThunk {
  return async (dispatch, _getState, { fileSystem }) => {
    const photoCopies = batch.flatMap(item => item.photoCopies);
    try {
      await copyRestoredPhotos(fileSystem, photoCopies);
      await dispatch(saveRecords(batch.map(item => item.record)));
    } catch (error) {
      const fileNames = photoCopies.map(copy => copy.destinationName);
      await dispatch(discardUnsavedPhotos(fileNames));
      throw error;
    }
  };
}

/**
 * Adds what the phone lacks. After a rejection or a crash, the batches already
 * written stay, and restoring the same backup again adds the rest.
 */
export function restoreBackup(backup: Backup): AppThunk {
  return async (dispatch, getState, { fileSystem }) => {
    const storedPhotos = await listPhotos(fileSystem);
    const phoneRecords = selectAllRecords(getState());
    const plan = selectRestorePlan(getState(), backup, storedPhotos);
    const restoredRecords = assignPhotoNames(plan.addedRecords, [
      ...phoneRecords.flatMap(getPhotoFileNames),
      ...storedPhotos,
    ]);

    dispatch(backupExplained());
    for (const batch of splitIntoBatches(restoredRecords, MAX_BATCH_SIZE)) {
      await dispatch(restoreBatch(batch));
    }
    await recoverPhotos(fileSystem, plan.recoveredPhotos);
    dispatch(settingsChanged(plan.restoredSettings));
    // On a new phone, the restored file is the latest export of every record.
    if (phoneRecords.length === 0) {
      dispatch(recordsExported(backup.exportedAt));
    }
  };
}
