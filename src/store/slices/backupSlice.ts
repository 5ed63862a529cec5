import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '../../types/common';
import { settingsChanged } from './settingsSlice';

interface BackupState {
  lastExportedAt: Timestamp | null;
  /** Until the user knows that records are not in the phone's cloud backup. */
  needsBackupNote: boolean;
  /** The settings that were set on this phone, which a restore leaves alone. */
  chosenSettingNames: string[];
}

const initialState: BackupState = {
  lastExportedAt: null,
  needsBackupNote: true,
  chosenSettingNames: [],
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    recordsExported(state, action: PayloadAction<Timestamp>) {
      state.lastExportedAt = action.payload;
    },
    backupExplained(state) {
      state.needsBackupNote = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(settingsChanged, (state, { payload }) => {
      state.chosenSettingNames = [
        ...new Set([...state.chosenSettingNames, ...Object.keys(payload)]),
      ];
    });
  },
  selectors: {
    selectLastExportedAt: state => state.lastExportedAt,
    selectNeedsBackupNote: state => state.needsBackupNote,
  },
});

export const { recordsExported, backupExplained } = backupSlice.actions;
export const { selectLastExportedAt, selectNeedsBackupNote } =
  backupSlice.selectors;
