import { useEffect, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import {
  BackupFileError,
  type RefusalReason,
} from '../../services/backup/backupFormat';
import { closeBackup } from '../../services/backup/openBackupFile';
import { useAppDispatch } from '../../store/hooks';
import {
  pickBackup,
  restoreBackup,
  type RestorePreview,
} from '../../store/thunks/backupThunks';
import { useExclusiveTask } from './useExclusiveTask';

type RestoreState =
  | { status: 'idle' | 'openFailed' | RefusalReason; preview?: undefined }
  | {
      status: 'opened' | 'restoreFailed' | 'restored';
      preview: RestorePreview;
    };

interface Restore {
  state: RestoreState;
  isRunning: boolean;
  chooseFile: () => void;
  confirmRestore: (preview: RestorePreview) => void;
}

export function useRestore(): Restore {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  useEffect(
    () => () => {
      closeBackup(dependencies);
    },
    [dependencies],
  );

  async function openPickedFile(): Promise<void> {
    try {
      const preview = await dispatch(pickBackup());
      if (preview) {
        setState({ status: 'opened', preview });
      }
    } catch (error) {
      dependencies.logger.logError('failed to open a backup', error);
      setState({
        status: error instanceof BackupFileError ? error.reason : 'openFailed',
      });
    }
  }

  async function applyBackup(preview: RestorePreview): Promise<void> {
    setState({ status: 'opened', preview });
    try {
      await dispatch(restoreBackup(preview.backup));
      setState({ status: 'restored', preview });
    } catch (error) {
      dependencies.logger.logError('failed to restore a backup', error);
      setState({ status: 'restoreFailed', preview });
    }
  }

  return {
    state,
    isRunning,
    chooseFile: () => runTask(openPickedFile),
    confirmRestore: preview => runTask(() => applyBackup(preview)),
  };
}
