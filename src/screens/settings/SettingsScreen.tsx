import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../types/navigation';
import { HomeWardRow } from '../common/HomeWardRow';
import { FamilyRow } from './FamilyRow';
import { LanguageRow } from './LanguageRow';
import { useLastExportText } from './useLastExportText';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const lastExportText = useLastExportText();
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent>
        <ListGroup>
          <FamilyRow />
        </ListGroup>
        <ListGroup>
          <HomeWardRow />
          <LanguageRow />
          <ListRow
            icon="bell-outline"
            title={t('settings.notifications')}
            onPress={() =>
              navigation.navigate('Notifications', { section: 'settings' })
            }
          />
        </ListGroup>
        <Section title={t('settings.backup')}>
          <ListGroup>
            <ListRow
              icon="tray-arrow-up"
              iconTone="info"
              title={t('backup.export.title')}
              subtitle={lastExportText}
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              icon="backup-restore"
              iconTone="info"
              title={t('backup.restore.title')}
              onPress={() => navigation.navigate('Restore')}
            />
          </ListGroup>
          <Banner
            tone="info"
            icon="shield-lock-outline"
            message={t('settings.backupHint')}
          />
        </Section>
        <ListGroup>
          <ListRow
            icon="information-outline"
            iconTone="neutral"
            title={t('about.title')}
            subtitle={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="trash-can-outline"
            iconTone="error"
            title={t('settings.deleteAll.title')}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListGroup>
      </ScrollContent>
    </StackScreen>
  );
}
