import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { countConflicts } from '../../domain/backup/restorePlan';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/LocaleProvider';
import { BACKUP_LIMITS } from '../../services/backup/backupFormat';
import type { ScreenProps } from '../../types/navigation';
import { ContentsList } from './ContentsList';
import { DefectBanners } from './DefectBanners';
import { ScreenIntro } from './ScreenIntro';
import { SkippedList } from './SkippedList';
import { useRestore } from './useRestore';

export function RestoreScreen({
  navigation,
  route,
}: ScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { state, isRunning, chooseFile, confirmRestore } = useRestore();
  const isFirstRoute = useNavigationState(
    ({ routes }) => routes[0]?.key === route.key,
  );

  // The first restored record removes First launch from below this screen.
  // Keeping this route's key keeps the outcome on screen, with Home behind it.
  useEffect(() => {
    if (isFirstRoute) {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, route] });
    }
  }, [isFirstRoute, navigation, route]);

  if (!state.preview) {
    return (
      <StackScreen
        title={t('backup.restore.screenTitle')}
        footer={
          <Button
            icon="folder-zip-outline"
            label={t(
              isRunning
                ? 'backup.restore.opening'
                : 'backup.restore.chooseFile',
            )}
            isBusy={isRunning}
            onPress={chooseFile}
          />
        }
      >
        <ScrollContent>
          <EmptyState
            illustration={
              state.status === 'idle' ? 'parcel' : 'adhesiveBandage'
            }
            title={t(`backup.restore.${state.status}.title`)}
            message={t(`backup.restore.${state.status}.message`, BACKUP_LIMITS)}
          />
          {state.status !== 'idle' && (
            <Banner
              tone="info"
              icon="shield-check-outline"
              message={t('backup.restore.unchanged')}
            />
          )}
        </ScrollContent>
      </StackScreen>
    );
  }

  const { preview } = state;
  const { backup, plan } = preview;
  const includesSettings = Object.keys(plan.restoredSettings).length > 0;
  const hasChanges =
    includesSettings ||
    plan.addedRecords.length > 0 ||
    plan.recoveredPhotos.length > 0;
  const pendingStage = hasChanges ? 'ready' : 'nothingToAdd';
  const stage = state.status === 'restored' ? 'restored' : pendingStage;
  const conflictCount = countConflicts(plan);
  const date = formatDate(toCalendarDate(backup.exportedAt), 'full');

  return (
    <StackScreen
      title={t('backup.restore.screenTitle')}
      footer={
        <>
          {state.status === 'restoreFailed' && (
            <Banner
              tone="error"
              icon="alert-circle"
              message={t('backup.restore.failed')}
            />
          )}
          {stage === 'ready' ? (
            <Button
              icon="backup-restore"
              label={t(
                isRunning ? 'backup.restore.running' : 'backup.restore.action',
              )}
              isBusy={isRunning}
              onPress={() => confirmRestore(preview)}
            />
          ) : (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      {/* The key returns to the top, where the outcome is. */}
      <ScrollContent key={stage}>
        <ScreenIntro
          illustration={stage === 'restored' ? 'sparklingHeart' : 'parcel'}
          title={t(`backup.restore.${stage}.title`)}
          message={t(`backup.restore.${stage}.message`, { date })}
        />
        {conflictCount > 0 && (
          <Banner
            tone="warning"
            icon="alert-outline"
            message={t('backup.restore.conflicts', { count: conflictCount })}
          />
        )}
        <DefectBanners {...backup.defects} />
        {hasChanges && (
          <ContentsList
            title={t(
              stage === 'restored'
                ? 'backup.restore.added'
                : 'backup.restore.toAdd',
            )}
            records={plan.addedRecords}
            recoveredPhotoCount={plan.recoveredPhotos.length}
            includesSettings={includesSettings}
          />
        )}
        <SkippedList skipCounts={plan.skipCounts} />
      </ScrollContent>
    </StackScreen>
  );
}
