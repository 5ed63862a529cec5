import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDependencies } from '../../ports/dependencies';
import { useRestartApp } from '../../store/RuntimeProvider';

export function RenderErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { databases, logger } = useDependencies();
  const restartApp = useRestartApp();

  // The cache is the only stored data that is read without validation.
  function clearCache(): void {
    restartApp(() => databases.cache.clear()).catch(error =>
      logger.logError('failed to clear the feed cache', error),
    );
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration="adhesiveBandage"
          title={t('launch.renderError.title')}
          message={t('launch.renderError.message')}
          action={{
            label: t('launch.renderError.restart'),
            icon: 'refresh',
            onPress: () => restartApp(),
          }}
          secondaryAction={{
            label: t('launch.renderError.clearCache'),
            onPress: clearCache,
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
