import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectSelectedProfile } from '../../store/selectors/profileSelectors';
import { ProfileDiary } from './ProfileDiary';

function NoProfileState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <TabHeader title={t('common.tabs.Diary')} />
      <ScrollContent>
        <EmptyState
          illustration="openBook"
          title={t('diary.noProfile.title')}
          message={t('diary.noProfile.message')}
          action={{
            label: t('profiles.add.child'),
            icon: 'plus',
            onPress: () => navigation.navigate('ChildEditor'),
          }}
          secondaryAction={{
            label: t('profiles.add.pregnancy'),
            icon: 'plus',
            onPress: () => navigation.navigate('PregnancyEditor'),
          }}
        />
      </ScrollContent>
    </>
  );
}

export function DiaryScreen(): ReactElement {
  const profile = useAppSelector(selectSelectedProfile);
  return (
    <Screen>
      {profile ? <ProfileDiary profile={profile} /> : <NoProfileState />}
    </Screen>
  );
}
