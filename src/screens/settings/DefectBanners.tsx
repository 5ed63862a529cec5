import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { BackupDefects } from '../../services/backup/createBackupFile';

export function DefectBanners({
  missingPhotoCount,
  unreadableRecordCount,
}: BackupDefects): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          message={t('backup.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      {unreadableRecordCount > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          message={t('backup.unreadableRecords', {
            count: unreadableRecordCount,
          })}
        />
      )}
    </>
  );
}
