import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoImportFailure } from '../services/photoImport';
import { Banner } from './Banner';
import { PermissionBanner } from './PermissionBanner';

export function PhotoFailureBanner({
  failure,
}: {
  failure: PhotoImportFailure;
}): ReactElement {
  const { t } = useTranslation();
  return failure.reason === 'denied' ? (
    <PermissionBanner permission={failure.permission} />
  ) : (
    <Banner
      tone="error"
      icon="image-broken-variant"
      message={t('common.failures.photo')}
    />
  );
}
