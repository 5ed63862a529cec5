import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Chip } from '../../components/Chip';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityDate } from '../../store/slices/clockSlice';
import type { CalendarDate } from '../../types/common';

interface SalonDateChipProps {
  date: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

export function SalonDateChip({
  date,
  onChange,
}: SalonDateChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectCityDate);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('salons.date');
  const label = date ? formatDate(date, 'medium') : title;

  function confirmDate(confirmedDate: CalendarDate | null): void {
    setIsOpen(false);
    onChange(confirmedDate);
  }

  return (
    <>
      <Chip
        role="button"
        hasChevron
        label={label}
        accessibilityLabel={date ? `${title}: ${label}` : title}
        isSelected={date !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="secondary"
              label={t('salons.anyDate')}
              onPress={() => confirmDate(null)}
            />
          }
        >
          <MonthCalendar
            hasFixedHeight
            today={today}
            selection={date ? { from: date, to: date } : null}
            onPickDate={confirmDate}
          />
        </BottomSheet>
      )}
    </>
  );
}
