import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import {
  getBirthDateRange,
  getDueDateRange,
  getFirstRecordDate,
  MAX_NAME_LENGTH,
} from '../../domain/profiles';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import type { CalendarDate } from '../../types/common';
import type { ChildProfile } from '../../types/records';
import {
  buildMaxLengthSchema,
  buildTextSchema,
  useDateRangeSchema,
} from '../common/fieldSchemas';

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
  const dueDateSchema = useDateRangeSchema(
    getDueDateRange(today),
    savedProfile?.dueDate,
  );

  function getBirthDateError(date: CalendarDate): string | undefined {
    if (date === '') {
      return t('common.dateErrors.missing');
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

  return {
    name: buildMaxLengthSchema(t, MAX_NAME_LENGTH).min(
      1,
      t('profiles.errors.nameMissing'),
    ),
    birthDate: buildTextSchema(getBirthDateError),
    dueDate: dueDateSchema,
  };
}
