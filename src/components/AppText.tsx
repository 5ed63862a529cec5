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
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
