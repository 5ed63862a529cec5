import { toTimestamp } from '../domain/cityTime';
import type { EventPeriod } from '../domain/events';
import type { CalendarEvent } from '../ports/externalApps';
import type { Event, Salon, Session } from '../types/feed';

export function buildEventEntry(
  event: Event,
  { firstDate, lastDate }: EventPeriod,
): CalendarEvent {
  return {
    title: event.title,
    location: event.venueName,
    notes: [event.description, event.url].filter(text => text).join('\n'),
    time: event.isAllDay
      ? { isAllDay: true, firstDate, lastDate }
      : {
          isAllDay: false,
          start: Date.parse(event.start),
          end: Date.parse(event.end),
        },
  };
}

export function buildSessionEntry(
  salon: Salon,
  { date, startTime, endTime }: Session,
  utcOffsetMinutes: number,
): CalendarEvent {
  return {
    title: salon.name,
    location: salon.address ?? salon.name,
    notes: salon.notes,
    time: {
      isAllDay: false,
      start: toTimestamp({ date, time: startTime }, utcOffsetMinutes),
      end: toTimestamp({ date, time: endTime }, utcOffsetMinutes),
    },
  };
}
