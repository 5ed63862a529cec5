import { useTranslation } from 'react-i18next';

import {
  getDoseStatus,
  isDelayedPastDeadline,
} from '../../domain/vaccines/doseStatus';
import type { EarliestDoseDate } from '../../domain/vaccines/earliestDoseDate';
import type { ScheduledDose } from '../../domain/vaccines/schedule';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectLocalizedVaccines } from '../../store/selectors/vaccineSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import type { CalendarDate } from '../../types/common';
import type { VaccinationRecord } from '../../types/records';

type NamedDose = Pick<
  VaccinationRecord,
  'vaccineId' | 'doseIndex' | 'vaccineName'
>;

type TimingKey = 'given' | 'dueFrom' | 'recommendedFrom' | 'wasDueBy' | 'until';

interface DoseDescription {
  /** "Due from 9 Feb". */
  timing?: string;
  /** Why the dose has that date, or what to do about it. */
  advice?: string;
}

interface DoseTexts {
  /** "5-in-1, dose 3", or "BCG" for a vaccine with one dose. */
  formatDoseTitle(dose: NamedDose): string;
  formatReason(earliest: EarliestDoseDate): string;
  /** "Until 10 Dec"; absent when no last day applies any more. */
  formatDeadline(dose: ScheduledDose): string | undefined;
  describeDose(dose: ScheduledDose): DoseDescription;
}

export function useDoseTexts(): DoseTexts {
  const { t } = useTranslation();
  const { formatDate, formatMonthName } = useFormatters();
  const today = useAppSelector(selectToday);
  const vaccines = useAppSelector(selectLocalizedVaccines);

  function formatDoseTitle({
    vaccineId,
    doseIndex,
    vaccineName,
  }: NamedDose): string {
    const vaccine = vaccines.find(({ id }) => id === vaccineId);
    // The stored name is for a vaccine that is not, or no longer, in the feed.
    const name = vaccine?.name ?? vaccineName;
    const isOnlyDose = vaccine?.doses.length === 1 && doseIndex === 1;
    return doseIndex === undefined || isOnlyDose
      ? name
      : t('vaccines.doseTitle', { name, index: doseIndex });
  }

  function formatReason(earliest: EarliestDoseDate): string {
    switch (earliest.reason) {
      case 'minimumAge':
        return t('vaccines.advice.minimumAge');
      case 'doseInterval':
        return t('vaccines.advice.doseInterval', {
          count: earliest.intervalDays,
          index: earliest.record.doseIndex,
        });
      case 'liveVaccineInterval':
        return t('vaccines.advice.liveVaccineInterval', {
          dayCount: earliest.intervalDays,
          name: formatDoseTitle({ ...earliest.record, doseIndex: undefined }),
        });
    }
  }

  function formatTiming(
    key: TimingKey,
    date: CalendarDate | undefined,
  ): string | undefined {
    return (
      date && t(`vaccines.timing.${key}`, { date: formatDate(date, 'short') })
    );
  }

  function formatDeadline({
    state,
    isPresumedGiven,
    hasPeriodEnded,
    window,
  }: ScheduledDose): string | undefined {
    return state === 'overdue' || isPresumedGiven || hasPeriodEnded
      ? undefined
      : formatTiming('until', window.maxDate);
  }

  function describeDose(dose: ScheduledDose): DoseDescription {
    const { vaccine, record, window, earliest, targetDate } = dose;
    const recommendation = {
      timing: formatTiming('recommendedFrom', targetDate),
    };
    const restriction = {
      timing: formatTiming('dueFrom', earliest.date),
      advice: formatReason(earliest),
    };
    switch (getDoseStatus(dose, today)) {
      case 'done':
        return { timing: formatTiming('given', record?.date) };
      case 'unrecorded':
        return {
          advice: t('vaccines.advice.unrecorded', { index: dose.dose.index }),
        };
      case 'periodEnded':
        return { advice: t('vaccines.advice.periodEnded') };
      case 'upcoming':
        return earliest.date > window.recommendedDate
          ? restriction
          : recommendation;
      case 'overdue':
        return earliest.date > today
          ? restriction
          : {
              timing: formatTiming('wasDueBy', window.maxDate),
              advice: t('vaccines.advice.overdue'),
            };
      case 'beforeEarliestDate':
        return isDelayedPastDeadline(dose)
          ? {
              ...restriction,
              advice: t('vaccines.advice.pastDeadline', {
                reason: restriction.advice,
              }),
            }
          : restriction;
      case 'outOfSeason': {
        const months = vaccine.seasonMonths
          ?.map(formatMonthName)
          .join(t('common.listSeparator'));
        return { advice: t('vaccines.advice.season', { months }) };
      }
      case 'beforeTargetDate':
      case 'due':
        return recommendation;
    }
  }

  return { formatDoseTitle, formatReason, formatDeadline, describeDose };
}
