import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../components/feedback/ConfirmationProvider';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  backupExplained,
  selectNeedsBackupNote,
} from '../store/slices/backupSlice';

/** Says once, when the first diary entry is saved, that no cloud backup holds it. */
export function useBackupNote(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const needsBackupNote = useAppSelector(selectNeedsBackupNote);
  const hasEntries = useAppSelector(
    state => state.records.diaryEntry.length > 0,
  );
  const [hadEntriesAtMount] = useState(hasEntries);
  const isNoteDue = needsBackupNote && hasEntries && !hadEntriesAtMount;

  const showNote = useEffectEvent(async () => {
    dispatch(backupExplained());
    const isConfirmed = await requestConfirmation({
      title: t('backup.note.title'),
      message: t('backup.note.message'),
      confirmLabel: t('backup.note.confirm'),
      cancelLabel: t('backup.note.cancel'),
    });
    if (isConfirmed) {
      navigation.navigate('Export');
    }
  });

  useEffect(() => {
    if (isNoteDue) {
      showNote();
    }
  }, [isNoteDue]);
}
