import type { ReactElement } from 'react';
import {
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { DateField } from '../../components/form/DateField';
import { getAge } from '../../domain/age';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import type { CalendarDate } from '../../types/common';
import type { Child } from '../../types/records';
import { buildTextSchema } from './fieldSchemas';

/** A record's date lies between the birth and today. An unchanged `savedDate` is always accepted. */
export function useRecordDateSchema(
  { birthDate }: Child,
  savedDate?: CalendarDate,
): z.ZodString {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  return buildTextSchema(date => {
    if (date === savedDate) {
      return undefined;
    }
    if (!date) {
      return t('common.dateErrors.missing');
    }
    if (date < birthDate) {
      return t('common.dateErrors.beforeBirth', {
        date: formatDate(birthDate, 'full'),
      });
    }
    return date > today ? t('common.dateErrors.inFuture') : undefined;
  });
}

interface RecordDateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CalendarDate>;
  label: string;
  child: Child;
  /** Where the picker opens while the field is empty. */
  suggestedDate?: CalendarDate;
}

/** The date of a child's record, with the child's age on that day. */
export function RecordDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  child,
  suggestedDate,
}: RecordDateFieldProps<Values, Output>): ReactElement {
  const { formatShortAge } = useFormatters();
  const today = useAppSelector(selectToday);
  const date: CalendarDate = useWatch({ control, name });
  return (
    <DateField
      control={control}
      name={name}
      label={label}
      minimumDate={child.birthDate}
      maximumDate={today}
      suggestedDate={suggestedDate}
      suffix={date ? formatShortAge(getAge(child.birthDate, date)) : undefined}
    />
  );
}
