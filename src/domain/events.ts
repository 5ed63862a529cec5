import { zEventType } from '../api/generated/zod.gen';
import type { CalendarDate, TimeOfDay, Timestamp } from '../types/common';
import type { Event, EventType } from '../types/feed';
import type { DateRange } from './calendarDate';
import { toCityTime } from './cityTime';
import { sortBy } from './collections';
import { DEFAULT_DATE_PRESET, type DateFilter } from './dateFilter';
import type { Family } from './family';
import { matchesSelection } from './targeting';

export const EVENT_TYPES: readonly EventType[] = zEventType.options;

export interface EventFilters {
  dates: DateFilter;
  types: EventType[];
  wards: string[];
  isForMyChildren: boolean;
}

export const DEFAULT_EVENT_FILTERS: EventFilters = {
  dates: DEFAULT_DATE_PRESET,
  types: [],
  wards: [],
  isForMyChildren: false,
};

/** This week's events in the family's wards, for its age bands. */
export function buildFamilyEventFilters(family: Family): EventFilters {
  return {
    dates: 'thisWeek',
    types: [],
    wards: family.wards,
    isForMyChildren: family.ageBands.length > 0,
  };
}

/** When an event runs, in city time. */
export interface EventPeriod {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
}

/** An event with its period precomputed, so that filters parse no dates. */
export type DatedEvent = Event & EventPeriod;

export function getEventPeriod(
  event: Event,
  utcOffsetMinutes: number,
): EventPeriod {
  const start = Date.parse(event.start);
  const end = Date.parse(event.end);
  const cityStart = toCityTime(start, utcOffsetMinutes);
  return {
    firstDate: cityStart.date,
    // `end` is exclusive: an event that ends at midnight is not on the next day.
    lastDate: toCityTime(Math.max(start, end - 1), utcOffsetMinutes).date,
    startTime: cityStart.time,
    endTime: toCityTime(end, utcOffsetMinutes).time,
  };
}

export function hasEventEnded(event: Event, now: Timestamp): boolean {
  return Date.parse(event.end) <= now;
}

/** Sorted by start. */
export function buildDatedEvents(
  events: readonly Event[],
  utcOffsetMinutes: number,
): DatedEvent[] {
  return sortBy(events, event => Date.parse(event.start)).map(event => ({
    ...event,
    ...getEventPeriod(event, utcOffsetMinutes),
  }));
}

/** Applies every filter except `dates`, which the month calendar replaces. */
export function filterEvents(
  events: readonly DatedEvent[],
  filters: Omit<EventFilters, 'dates'>,
  family: Family,
): DatedEvent[] {
  return events.filter(
    event =>
      matchesSelection([event.type], filters.types) &&
      matchesSelection([event.ward], filters.wards) &&
      (!filters.isForMyChildren ||
        matchesSelection(event.ageBands, family.ageBands)),
  );
}

/** Keeps the events that overlap `range`. */
export function filterEventsByDates(
  events: readonly DatedEvent[],
  range: DateRange,
): DatedEvent[] {
  return events.filter(
    event => event.firstDate <= range.to && event.lastDate >= range.from,
  );
}

/** Returns the disjoint ranges of days that have an event. `events` must be sorted by start. */
export function mergeEventDates(events: readonly DatedEvent[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const { firstDate, lastDate } of events) {
    const lastRange = ranges.at(-1);
    if (!lastRange || firstDate > lastRange.to) {
      ranges.push({ from: firstDate, to: lastDate });
    } else if (lastDate > lastRange.to) {
      lastRange.to = lastDate;
    }
  }
  return ranges;
}

/** Returns the first date after `date` on which an event begins. `events` must be sorted by start. */
export function findNextEventDate(
  events: readonly DatedEvent[],
  date: CalendarDate,
): CalendarDate | undefined {
  return events.find(event => event.firstDate > date)?.firstDate;
}

/** `ongoing` events began before `today`. Both groups keep the order of `events`. */
export function partitionEvents(
  events: readonly DatedEvent[],
  today: CalendarDate,
): { ongoing: DatedEvent[]; upcoming: DatedEvent[] } {
  return {
    ongoing: events.filter(event => event.firstDate < today),
    upcoming: events.filter(event => event.firstDate >= today),
  };
}
