import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Highlight } from '../../components/Highlight';
import { SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALE_WITH_ICON } from '../../theme/typography';

interface CardHeaderProps {
  thumbnail: ReactElement;
  title: string;
  /** Lines below the title. */
  children?: ReactNode;
}

/** The top of a list card. Leaves room for the card's corner control. */
export function CardHeader({
  thumbnail,
  title,
  children,
}: CardHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {fontScale <= MAX_FONT_SCALE_WITH_ICON && thumbnail}
      <View style={styles.texts}>
        <AppText variant="bodyBold">
          <Highlight text={title} />
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.xxl,
  },
  texts: { flex: 1, gap: 2 },
});
