import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { CalendarDate } from '../../types/common';

interface EmptyDayRowProps {
  nextEventDate: CalendarDate | undefined;
  onPickDate: (date: CalendarDate) => void;
}

/** Shown below the calendar for a day without events. */
export function EmptyDayRow({
  nextEventDate,
  onPickDate,
}: EmptyDayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="balloon" size={34} />}
        title={t('events.emptyDay.title')}
        subtitle={
          nextEventDate
            ? t('events.emptyDay.next', {
                date: formatDate(nextEventDate, 'long'),
              })
            : t('events.emptyDay.noNext')
        }
        onPress={nextEventDate ? () => onPickDate(nextEventDate) : undefined}
      />
    </ListGroup>
  );
}
