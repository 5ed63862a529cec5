import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnreadCancellations } from '../../store/selectors/inboxSelectors';
import { inboxItemsRead } from '../../store/slices/inboxSlice';
import { InboxCard } from '../notifications/InboxCard';

const MAX_ALERT_COUNT = 2;

/** Each alert leaves Home once it is read, and stays in the inbox. */
export function CancellationAlerts(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const items = useAppSelector(selectUnreadCancellations);
  const hiddenCount = items.length - MAX_ALERT_COUNT;
  return (
    <>
      {items.slice(0, MAX_ALERT_COUNT).map(item => (
        <InboxCard
          key={item.id}
          item={item}
          onDismiss={() => dispatch(inboxItemsRead([item.id]))}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          isCompact
          label={t('notifications.cancellation.more', { count: hiddenCount })}
          onPress={() => navigation.navigate('Notifications')}
        />
      )}
    </>
  );
}
