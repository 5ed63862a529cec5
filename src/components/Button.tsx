import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../theme/metrics';
import { useTheme, type Theme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

/** A labelled action that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** A small pill, for use inside a card or a row. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Tells apart several buttons with the same `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantStyle(
  variant: ButtonVariant,
  { colors, tones }: Theme,
): ViewStyle & { color: string } {
  switch (variant) {
    case 'primary':
      return {
        color: colors.onPrimary,
        backgroundColor: colors.primary,
        boxShadow: SHADOWS.primary,
      };
    case 'secondary':
      return {
        color: colors.primary,
        backgroundColor: colors.surface,
        borderColor: colors.primaryBorder,
        borderWidth: 1,
      };
    case 'destructive':
      return {
        color: tones.error.foreground,
        backgroundColor: tones.error.background,
      };
    case 'text':
      return { color: colors.primary, paddingHorizontal: SPACING.xs };
  }
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { color, ...variantStyle } = getVariantStyle(variant, useTheme());
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, variantStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyBold'}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: {
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
