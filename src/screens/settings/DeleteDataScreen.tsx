import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/feedback/ConfirmationProvider';
import { useToast } from '../../components/feedback/ToastProvider';
import { Illustration } from '../../components/Illustration';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useDependencies } from '../../ports/dependencies';
import { deleteAllData } from '../../services/deleteAllData';
import { useAppSelector } from '../../store/hooks';
import { useRestartApp } from '../../store/RuntimeProvider';
import { selectAllRecords } from '../../store/selectors/backupSelectors';
import type { ScreenProps } from '../../types/navigation';
import { ContentsList } from './ContentsList';
import { useLastExportText } from './useLastExportText';

export function DeleteDataScreen({
  navigation,
}: ScreenProps<'DeleteData'>): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const records = useAppSelector(selectAllRecords);
  const lastExportText = useLastExportText();
  const requestConfirmation = useConfirmation();
  const restartApp = useRestartApp();
  const showToast = useToast();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAll.confirmation.title'),
      message: t('settings.deleteAll.confirmation.message'),
      confirmLabel: t('settings.deleteAll.confirmation.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The restart unmounts this screen; a toast outlives it.
    try {
      await restartApp(() => deleteAllData(dependencies));
      showToast({ tone: 'success', message: t('settings.deleteAll.success') });
    } catch (error) {
      dependencies.logger.logError('failed to delete all data', error);
      showToast({ tone: 'error', message: t('settings.deleteAll.failure') });
    }
  }

  return (
    <StackScreen
      title={t('settings.deleteAll.screenTitle')}
      footer={
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('settings.deleteAll.title')}
          onPress={requestDeletion}
        />
      }
    >
      <ScrollContent>
        <Banner
          tone="error"
          icon="alert-outline"
          message={t('settings.deleteAll.warning')}
        />
        {records.length > 0 && (
          <ListGroup>
            <ListRow
              leading={<Illustration name="parcel" size={38} />}
              title={t('settings.deleteAll.exportFirst')}
              subtitle={lastExportText}
              onPress={() => navigation.navigate('Export')}
            />
          </ListGroup>
        )}
        <ContentsList
          title={t('settings.deleteAll.contents')}
          records={records}
          includesSettings
        />
        <Banner
          tone="info"
          icon="information-outline"
          message={t('settings.deleteAll.kept')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
