import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { PressableCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { CancellationItem } from '../../domain/inbox';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInboxItemText } from '../../hooks/useInboxItemText';
import { useOpenInboxItem } from '../../hooks/useOpenInboxItem';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnreadCancellations } from '../../store/selectors/inboxSelectors';
import { inboxItemsRead } from '../../store/slices/inboxSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { DismissButton } from '../shared/DismissButton';

const MAX_ALERT_COUNT = 2;

function CancellationAlert({ item }: { item: CancellationItem }): ReactElement {
  const dispatch = useAppDispatch();
  const { title, body } = useInboxItemText(item);
  const openInboxItem = useOpenInboxItem();
  return (
    <PressableCard
      onPress={() => openInboxItem(item)}
      style={styles.card}
      cornerControl={
        <DismissButton
          title={title}
          onPress={() => dispatch(inboxItemsRead([item.id]))}
        />
      }
    >
      <ListRow
        icon="calendar-remove-outline"
        iconTone="error"
        title={title}
        subtitle={body}
      />
    </PressableCard>
  );
}

/** Each alert leaves Home once it is read, and stays in the inbox. */
export function CancellationAlerts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useAppSelector(selectUnreadCancellations);
  const hiddenCount = items.length - MAX_ALERT_COUNT;
  return (
    <>
      {items.slice(0, MAX_ALERT_COUNT).map(item => (
        <CancellationAlert key={item.id} item={item} />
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

const styles = StyleSheet.create({
  card: {
    paddingVertical: 0,
    paddingLeft: 14,
    paddingRight: MIN_TOUCH_SIZE + SPACING.sm,
  },
});
