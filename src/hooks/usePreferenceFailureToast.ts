import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/ToastProvider';
import { useAppSelector } from '../store/hooks';
import { selectPreferenceWriteFailureCount } from '../store/slices/storageSlice';

/** Preferences are written in the background, so no screen can report a failure itself. */
export function usePreferenceFailureToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const failureCount = useAppSelector(selectPreferenceWriteFailureCount);
  const reportFailure = useEffectEvent(() =>
    showToast({ tone: 'error', message: t('common.failures.preferences') }),
  );

  useEffect(() => {
    if (failureCount > 0) {
      reportFailure();
    }
  }, [failureCount]);
}
