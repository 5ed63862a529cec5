import { useMemo } from 'react';

import {
  isEventOnDate,
  partitionEvents,
  type DatedEvent,
} from '../../domain/events';
import { searchEvents } from '../../domain/feedSearch';
import { useAppSelector } from '../../store/hooks';
import {
  selectCalendarEvents,
  selectFilteredEvents,
} from '../../store/selectors/eventSelectors';
import { selectCityDate } from '../../store/slices/clockSlice';
import type { CalendarDate } from '../../types/common';

interface EventResults {
  /** With a `calendarDate`, this also holds the matches on other dates. */
  matches: readonly DatedEvent[];
  ongoing: DatedEvent[];
  upcoming: DatedEvent[];
}

/** Applies the stored filters and `keyword`. A `calendarDate` replaces the date filter. */
export function useEventResults(
  keyword: string,
  calendarDate: CalendarDate | null,
): EventResults {
  const today = useAppSelector(selectCityDate);
  const events = useAppSelector(
    calendarDate ? selectCalendarEvents : selectFilteredEvents,
  );
  return useMemo(() => {
    const matches = searchEvents(events, keyword);
    const listedEvents = calendarDate
      ? matches.filter(event => isEventOnDate(event, calendarDate))
      : matches;
    return { matches, ...partitionEvents(listedEvents, today) };
  }, [calendarDate, events, keyword, today]);
}
