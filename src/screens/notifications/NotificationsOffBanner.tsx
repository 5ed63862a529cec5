import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useAppSelector } from '../../store/hooks';
import { selectPermissionPrompt } from '../../store/slices/inboxSlice';

/** Renders nothing while the permission is granted. */
export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isMissing, requestPermission } = useNotificationPermission();
  const permissionPrompt = useAppSelector(selectPermissionPrompt);
  if (!isMissing) {
    return null;
  }
  if (permissionPrompt === 'requested') {
    return <PermissionBanner permission="notifications" />;
  }
  // iOS lists the permission in its settings only after the first request.
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('common.permissionDenied.notifications')}
      action={{
        label: t('notifications.permission.turnOn'),
        onPress: requestPermission,
      }}
    />
  );
}
