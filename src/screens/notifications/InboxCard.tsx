import type { ReactElement } from 'react';

import { Illustration } from '../../components/Illustration';
import type { InboxItem } from '../../domain/inbox';
import { useInboxItemText } from '../../hooks/useInboxItemText';
import { useOpenInboxItem } from '../../hooks/useOpenInboxItem';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadIds } from '../../store/selectors/inboxSelectors';
import { CARD_PICTURE_SIZE, NotificationCard } from './NotificationCard';
import { ReminderPicture } from './ReminderPicture';

const ITEM_ILLUSTRATIONS = {
  notice: 'megaphone',
  cancellation: 'teddyBear',
} as const;

interface InboxCardProps {
  item: InboxItem;
  onDismiss: () => void;
}

export function InboxCard({ item, onDismiss }: InboxCardProps): ReactElement {
  const text = useInboxItemText(item);
  const openInboxItem = useOpenInboxItem();
  const isUnread = useAppSelector(state =>
    selectUnreadIds(state).includes(item.id),
  );
  return (
    <NotificationCard
      {...text}
      picture={
        item.kind === 'reminder' ? (
          <ReminderPicture group={item.group} />
        ) : (
          <Illustration
            name={ITEM_ILLUSTRATIONS[item.kind]}
            size={CARD_PICTURE_SIZE}
          />
        )
      }
      maxBodyLines={item.kind === 'notice' ? 2 : undefined}
      isUnread={isUnread}
      onPress={() => openInboxItem(item)}
      onDismiss={onDismiss}
    />
  );
}
