import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface ResultCountProps {
  text: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** The first row of a list. */
export function ResultCount({
  text,
  children,
}: ResultCountProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        aria-live="polite"
        variant="caption"
        color="textSecondary"
        style={styles.text}
      >
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
});
