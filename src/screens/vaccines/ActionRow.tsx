import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';

interface ActionRowProps {
  children: ReactNode;
  /** Wraps below `children` on a narrow screen or with large text. */
  button: ReactNode;
}

export function ActionRow({ children, button }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>{children}</View>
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
  texts: { flexGrow: 1, flexShrink: 1 },
});
