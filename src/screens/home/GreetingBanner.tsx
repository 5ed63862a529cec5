import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PROFILE_BANNER } from '../../theme/colors';
import { RADIUS, SHADOWS, SPACING } from '../../theme/metrics';

interface GreetingBannerProps {
  title: string;
  lines: string[];
  avatar?: ReactNode;
  isCompact?: boolean;
  hasMascot: boolean;
}

/** A gradient banner that opens Profiles. */
export function GreetingBanner({
  title,
  lines,
  avatar,
  isCompact = false,
  hasMascot,
}: GreetingBannerProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Profiles')}
      style={styles.banner}
    >
      <Gradient
        colors={PROFILE_BANNER.gradient}
        locations={[0, 0.72, 1]}
        end={{ x: 1, y: 0 }}
        style={[styles.gradient, isCompact && styles.compactGradient]}
      >
        {avatar}
        <View style={styles.texts}>
          <AppText
            variant={isCompact ? 'bodyBold' : 'heading'}
            style={styles.text}
          >
            {title}
          </AppText>
          {lines.map(line => (
            <AppText
              key={line}
              variant={isCompact ? 'bodySmall' : 'body'}
              style={styles.text}
            >
              {line}
            </AppText>
          ))}
        </View>
      </Gradient>
      {hasMascot && (
        <Illustration
          name="mascot"
          size={isCompact ? 88 : 98}
          style={styles.mascot}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, boxShadow: SHADOWS.primary },
  gradient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 88,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    // Keeps the text off the mascot and the pale end of the gradient.
    paddingRight: 84,
    borderRadius: RADIUS.card,
  },
  compactGradient: {
    minHeight: 62,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
  text: { color: PROFILE_BANNER.text },
  mascot: { position: 'absolute', top: -24, right: -14 },
});
