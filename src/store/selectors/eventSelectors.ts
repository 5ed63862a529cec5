import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { normalizeDateFilter, resolveDateRange } from '../../domain/dateFilter';
import {
  buildDatedEvents,
  buildFamilyEventFilters,
  filterEvents,
  filterEventsByDates,
  hasEventEnded,
  partitionEvents,
  type EventFilters,
} from '../../domain/events';
import {
  selectCityDate,
  selectCityUtcOffsetMinutes,
  selectNow,
} from '../slices/clockSlice';
import { selectStoredEventFilters } from '../slices/filtersSlice';
import { selectEvents } from './feedSelectors';
import { selectFamily } from './profileSelectors';

const selectDatedEvents = createSelector(
  [selectEvents, selectCityUtcOffsetMinutes],
  buildDatedEvents,
);

/** Sorted by start. Like the server, omits events that ended before today, which an old cache holds. */
export const selectListedEvents = createSelector(
  [selectDatedEvents, selectCityDate],
  (events, today) =>
    filterEventsByDates(events, resolveDateRange('allDates', today)),
);

export const selectEventFilters = createSelector(
  [selectStoredEventFilters, selectCityDate],
  (filters, today): EventFilters => ({
    ...filters,
    dates: normalizeDateFilter(filters.dates, today),
  }),
);

/** Matches every filter except the dates. */
export const selectFilteredEvents = createSelector(
  [selectListedEvents, selectEventFilters, selectFamily],
  filterEvents,
);

export const selectFamilyEventFilters = createSelector(
  [selectFamily],
  buildFamilyEventFilters,
);

/** The family's events of this week that have not ended, with the ongoing ones last. */
export const selectFamilyEvents = createSelector(
  [
    selectDatedEvents,
    selectFamilyEventFilters,
    selectFamily,
    selectCityDate,
    selectNow,
  ],
  (events, filters, family, today, now) => {
    const weekEvents = filterEventsByDates(
      events,
      resolveDateRange(filters.dates, today),
    );
    const { ongoing, upcoming } = partitionEvents(
      filterEvents(weekEvents, filters, family),
      today,
    );
    return [...upcoming, ...ongoing].filter(
      event => !hasEventEnded(event, now),
    );
  },
  // A clock tick that changes nothing returns the previous array.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
