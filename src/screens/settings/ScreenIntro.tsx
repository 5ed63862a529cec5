import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MascotScene } from '../../components/MascotScene';
import type { IllustrationName } from '../../theme/illustrations';
import { SPACING } from '../../theme/metrics';

interface ScreenIntroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** A compact picture and heading above a screen's content. */
export function ScreenIntro({
  illustration,
  title,
  message,
}: ScreenIntroProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.intro}>
      <MascotScene size={120} illustration={illustration} />
      <AppText role="heading" variant="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText
        variant="bodySmall"
        color="textSecondary"
        style={styles.centered}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  centered: { textAlign: 'center' },
});
