import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectLastExportedAt } from '../../store/slices/backupSlice';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastExportedAt = useAppSelector(selectLastExportedAt);
  return lastExportedAt === null
    ? t('backup.neverExported')
    : t('backup.lastExported', {
        date: formatDate(toCalendarDate(lastExportedAt), 'full'),
      });
}
