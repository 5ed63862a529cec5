import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pastel } from '../theme/colors';
import type { IllustrationName } from '../theme/illustrations';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Gradient } from './Gradient';
import { Illustration } from './Illustration';

export interface CoverArt {
  gradient: [Pastel, Pastel];
  /** The main illustration, then the two accents beside it. */
  illustrations: [IllustrationName, IllustrationName, IllustrationName];
}

interface CoverProps {
  art: CoverArt;
  height: number;
  /** Laid over the artwork. */
  children?: ReactNode;
}

export function Cover({ art, height, children }: CoverProps): ReactElement {
  const { pastels, coverCircleColor: backgroundColor } = useTheme();
  const [main, leftAccent, rightAccent] = art.illustrations;
  return (
    <Gradient
      colors={art.gradient.map(pastel => pastels[pastel])}
      style={[styles.cover, { height }]}
    >
      <View
        style={[styles.circle, { width: height * 1.15, backgroundColor }]}
      />
      <View
        style={[
          styles.circle,
          styles.cornerCircle,
          { width: height * 0.8, backgroundColor },
        ]}
      />
      <View style={[styles.artwork, { gap: height * 0.12 }]}>
        <Illustration
          name={leftAccent}
          size={Math.min(height * 0.32, 52)}
          style={styles.leftAccent}
        />
        <Illustration name={main} size={Math.min(height * 0.64, 116)} />
        <Illustration
          name={rightAccent}
          size={Math.min(height * 0.32, 52)}
          style={styles.rightAccent}
        />
      </View>
      {children}
    </Gradient>
  );
}

interface CoverThumbnailProps {
  art: CoverArt;
  isMuted?: boolean;
}

/** The small square form of a cover, for list rows. */
export function CoverThumbnail({
  art,
  isMuted = false,
}: CoverThumbnailProps): ReactElement {
  const { pastels, tones } = useTheme();
  return (
    <Gradient
      colors={art.gradient.map(pastel =>
        isMuted ? tones.neutral.background : pastels[pastel],
      )}
      style={styles.thumbnail}
    >
      <View style={isMuted && styles.muted}>
        <Illustration name={art.illustrations[0]} size={32} />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.full },
  cornerCircle: { top: '52%', left: '82%' },
  artwork: { flexDirection: 'row', alignItems: 'center' },
  leftAccent: { alignSelf: 'flex-end', transform: [{ rotate: '-10deg' }] },
  rightAccent: { transform: [{ rotate: '10deg' }, { scale: 0.8 }] },
  // iOS has no grayscale filter, so there only the opacity applies.
  muted: { opacity: 0.5, filter: 'grayscale(1)' },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
