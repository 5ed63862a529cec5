import { useTranslation } from 'react-i18next';

import {
  getAgeLimit,
  getRecommendedAge,
  type PublishedAge,
} from '../../domain/vaccines/publishedAges';
import type { Dose } from '../../types/feed';

interface AgeTexts {
  /** "4 months" or "1 year 6 months". */
  formatMonths(monthCount: number): string;
  formatRecommendedAge(dose: Dose): string;
  /** "Usual age: 2 months". */
  formatUsualAge(dose: Dose): string;
  /** "Before 1 year" or "By 24 weeks". */
  formatAgeLimit(dose: Dose): string | undefined;
}

/** Words the ages of the catalogue, which apply to every child. */
export function useAgeTexts(): AgeTexts {
  const { t } = useTranslation();

  function formatMonths(monthCount: number): string {
    if (monthCount < 12) {
      return t('vaccines.ages.months', { count: monthCount });
    }
    const years = t('vaccines.ages.years', {
      count: Math.floor(monthCount / 12),
    });
    const count = monthCount % 12;
    return count === 0
      ? years
      : t('vaccines.ages.yearsAndMonths', { years, count });
  }

  function formatAge(age: PublishedAge): string {
    if (age.unit === 'months') {
      return formatMonths(age.months);
    }
    const weeks = t('vaccines.ages.weeks', { count: age.weeks });
    return age.days === 0
      ? weeks
      : t('vaccines.ages.weeksAndDays', { weeks, count: age.days });
  }

  function formatRecommendedAge(dose: Dose): string {
    if (dose.isPreschoolYear) {
      return t('vaccines.ages.preschoolYear');
    }
    return dose.recAgeDays === 0
      ? t('vaccines.ages.birth')
      : formatAge(getRecommendedAge(dose.recAgeDays));
  }

  function formatUsualAge(dose: Dose): string {
    const age = formatRecommendedAge(dose);
    return dose.isPreschoolYear ? age : t('vaccines.ages.recommended', { age });
  }

  function formatAgeLimit(dose: Dose): string | undefined {
    if (dose.isPreschoolYear || dose.maxAgeDays === undefined) {
      return undefined;
    }
    const limit = getAgeLimit(dose.maxAgeDays);
    return t(`vaccines.ages.limit.${limit.unit}`, { age: formatAge(limit) });
  }

  return { formatMonths, formatRecommendedAge, formatUsualAge, formatAgeLimit };
}
