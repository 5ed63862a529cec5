import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { profileSelected } from '../../store/slices/usageSlice';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { ChildProfile } from '../../types/records';

interface ProfileChipsProps {
  profiles: readonly ChildProfile[];
  selectedId: string;
}

/** Switches the profile that Diary and Vaccines share. */
export function ProfileChips({
  profiles,
  selectedId,
}: ProfileChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const chipStyle = [
    styles.chip,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  const rowRef = useRef<ScrollView>(null);
  const [offsetById, setOffsetById] = useState<Record<string, number>>({});
  const selectedOffset = offsetById[selectedId] ?? 0;

  // Another screen can select a profile whose chip is off screen.
  useEffect(() => {
    rowRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - MIN_TOUCH_SIZE),
      animated: false,
    });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef}>
      {profiles.map(profile => {
        const isSelected = profile.id === selectedId;
        return (
          <Touchable
            key={profile.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(profileSelected(profile.id))}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetById(offsets => ({ ...offsets, [profile.id]: layout.x }))
            }
            style={[
              chipStyle,
              styles.profileChip,
              isSelected && { borderColor: colors.primary },
            ]}
          >
            <ProfileAvatar profile={profile} size={32} />
            <AppText
              variant="label"
              numberOfLines={1}
              style={styles.name}
              color={isSelected ? 'primary' : 'text'}
            >
              {profile.name}
            </AppText>
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('profiles.add.child')}
        onPress={() => navigation.navigate('ChildEditor')}
        style={chipStyle}
      >
        <Icon name="plus" />
      </Touchable>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  name: { maxWidth: 168 },
  profileChip: { gap: 6, paddingLeft: SPACING.xs, paddingRight: 14 },
});
