import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `raised` is a round surface; `plain` is the icon alone, for use on a surface. */
  variant?: 'raised' | 'plain';
  color?: string;
  /** `accessibilityLabel` must say what the dot means. */
  hasDot?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  color,
  hasDot = false,
  isBusy = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'raised' && [
          styles.raised,
          { backgroundColor: colors.surface },
        ],
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      {hasDot && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.decorative, borderColor: colors.surface },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  raised: { boxShadow: SHADOWS.floating },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 11,
    height: 11,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
});
