import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import type { InboxItem } from '../../domain/inbox';
import { useInboxItemText } from '../../hooks/useInboxItemText';
import { useOpenInboxItem } from '../../hooks/useOpenInboxItem';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadIds } from '../../store/selectors/inboxSelectors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ReminderPicture } from './ReminderPicture';

const PICTURE_SIZE = 30;

function ItemPicture({ item }: { item: InboxItem }): ReactElement {
  const { tones } = useTheme();
  switch (item.kind) {
    case 'reminder':
      return <ReminderPicture group={item.group} size={PICTURE_SIZE} />;
    case 'notice':
      return <Illustration name="megaphone" size={PICTURE_SIZE} />;
    case 'cancellation':
      return (
        <Icon
          name="calendar-remove"
          size={PICTURE_SIZE}
          color={tones.error.foreground}
        />
      );
  }
}

interface InboxCardProps {
  item: InboxItem;
  onDismiss: () => void;
}

export function InboxCard({ item, onDismiss }: InboxCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, body, caption } = useInboxItemText(item);
  const openInboxItem = useOpenInboxItem();
  const isUnread = useAppSelector(selectUnreadIds).includes(item.id);
  return (
    <PressableCard
      onPress={() => openInboxItem(item)}
      style={styles.card}
      cornerControl={
        <IconButton
          variant="plain"
          icon="close"
          color={colors.textSecondary}
          accessibilityLabel={t('notifications.inbox.dismiss', { title })}
          onPress={onDismiss}
        />
      }
    >
      <View style={styles.header}>
        <ItemPicture item={item} />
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
      <AppText variant={isUnread ? 'bodyBold' : 'body'}>{title}</AppText>
      {body ? (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          // Only a notice has a screen that shows the rest.
          numberOfLines={item.kind === 'notice' ? 2 : undefined}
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
    paddingRight: SPACING.xxl,
  },
  captions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
