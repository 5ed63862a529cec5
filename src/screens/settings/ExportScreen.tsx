import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { BACKUP_LIMITS } from '../../services/backup/backupFormat';
import { useAppSelector } from '../../store/hooks';
import { selectAllRecords } from '../../store/selectors/backupSelectors';
import { selectUnreadableRecordKeys } from '../../store/slices/storageSlice';
import type { ScreenProps } from '../../types/navigation';
import { ContentsList } from './ContentsList';
import { DefectBanners } from './DefectBanners';
import { ScreenIntro } from './ScreenIntro';
import { useExport } from './useExport';

export function ExportScreen({
  navigation,
}: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const records = useAppSelector(selectAllRecords);
  const unreadableKeys = useAppSelector(selectUnreadableRecordKeys);
  const { state, isRunning, exportBackup } = useExport();
  const title = t('backup.export.title');

  if (records.length === 0 && unreadableKeys.length === 0) {
    return (
      <StackScreen title={title}>
        <ScrollContent>
          <EmptyState
            illustration="parcel"
            title={t('backup.export.empty.title')}
            message={t('backup.export.empty.message')}
            action={{
              label: t('profiles.add.child'),
              icon: 'plus',
              onPress: () => navigation.navigate('ChildEditor'),
            }}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  if (state.status === 'shared') {
    return (
      <StackScreen
        title={title}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ScrollContent key="shared">
          <DefectBanners {...state.defects} />
          <EmptyState
            illustration="sparklingHeart"
            title={t('backup.export.shared.title')}
            message={t('backup.export.shared.message')}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      footer={
        <>
          {state.status !== 'idle' && (
            <Banner
              tone={state.status === 'cancelled' ? 'warning' : 'error'}
              icon="alert-circle"
              message={t(`backup.export.${state.status}`, BACKUP_LIMITS)}
            />
          )}
          <Button
            icon="tray-arrow-up"
            label={t(
              isRunning ? 'backup.export.running' : 'backup.export.action',
            )}
            isBusy={isRunning}
            onPress={exportBackup}
          />
        </>
      }
    >
      <ScrollContent>
        <ScreenIntro
          illustration="parcel"
          title={t('backup.export.intro.title')}
          message={t('backup.export.intro.message')}
        />
        <Banner
          tone="info"
          icon="lock-open-outline"
          message={t('backup.export.unencrypted')}
        />
        <ContentsList
          title={t('backup.export.contents')}
          records={records}
          includesSettings
        />
      </ScrollContent>
    </StackScreen>
  );
}
