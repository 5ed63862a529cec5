import wards from '../../../server/content/wards.json';
import { zEvent } from '../../../src/api/generated/zod.gen';
import { addDays } from '../../../src/domain/calendarDate';
import type { CalendarDate } from '../../../src/types/common';
import type { Event } from '../../../src/types/feed';
import { FACILITY_SITES, type FacilitySite } from './buildFacilities';
import allDayPrograms from './data/allDayPrograms.json';
import timedPrograms from './data/timedPrograms.json';
import { buildSampleUrl, toDateTime } from './sampleFields';
import { buildRange, getCyclicItem } from './sequences';

type ProgramDetails = Pick<Event, 'title' | 'description' | 'translations'>;
type Occurrence = Pick<Event, 'id' | 'start' | 'end' | 'isAllDay'>;

const EVENT_DAY_COUNT = 60;
const OCCURRENCES_PER_PROGRAM = 6;
const TIMED_EVENT_COUNT = timedPrograms.length * OCCURRENCES_PER_PROGRAM;

function selectVenue(
  wardId: string,
  venueKind: string,
  venueIndex: number,
): FacilitySite {
  const venues = FACILITY_SITES.filter(
    site => site.wardId === wardId && site.kind === venueKind,
  );
  return getCyclicItem(venues, venueIndex);
}

function buildEvent(
  details: ProgramDetails,
  venue: FacilitySite,
  occurrence: Occurrence,
): Event {
  return zEvent.parse({
    ...details,
    ...occurrence,
    ...venue.coordinate,
    ward: venue.wardId,
    venueName: venue.name.ja,
    url: buildSampleUrl('events', occurrence.id),
    translations: {
      en: { ...details.translations?.en, venueName: venue.name.en },
    },
  });
}

/** Programs and wards rotate together; their counts are coprime, so each program changes ward. */
function buildTimedEvents(today: CalendarDate): Event[] {
  return buildRange(0, TIMED_EVENT_COUNT - 1).map(index => {
    const { details, venueKind, startTime, endTime } = getCyclicItem(
      timedPrograms,
      index,
    );
    const ward = getCyclicItem(wards.items, index);
    const occurrenceIndex = Math.floor(index / timedPrograms.length);
    const dayOffset = Math.floor((index * EVENT_DAY_COUNT) / TIMED_EVENT_COUNT);
    const date = addDays(today, dayOffset);
    const venue = selectVenue(ward.id, venueKind, occurrenceIndex);
    return buildEvent(details, venue, {
      id: `${details.id}-${occurrenceIndex + 1}`,
      start: toDateTime(date, startTime),
      end: toDateTime(date, endTime),
      isAllDay: false,
    });
  });
}

function buildAllDayEvents(today: CalendarDate): Event[] {
  return allDayPrograms.map(
    ({ details, wardId, venueKind, startDayOffset, dayCount }) => {
      const startDate = addDays(today, startDayOffset);
      return buildEvent(details, selectVenue(wardId, venueKind, 0), {
        id: details.id,
        start: toDateTime(startDate, '00:00'),
        end: toDateTime(addDays(startDate, dayCount - 1), '23:59'),
        isAllDay: true,
      });
    },
  );
}

export function buildEvents(today: CalendarDate): Event[] {
  return [...buildTimedEvents(today), ...buildAllDayEvents(today)];
}
