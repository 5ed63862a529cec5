import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useDependencies } from '../ports/dependencies';
import { getPhotoUri } from '../services/photoFiles';
import { AVATAR_STYLES } from '../theme/avatars';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { ChildProfile } from '../types/records';
import { Illustration } from './Illustration';

interface ProfileAvatarProps {
  profile: Pick<ChildProfile, 'kind' | 'avatar' | 'photoUri'>;
  size: number;
}

export function ProfileAvatar({
  profile,
  size,
}: ProfileAvatarProps): ReactElement {
  const { fileSystem } = useDependencies();
  const { colors } = useTheme();
  const { illustration, ringColor } = AVATAR_STYLES[profile.avatar];
  return (
    <View
      aria-hidden
      style={[
        styles.ring,
        {
          width: size,
          height: size,
          borderColor: ringColor,
          backgroundColor: colors.surface,
        },
      ]}
    >
      {profile.photoUri ? (
        <Image
          source={{ uri: getPhotoUri(fileSystem, profile.photoUri) }}
          style={styles.photo}
        />
      ) : (
        <Illustration
          name={profile.kind === 'pregnancy' ? 'hatchingChick' : illustration}
          size={size * 0.64}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  photo: { width: '100%', height: '100%' },
});
