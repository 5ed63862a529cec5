import { splitIntoBatches } from '../../domain/collections';
import {
  flattenRecords,
  getPhotoFileNames,
  getReplacedRecords,
} from '../../domain/records';
import { removeOrphanPhotos, removePhotos } from '../../services/photoFiles';
import {
  MAX_BATCH_SIZE,
  readRecords,
  removeRecordBatch,
  writeRecords,
} from '../../services/recordRepository';
import type { TaggedRecord } from '../../types/records';
import {
  recordsDeleted,
  recordsLoaded,
  recordsSaved,
} from '../slices/recordsSlice';
import { recordsReadFailed } from '../slices/storageSlice';
import type { AppThunk, RootState } from '../types';

export function loadRecords(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { databases, logger } = dependencies;
    try {
      const { records, unreadableKeys } = await readRecords(databases.records);
      if (unreadableKeys.length > 0) {
        // An unreadable record may refer to any photo, so none counts as an orphan.
        logger.logError(`unreadable records: ${unreadableKeys.join(', ')}`);
      } else {
        await removeOrphanPhotos(
          dependencies,
          new Set(records.flatMap(getPhotoFileNames)),
        );
      }
      dispatch(recordsLoaded({ records, unreadableKeys }));
    } catch (error) {
      logger.logError('failed to read records', error);
      dispatch(recordsReadFailed());
    }
  };
}

/** Returns the photos of the stored versions that `records` no longer refer to. */
function getDroppedPhotos(
  state: RootState,
  records: readonly TaggedRecord[],
): string[] {
  const currentPhotos = new Set(records.flatMap(getPhotoFileNames));
  return getReplacedRecords(state.records, records)
    .flatMap(getPhotoFileNames)
    .filter(fileName => !currentPhotos.has(fileName));
}

/** Inserts or replaces `records`. Rejects, with nothing changed, when the write fails. */
export function saveRecords(records: readonly TaggedRecord[]): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const droppedPhotos = getDroppedPhotos(getState(), records);
    await writeRecords(dependencies.databases.records, records);
    dispatch(recordsSaved(records));
    await removePhotos(dependencies, droppedPhotos);
  };
}

/** Deletes `records` in order, each before its photos. Rejects when a write fails. */
export function deleteRecords(records: readonly TaggedRecord[]): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    for (const batch of splitIntoBatches(records, MAX_BATCH_SIZE)) {
      await removeRecordBatch(dependencies.databases.records, batch);
      dispatch(recordsDeleted(batch));
      await removePhotos(dependencies, batch.flatMap(getPhotoFileNames));
    }
  };
}

/** Removes those of a closed draft's `fileNames` that no saved record refers to. */
export function discardUnsavedPhotos(fileNames: readonly string[]): AppThunk {
  return (_dispatch, getState, dependencies) => {
    const savedPhotos = new Set(
      flattenRecords(getState().records).flatMap(getPhotoFileNames),
    );
    return removePhotos(
      dependencies,
      fileNames.filter(fileName => !savedPhotos.has(fileName)),
    );
  };
}
