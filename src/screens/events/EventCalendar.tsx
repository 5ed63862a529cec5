import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/Section';
import { getMonthRange } from '../../domain/calendarDate';
import { mergeEventDates, type DatedEvent } from '../../domain/events';
import { useFormatters } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/metrics';
import type { CalendarDate } from '../../types/common';

interface EventCalendarProps {
  events: readonly DatedEvent[];
  today: CalendarDate;
  selectedDate: CalendarDate;
  onPickDate: (date: CalendarDate) => void;
}

/** A month with a dot on each day that has one of `events`, then the selected day's heading. */
export function EventCalendar({
  events,
  today,
  selectedDate,
  onPickDate,
}: EventCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const eventRanges = mergeEventDates(events);
  const dotLabel = t('events.hasEvents');
  return (
    <>
      <Card style={styles.card}>
        <MonthCalendar
          // Opens the month of a date that was picked outside the grid.
          key={getMonthRange(selectedDate).from}
          today={today}
          selection={{ from: selectedDate, to: selectedDate }}
          onPickDate={onPickDate}
          getDotLabel={date =>
            eventRanges.some(({ from, to }) => from <= date && date <= to)
              ? dotLabel
              : undefined
          }
        />
      </Card>
      <SectionHeader title={formatDate(selectedDate, 'long')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.xs, padding: 6 },
});
