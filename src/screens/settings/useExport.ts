import { useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { ShareResult } from '../../ports/externalApps';
import { BackupFileError } from '../../services/backup/backupFormat';
import {
  createBackupFile,
  type BackupDefects,
} from '../../services/backup/createBackupFile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { shareBackupFile } from '../../store/thunks/backupThunks';
import { useExclusiveTask } from './useExclusiveTask';

type ExportState =
  | { status: 'idle' | 'failed' | 'tooLarge' }
  | { status: ShareResult; defects: BackupDefects };

interface Export {
  state: ExportState;
  isRunning: boolean;
  exportBackup: () => void;
}

export function useExport(): Export {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { isRunning, runTask } = useExclusiveTask();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function createAndShareFile(): Promise<void> {
    setState({ status: 'idle' });
    try {
      const file = await createBackupFile(dependencies, settings);
      const status = await dispatch(shareBackupFile(file));
      setState({ status, defects: file.defects });
    } catch (error) {
      dependencies.logger.logError('failed to export a backup', error);
      const isTooLarge =
        error instanceof BackupFileError && error.reason === 'tooLarge';
      setState({ status: isTooLarge ? 'tooLarge' : 'failed' });
    }
  }

  return { state, isRunning, exportBackup: () => runTask(createAndShareFile) };
}
