import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/layout/CardList';
import type { InboxItem } from '../../domain/inbox';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectInboxItems,
  selectUnreadIds,
} from '../../store/selectors/inboxSelectors';
import { inboxItemsRead } from '../../store/slices/inboxSlice';
import { EmptyList } from './EmptyList';
import { InboxCard } from './InboxCard';
import { ListHeader } from './ListHeader';

export function Inbox({
  onDismiss,
}: {
  onDismiss: (item: InboxItem) => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feedStatus = useFeedStatus(['notices']);
  const items = useAppSelector(selectInboxItems);
  const unreadIds = useAppSelector(selectUnreadIds);

  if (items.length === 0) {
    return (
      <EmptyList
        feedStatus={feedStatus}
        illustration="bell"
        title={t('notifications.inbox.empty.title')}
        message={t('notifications.inbox.empty.message')}
      />
    );
  }
  const header =
    unreadIds.length > 0 ? (
      <ListHeader
        feedStatus={feedStatus}
        summary={t('notifications.inbox.unreadCount', {
          unreadCount: unreadIds.length,
        })}
        action={{
          label: t('notifications.inbox.markAllRead'),
          icon: 'check-all',
          onPress: () => dispatch(inboxItemsRead(unreadIds)),
        }}
      />
    ) : (
      <ListHeader
        feedStatus={feedStatus}
        summary={t('notifications.inbox.allRead')}
      />
    );
  return (
    <CardList
      data={items}
      feedStatus={feedStatus}
      keyExtractor={item => item.id}
      getItemType={item => item.kind}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <InboxCard item={item} onDismiss={() => onDismiss(item)} />
      )}
    />
  );
}
