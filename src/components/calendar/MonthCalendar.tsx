import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import {
  getMonthRange,
  listDates,
  type DateRange,
} from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { CalendarDate } from '../../types/common';
import { CalendarDay, type DayMarking } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

const MONDAY = 1;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's header takes its language from a global; `MonthHeader` replaces it. */
function EmptyHeader(): null {
  return null;
}

interface MonthCalendarProps {
  /** The first date that can be picked. */
  today: CalendarDate;
  /** The calendar opens on the month in which this begins. */
  selection: DateRange | null;
  onPickDate: (date: CalendarDate) => void;
  /** Reserves six weeks, so that a bottom sheet keeps its height between months. */
  hasFixedHeight?: boolean;
  /** Describes the dot of `date` for screen readers; undefined means no dot. */
  getDotLabel?: (date: CalendarDate) => string | undefined;
}

export function MonthCalendar({
  today,
  selection,
  onPickDate,
  hasFixedHeight = false,
  getDotLabel,
}: MonthCalendarProps): ReactElement {
  const { formatDate, joinParts } = useFormatters();
  const [visibleDate, setVisibleDate] = useState(selection?.from ?? today);
  const month = getMonthRange(visibleDate < today ? today : visibleDate);

  function buildMarking(date: CalendarDate): DayMarking {
    const dotLabel = date < today ? undefined : getDotLabel?.(date);
    return {
      today: date === today,
      disabled: date < today,
      selected:
        selection !== null && date >= selection.from && date <= selection.to,
      startingDay: date === selection?.from,
      endingDay: date === selection?.to,
      marked: dotLabel !== undefined,
      accessibilityLabel: joinParts([formatDate(date, 'long'), dotLabel]),
    };
  }

  return (
    <View>
      <MonthHeader
        monthStart={month.from}
        hasPreviousMonth={month.from > today}
        onChange={setVisibleDate}
      />
      <Calendar
        // A mounted calendar announces each month change in English.
        key={month.from}
        current={month.from}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(
          listDates(month).map(date => [date, buildMarking(date)]),
        )}
        onDayPress={day => onPickDate(day.dateString)}
        theme={GRID_THEME}
        style={[styles.grid, hasFixedHeight && styles.sixWeeks]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
  sixWeeks: { height: 6 * MIN_TOUCH_SIZE },
});
