import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button, type Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfileStage } from '../../hooks/useProfileStage';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import {
  selectPregnancy,
  selectProfiles,
} from '../../store/selectors/profileSelectors';
import type { ScreenProps } from '../../types/navigation';
import type { ChildProfile } from '../../types/records';

function ProfileCard({ profile }: { profile: ChildProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const stage = useProfileStage(profile);
  const dateText =
    profile.kind === 'child'
      ? t('profiles.born', { date: formatDate(profile.birthDate, 'full') })
      : t('profiles.due', { date: formatDate(profile.dueDate, 'full') });

  function openEditor(): void {
    if (profile.kind === 'child') {
      navigation.navigate('ChildEditor', { profileId: profile.id });
    } else {
      navigation.navigate('PregnancyEditor');
    }
  }

  return (
    <ListGroup>
      <ListRow
        leading={<ProfileAvatar profile={profile} size={60} />}
        title={profile.name}
        subtitle={`${stage}\n${dateText}`}
        onPress={openEditor}
      />
    </ListGroup>
  );
}

export function ProfilesScreen({
  navigation,
}: ScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const pregnancy = useAppSelector(selectPregnancy);
  const addChild: Action = {
    label: t('profiles.add.child'),
    icon: 'plus',
    onPress: () => navigation.navigate('ChildEditor'),
  };
  const addPregnancy: Action = {
    label: t('profiles.add.pregnancy'),
    icon: 'plus',
    onPress: () => navigation.navigate('PregnancyEditor'),
  };

  if (profiles.length === 0) {
    return (
      <StackScreen title={t('profiles.title')}>
        <ScrollContent>
          <EmptyState
            illustration="babyBottle"
            title={t('profiles.empty.title')}
            message={t('profiles.empty.message')}
            action={addChild}
            secondaryAction={addPregnancy}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('profiles.title')}
      footer={
        <>
          <Button {...addChild} />
          {!pregnancy && <Button variant="secondary" {...addPregnancy} />}
        </>
      }
    >
      <ScrollContent>
        {profiles.map(profile => (
          <ProfileCard key={profile.id} profile={profile} />
        ))}
        <Banner
          tone="info"
          icon="shield-lock-outline"
          message={t('profiles.privacyNote')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
