import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/LocaleProvider';
import type { CalendarDate } from '../../types/common';
import { DatePickerModal } from './DatePickerModal';
import { PickerField } from './PickerField';

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field that holds a calendar date, or an empty string before one is chosen. */
  name: FieldPathByValue<Values, CalendarDate>;
  label: string;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  /** Where the picker opens while the field is empty; `maximumDate` by default. */
  suggestedDate?: CalendarDate;
  suffix?: string;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimumDate,
  maximumDate,
  suggestedDate = maximumDate,
  suffix,
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatFieldDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="calendar-blank"
        label={label}
        errorMessage={fieldState.error?.message}
        valueText={field.value ? formatFieldDate(field.value) : undefined}
        placeholder={t('common.chooseDate')}
        suffix={suffix}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          title={label}
          initialDate={field.value || suggestedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
