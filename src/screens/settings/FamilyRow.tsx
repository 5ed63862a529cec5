import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { SPACING } from '../../theme/metrics';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 48;

export function FamilyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(selectProfiles);
  const names = profiles
    .map(({ name }) => name)
    .join(t('common.listSeparator'));
  return (
    <ListRow
      leading={
        <View style={styles.avatars}>
          {profiles.length === 0 && (
            <Illustration name="babyBottle" size={AVATAR_SIZE} />
          )}
          {profiles.slice(0, MAX_AVATAR_COUNT).map((profile, index) => (
            <View key={profile.id} style={index > 0 && styles.overlapping}>
              <ProfileAvatar profile={profile} size={AVATAR_SIZE} />
            </View>
          ))}
        </View>
      }
      title={t('profiles.title')}
      subtitle={names || t('home.welcome.message')}
      onPress={() => navigation.navigate('Profiles')}
    />
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', paddingVertical: SPACING.xs },
  overlapping: { marginLeft: -SPACING.lg },
});
