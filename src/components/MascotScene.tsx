import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIGHT_PASTELS } from '../theme/colors';
import type { IllustrationName } from '../theme/illustrations';
import { useTheme } from '../theme/theme';
import { Gradient } from './Gradient';
import { Illustration } from './Illustration';

interface MascotSceneProps {
  size: number;
  /** Shown beside the mascot to say what the scene is about. */
  illustration: IllustrationName;
}

export function MascotScene({
  size,
  illustration,
}: MascotSceneProps): ReactElement {
  // The backdrop stays light in the dark theme, or the dark tail would vanish.
  const opacity = useTheme().colorScheme === 'dark' ? 0.62 : 1;
  return (
    <View style={{ width: size, height: size }}>
      <Gradient
        colors={[LIGHT_PASTELS.pink, LIGHT_PASTELS.sky]}
        style={[StyleSheet.absoluteFill, { borderRadius: size / 2, opacity }]}
      />
      <Illustration name="mascot" size={size * 0.78} style={styles.mascot} />
      <Illustration
        name="sparkles"
        size={size * 0.16}
        style={styles.sparkles}
      />
      <Illustration
        name={illustration}
        size={size * 0.32}
        style={styles.subject}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mascot: { position: 'absolute', top: '9%', left: '15.5%' },
  sparkles: { position: 'absolute', top: '5%', right: '-3%' },
  subject: { position: 'absolute', bottom: 0, left: '-3%' },
});
