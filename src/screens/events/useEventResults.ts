import { useMemo } from 'react';

import type { DateRange } from '../../domain/calendarDate';
import {
  filterEventsByDates,
  partitionEvents,
  type DatedEvent,
} from '../../domain/events';
import { searchEvents } from '../../domain/feedSearch';
import { useAppSelector } from '../../store/hooks';
import { selectFilteredEvents } from '../../store/selectors/eventSelectors';
import { selectCityDate } from '../../store/slices/clockSlice';

interface EventResults {
  /** The matches on any date; `ongoing` and `upcoming` are those in the range. */
  matches: readonly DatedEvent[];
  ongoing: DatedEvent[];
  upcoming: DatedEvent[];
}

/** Applies the stored filters and `keyword`, then the date range. */
export function useEventResults(
  keyword: string,
  { from, to }: DateRange,
): EventResults {
  const today = useAppSelector(selectCityDate);
  const events = useAppSelector(selectFilteredEvents);
  return useMemo(() => {
    const matches = searchEvents(events, keyword);
    const matchesInRange = filterEventsByDates(matches, { from, to });
    return { matches, ...partitionEvents(matchesInRange, today) };
  }, [events, from, keyword, to, today]);
}
