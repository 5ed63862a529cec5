import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** `checkbox` toggles, `radio` is one of a set, and `button` does something else. */
  role: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Fills the selected chip, and colours the icon of the unselected one. */
  accentColor?: string;
  /** Signals that the chip opens a bottom sheet. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  role,
  onPress,
  isSelected = false,
  icon,
  accentColor,
  hasChevron = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.text;
  const iconColor = isSelected ? color : accentColor;
  const fillColor = accentColor ?? colors.primary;
  const pillColors = isSelected
    ? { backgroundColor: fillColor, borderColor: fillColor }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <AppText variant="label" style={[styles.label, { color }]}>
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A horizontally scrolling row that spans the full screen width. */
export function ChipRow({ children, ref }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
