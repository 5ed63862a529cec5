import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        styles.content,
        { backgroundColor: colors.surface },
        style,
      ]}
    >
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps {
  onPress: () => void;
  /** A control at the top right. Screen readers cannot reach one among `children`. */
  cornerControl?: ReactNode;
}

export function PressableCard({
  children,
  style,
  onPress,
  cornerControl,
}: PressableCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.surface, { backgroundColor: colors.surface }]}>
      <Touchable
        onPress={onPress}
        style={[styles.content, styles.clipped, style]}
      >
        {children}
      </Touchable>
      {cornerControl && <View style={styles.corner}>{cornerControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  content: { padding: SPACING.lg, gap: SPACING.sm },
  clipped: { borderRadius: RADIUS.card, overflow: 'hidden' },
  corner: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
