import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import {
  getBirthDateRange,
  getDueDateRange,
  getFirstRecordDate,
  MAX_NAME_LENGTH,
} from '../../domain/profiles';
import { countCharacters } from '../../domain/text';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import type { CalendarDate } from '../../types/common';
import type { ChildProfile } from '../../types/records';
import { buildTextSchema } from '../shared/fieldSchemas';

type ProfileFieldSchemas = Record<
  'name' | 'birthDate' | 'dueDate',
  z.ZodString
>;

/** A date limit applies only to a date that differs from `savedProfile`'s. */
export function useProfileFieldSchemas(
  savedProfile: ChildProfile | undefined,
): ProfileFieldSchemas {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const records = useAppSelector(selectRecords);

  function getNameError(name: string): string | undefined {
    if (name === '') {
      return t('profiles.errors.nameMissing');
    }
    return countCharacters(name) > MAX_NAME_LENGTH
      ? t('profiles.errors.nameTooLong', { maxLength: MAX_NAME_LENGTH })
      : undefined;
  }

  function getBirthDateError(date: CalendarDate): string | undefined {
    if (date === '') {
      return t('profiles.errors.dateMissing');
    }
    if (savedProfile?.kind === 'child' && date === savedProfile.birthDate) {
      return undefined;
    }
    const { from, to } = getBirthDateRange(today);
    if (date < from || date > to) {
      return t(
        date < from
          ? 'profiles.errors.birthDateTooOld'
          : 'profiles.errors.birthDateInFuture',
      );
    }
    const firstRecordDate =
      savedProfile && getFirstRecordDate(records, savedProfile.id);
    return firstRecordDate && date > firstRecordDate
      ? t('profiles.errors.birthDateAfterRecord', {
          date: formatDate(firstRecordDate, 'full'),
        })
      : undefined;
  }

  function getDueDateError(date: CalendarDate): string | undefined {
    if (date === '') {
      return t('profiles.errors.dateMissing');
    }
    const { from, to } = getDueDateRange(today);
    return date !== savedProfile?.dueDate && (date < from || date > to)
      ? t('profiles.errors.dueDateOutOfRange', {
          from: formatDate(from, 'full'),
          to: formatDate(to, 'full'),
        })
      : undefined;
  }

  return {
    name: buildTextSchema(getNameError),
    birthDate: buildTextSchema(getBirthDateError),
    dueDate: buildTextSchema(getDueDateError),
  };
}
