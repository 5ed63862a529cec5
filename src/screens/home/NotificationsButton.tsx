import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadIds } from '../../store/selectors/inboxSelectors';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useAppSelector(state => selectUnreadIds(state).length);
  return (
    <IconButton
      icon="bell-outline"
      hasDot={unreadCount > 0}
      accessibilityLabel={
        unreadCount > 0
          ? t('notifications.titleWithUnread', { unreadCount })
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
