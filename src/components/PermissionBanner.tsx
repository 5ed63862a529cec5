import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../ports/dependencies';
import type { PermissionName } from '../ports/permissions';
import { Banner } from './Banner';

/** Says that `permission` is denied and links to the system settings. */
export function PermissionBanner({
  permission,
}: {
  permission: PermissionName;
}): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDependencies();
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={t(`common.permissionDenied.${permission}`)}
      action={{
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
      }}
    />
  );
}
