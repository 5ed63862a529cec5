import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { SPACING } from '../../theme/metrics';
import { DismissButton } from '../shared/DismissButton';

export const CARD_PICTURE_SIZE = 30;

interface NotificationCardProps {
  picture: ReactNode;
  caption: string;
  title: string;
  body: string;
  /** Truncates a body that has its own detail screen. */
  maxBodyLines?: number;
  isUnread?: boolean;
  onPress: () => void;
  onDismiss?: () => void;
}

export function NotificationCard({
  picture,
  caption,
  title,
  body,
  maxBodyLines,
  isUnread = false,
  onPress,
  onDismiss,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableCard
      onPress={onPress}
      style={styles.card}
      cornerControl={
        onDismiss && <DismissButton title={title} onPress={onDismiss} />
      }
    >
      <View style={[styles.header, onDismiss && styles.besideControl]}>
        {picture}
        <View style={styles.captions}>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.caption}
          >
            {caption}
          </AppText>
          {isUnread && (
            <Badge tone="primary" label={t('notifications.inbox.unread')} />
          )}
        </View>
      </View>
      <AppText variant="bodyBold">{title}</AppText>
      {body ? (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={maxBodyLines}
        >
          {body}
        </AppText>
      ) : null}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  besideControl: { paddingRight: SPACING.xxl },
  captions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
