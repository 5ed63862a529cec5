import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: Action;
}

export function Banner({
  tone,
  icon,
  message,
  action,
}: BannerProps): ReactElement {
  const { foreground: color, background } = useTheme().tones[tone];

  // iOS has no live regions, so the outcome of an action is announced explicitly.
  useEffect(() => {
    if (tone === 'error' || tone === 'success') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.body}>
        <AppText variant="bodySmall" style={[styles.message, { color }]}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" style={{ color }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // No `flexShrink`: Yoga would ignore the basis, and the row would not wrap.
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
