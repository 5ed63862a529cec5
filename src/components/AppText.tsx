import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({
  variant = 'body',
  color = 'text',
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      // Unlike `View`, a native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
