import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResultCount } from '../../components/ResultCount';
import { SPACING } from '../../theme/metrics';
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
      <ResultCount text={summary}>
        {action && <Button variant="text" isCompact {...action} />}
      </ResultCount>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
