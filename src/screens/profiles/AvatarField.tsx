import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Avatar } from '../../types/records';

interface AvatarFieldProps {
  avatars: readonly Avatar[];
  value: Avatar;
  onChange: (avatar: Avatar) => void;
}

export function AvatarField({
  avatars,
  value,
  onChange,
}: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={t('profiles.picture')}>
      <View role="radiogroup" style={styles.grid}>
        {avatars.map(avatar => (
          <Touchable
            key={avatar}
            role="radio"
            aria-label={t(`profiles.avatars.${avatar}`)}
            aria-checked={avatar === value}
            onPress={() => onChange(avatar)}
            style={styles.cell}
          >
            <View>
              <ProfileAvatar profile={{ kind: 'child', avatar }} size={50} />
              {avatar === value && (
                <View
                  style={[
                    styles.checkMark,
                    { backgroundColor: colors.primary },
                  ]}
                >
                  <Icon name="check-bold" size={14} color={colors.onPrimary} />
                </View>
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { width: '20%', alignItems: 'center' },
  checkMark: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 3,
    borderRadius: RADIUS.full,
  },
});
