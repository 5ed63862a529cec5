import { useTranslation } from 'react-i18next';

import type { Confirmation } from '../../../components/feedback/ConfirmationProvider';
import { toDoseReference } from '../../../domain/vaccines/doseReference';
import { getEarliestDoseDate } from '../../../domain/vaccines/earliestDoseDate';
import type { ScheduledDose } from '../../../domain/vaccines/schedule';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { useAppSelector } from '../../../store/hooks';
import { selectVaccinationContext } from '../../../store/selectors/vaccineSelectors';
import type { CalendarDate } from '../../../types/common';
import type { Child } from '../../../types/records';
import { useDoseTexts } from '../useDoseTexts';

type GetConfirmation = (
  doses: readonly ScheduledDose[],
  givenDate: CalendarDate,
) => Confirmation | undefined;

/** Returns a function that builds the question for doses recorded before their earliest date. */
export function useEarlyDoseConfirmation(child: Child): GetConfirmation {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDoseTitle, formatReason } = useDoseTexts();
  const context = useAppSelector(state =>
    selectVaccinationContext(state, child),
  );

  return (doses, givenDate) => {
    const warnings = doses.flatMap(dose => {
      const earliest = getEarliestDoseDate(
        dose.vaccine,
        dose.dose,
        context,
        givenDate,
      );
      if (givenDate >= earliest.date) {
        return [];
      }
      return t('vaccines.editor.tooEarly.dose', {
        title: formatDoseTitle(toDoseReference(dose)),
        date: formatDate(earliest.date, 'short'),
        reason: formatReason(earliest),
      });
    });
    if (warnings.length === 0) {
      return undefined;
    }
    return {
      title: t('vaccines.editor.tooEarly.title'),
      message: warnings.join('\n\n'),
      confirmLabel: t('vaccines.editor.tooEarly.confirm'),
    };
  };
}
