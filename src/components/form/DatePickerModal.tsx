import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/LocaleProvider';
import { useDependencies } from '../../ports/dependencies';
import { useTheme } from '../../theme/theme';
import type { CalendarDate } from '../../types/common';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

interface DatePickerModalProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The platform's date picker: its own dialog, or inline in a sheet. Open while mounted. */
export function DatePickerModal({
  title,
  initialDate,
  onChange,
  onClose,
  ...limits
}: DatePickerModalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, colorScheme } = useTheme();
  const { presentation, Component: Picker } = useDependencies().datePicker;
  const [date, setDate] = useState(initialDate);

  function confirmDate(confirmedDate: CalendarDate): void {
    onClose();
    onChange(confirmedDate);
  }

  const picker = (
    <Picker
      {...limits}
      value={date}
      language={language}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      accessibilityLabel={t('common.datePicker')}
      onChange={presentation === 'dialog' ? confirmDate : setDate}
      onDismiss={onClose}
    />
  );
  if (presentation === 'dialog') {
    return picker;
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} onPress={() => confirmDate(date)} />
      }
    >
      {picker}
    </BottomSheet>
  );
}
