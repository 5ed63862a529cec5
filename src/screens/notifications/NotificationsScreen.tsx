import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { StackScreen } from '../../components/layout/StackScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { InboxItem } from '../../domain/inbox';
import { useAppDispatch } from '../../store/hooks';
import {
  dismissInboxItem,
  restoreInboxItem,
} from '../../store/slices/inboxActions';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { NotificationsSection, ScreenProps } from '../../types/navigation';
import { Inbox } from './Inbox';
import { NotificationSettings } from './NotificationSettings';
import { UpcomingReminders } from './UpcomingReminders';

const SECTIONS: NotificationsSection[] = ['inbox', 'upcoming', 'settings'];

export function NotificationsScreen({
  navigation,
  route,
}: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const section = route.params?.section ?? 'inbox';
  const [dismissedItem, setDismissedItem] = useState<InboxItem | null>(null);

  function selectSection(nextSection: NotificationsSection): void {
    setDismissedItem(null);
    navigation.setParams({ section: nextSection });
  }

  function dismissItem(item: InboxItem): void {
    dispatch(dismissInboxItem(item));
    setDismissedItem(item);
  }

  function restoreItem(item: InboxItem): void {
    dispatch(restoreInboxItem(item));
    setDismissedItem(null);
  }

  return (
    <StackScreen
      title={t('notifications.title')}
      footer={
        dismissedItem && (
          <Banner
            tone="neutral"
            icon="check"
            message={t('notifications.inbox.dismissed')}
            action={{
              label: t('notifications.inbox.undo'),
              onPress: () => restoreItem(dismissedItem),
            }}
          />
        )
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          role="tab"
          options={SECTIONS.map(value => ({
            value,
            label: t(`notifications.sections.${value}`),
          }))}
          value={section}
          onChange={selectSection}
        />
      </View>
      {section === 'inbox' && <Inbox onDismiss={dismissItem} />}
      {section === 'upcoming' && <UpcomingReminders />}
      {section === 'settings' && <NotificationSettings />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
