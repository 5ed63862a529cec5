import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';

/** Below this width, in units of scaled text, the longest greeting needs the smaller type. */
const MIN_WIDTH_FOR_TITLE = 360;

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  children,
}: TabHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TITLE;
  return (
    <View role="banner" style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={overline && isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
