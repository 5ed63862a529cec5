import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/metrics';

interface TitleRowProps {
  title: string;
  /** A badge, which wraps below a long title. */
  children?: ReactNode;
}

export function TitleRow({ title, children }: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodyBold" style={styles.title}>
        {title}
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
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
