import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** At the default text size. */
const MIN_TEXT_WIDTH = 120;

interface ActionRowProps {
  children: ReactNode;
  /** Wraps below `children` on a narrow screen or with large text. */
  button: ReactNode;
}

export function ActionRow({ children, button }: ActionRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis }]}>{children}</View>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  // No `flexShrink`: Yoga would ignore the basis, and the row would not wrap.
  texts: { flexGrow: 1, maxWidth: '100%' },
});
