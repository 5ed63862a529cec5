import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadableRecordKeys } from '../../store/slices/storageSlice';

export function UnreadableRecordsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useAppSelector(selectUnreadableRecordKeys).length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="file-alert-outline"
      message={t('home.unreadableRecords', { count })}
    />
  );
}
