import type { ComponentClass, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';

import { useDependencies } from '../ports/dependencies';
import type { LinearGradientProps } from '../ports/nativeViews';
import { RADIUS, SPACING } from '../theme/metrics';
import { useReducedMotion } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { Card } from './Card';

/** The distance that the highlight travels; wider than any block. */
const SHIMMER_WIDTH = 400;

function SkeletonBlock({ style }: { style: ViewStyle }): ReactElement {
  const { LinearGradient } = useDependencies();
  const { colors } = useTheme();
  return (
    <ShimmerPlaceholder
      // The library's types admit only class components; it renders any.
      LinearGradient={LinearGradient as ComponentClass<LinearGradientProps>}
      width={SHIMMER_WIDTH}
      isInteraction={false}
      stopAutoRun={useReducedMotion()}
      shimmerColors={[colors.divider, colors.border, colors.divider]}
      style={[styles.block, style]}
    />
  );
}

/** `cover` has a wide picture on top; `thumbnail` has a square one at the side. */
export type SkeletonShape = 'cover' | 'thumbnail';

interface SkeletonCardsProps {
  shape: SkeletonShape;
  cardCount?: number;
}

export function SkeletonCards({
  shape,
  cardCount = 4,
}: SkeletonCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card
          key={index}
          style={shape === 'thumbnail' && styles.horizontalCard}
        >
          <SkeletonBlock style={styles[shape]} />
          <View
            style={[styles.lines, shape === 'thumbnail' && styles.sideLines]}
          >
            <SkeletonBlock style={styles.titleLine} />
            <SkeletonBlock style={styles.textLine} />
            <SkeletonBlock style={styles.badgeLine} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingTop: SPACING.sm },
  horizontalCard: { flexDirection: 'row', gap: SPACING.md },
  block: { borderRadius: RADIUS.small },
  cover: { width: '100%', height: 96 },
  thumbnail: { width: 52, height: 52 },
  lines: { gap: SPACING.sm },
  sideLines: { flex: 1 },
  titleLine: { width: '60%', height: 18 },
  textLine: { width: '90%', height: 14 },
  badgeLine: { width: '35%', height: 22 },
});
