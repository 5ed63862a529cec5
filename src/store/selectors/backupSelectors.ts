import { createSelector } from '@reduxjs/toolkit';

import { isExportDue } from '../../domain/backup/exportSchedule';
import { getRestoredSettings } from '../../domain/backup/restoredSettings';
import {
  findRecoverablePhotos,
  planRecordRestore,
  type RecordPlan,
} from '../../domain/backup/restorePlan';
import { flattenRecords } from '../../domain/records';
import type { Backup } from '../../services/backup/openBackupFile';
import type { Settings } from '../../types/settings';
import { selectLastExportedAt } from '../slices/backupSlice';
import { selectNow } from '../slices/clockSlice';
import { selectUnreadableRecordKeys } from '../slices/storageSlice';
import type { RootState } from '../types';
import { selectRecords } from './recordSelectors';

export interface RestorePlan extends RecordPlan {
  recoveredPhotos: string[];
  restoredSettings: Partial<Settings>;
}

export const selectAllRecords = createSelector([selectRecords], flattenRecords);

export const selectIsExportDue = createSelector(
  [selectRecords, selectLastExportedAt, selectNow],
  isExportDue,
);

/** Returns what restoring `backup` would change. Not memoized. */
export function selectRestorePlan(
  state: RootState,
  backup: Backup,
  storedPhotos: readonly string[],
): RestorePlan {
  return {
    ...planRecordRestore(
      backup.records,
      selectAllRecords(state),
      selectUnreadableRecordKeys(state),
    ),
    recoveredPhotos: findRecoverablePhotos(
      backup.records,
      selectAllRecords(state),
      storedPhotos,
    ),
    restoredSettings: getRestoredSettings(
      backup.settings,
      state.settings,
      state.backup.chosenSettingNames,
    ),
  };
}
