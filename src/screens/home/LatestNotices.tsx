import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import type { NoticeItem } from '../../domain/inbox';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useInboxItemText } from '../../hooks/useInboxItemText';
import { useOpenInboxItem } from '../../hooks/useOpenInboxItem';
import { useAppSelector } from '../../store/hooks';
import {
  selectLatestNotices,
  selectUnreadIds,
} from '../../store/selectors/inboxSelectors';

function NoticeRow({ item }: { item: NoticeItem }): ReactElement {
  const { t } = useTranslation();
  const { title, caption } = useInboxItemText(item);
  const openInboxItem = useOpenInboxItem();
  const isUnread = useAppSelector(selectUnreadIds).includes(item.id);
  return (
    <ListRow
      icon="bullhorn-outline"
      title={title}
      subtitle={
        <>
          {isUnread && (
            <AppText variant="badge" color="primary">
              {t('notifications.inbox.unread')}
              {t('common.partSeparator')}
            </AppText>
          )}
          {caption}
        </>
      }
      onPress={() => openInboxItem(item)}
    />
  );
}

function NoticeList(): ReactElement {
  const { t } = useTranslation();
  const { availability } = useFeedStatus(['notices']);
  const items = useAppSelector(selectLatestNotices);
  if (availability === 'loading') {
    return <SkeletonCards shape="thumbnail" cardCount={1} />;
  }
  if (items.length === 0) {
    return (
      <Card>
        <AppText variant="bodySmall" color="textSecondary">
          {availability === 'ready'
            ? t('notifications.notices.empty')
            : t('notifications.notices.unavailable')}
        </AppText>
      </Card>
    );
  }
  return (
    <ListGroup>
      {items.map(item => (
        <NoticeRow key={item.id} item={item} />
      ))}
    </ListGroup>
  );
}

export function LatestNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('notifications.notices.title')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Notifications'),
      }}
    >
      <NoticeList />
    </Section>
  );
}
