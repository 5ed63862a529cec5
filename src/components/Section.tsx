import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type Action } from './Button';

interface SectionProps {
  title: string;
  /** A link beside the title, such as "See all". */
  action?: Action;
  children: ReactNode;
}

export function SectionHeader({
  title,
  action,
}: Omit<SectionProps, 'children'>): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Button
          variant="text"
          isCompact
          accessibilityLabel={`${action.label}: ${title}`}
          {...action}
        />
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
  content: { gap: SPACING.md },
});
