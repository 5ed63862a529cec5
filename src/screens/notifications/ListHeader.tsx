import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, type Action } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { FeedStatus } from '../../types/feedStatus';
import { NotificationsOffBanner } from './NotificationsOffBanner';

interface ListHeaderProps {
  feedStatus: FeedStatus;
  summary: string;
  action?: Action;
}

export function ListHeader({
  feedStatus,
  summary,
  action,
}: ListHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <NotificationsOffBanner />
      <OfflineBanner status={feedStatus} />
      <View style={styles.summary}>
        <AppText
          aria-live="polite"
          variant="bodySmall"
          color="textSecondary"
          style={styles.summaryText}
        >
          {summary}
        </AppText>
        {action && <Button variant="text" isCompact {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
  summaryText: { flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
  },
});
