import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useConfirmation } from '../../components/feedback/ConfirmationProvider';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDependencies } from '../../ports/dependencies';
import { useRestartApp } from '../../store/RuntimeProvider';

interface StorageErrorScreenProps {
  failure: 'recordsUnreadable' | 'preferencesUnreadable';
}

export function StorageErrorScreen({
  failure,
}: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { databases, logger } = useDependencies();
  const requestConfirmation = useConfirmation();
  const restartApp = useRestartApp();

  // Without this, damaged preferences would lock the family out of its records.
  async function resetPreferences(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('launch.resetPreferences.title'),
      message: t('launch.resetPreferences.message'),
      confirmLabel: t('launch.resetPreferences.confirm'),
    });
    if (isConfirmed) {
      await restartApp(() => databases.preferences.clear()).catch(error =>
        logger.logError('failed to reset preferences', error),
      );
    }
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration="adhesiveBandage"
          title={t(`launch.${failure}.title`)}
          message={t(`launch.${failure}.message`)}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => restartApp(),
          }}
          secondaryAction={
            failure === 'preferencesUnreadable'
              ? {
                  label: t('launch.resetPreferences.action'),
                  onPress: resetPreferences,
                }
              : undefined
          }
        />
      </ScrollContent>
    </Screen>
  );
}
