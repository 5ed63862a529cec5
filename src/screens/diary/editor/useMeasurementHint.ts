import { useTranslation } from 'react-i18next';

import type { Measurement } from '../../../domain/growth';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { Measure } from '../../../types/feed';
import { formatMeasurement } from '../measurementText';

export function useMeasurementHint(
  previousMeasurement: Measurement | undefined,
  measure: Measure,
): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    previousMeasurement &&
    t('diary.editor.lastMeasurement', {
      value: formatMeasurement(previousMeasurement.value, measure),
      date: formatDate(previousMeasurement.date, 'short'),
    })
  );
}
