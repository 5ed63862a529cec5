import { Platform } from 'react-native';
import CalendarEvents, {
  type CalendarEventWritable,
} from 'react-native-calendar-events';

import { addDays, toLocalDate } from '../domain/calendarDate';
import type { CalendarEventTime, DeviceCalendar } from '../ports/externalApps';

/** The library's types omit `endTimeZone`, which its Android module reads. */
type EventDetails = CalendarEventWritable & { endTimeZone?: string };

function toTimeDetails(time: CalendarEventTime): EventDetails {
  if (!time.isAllDay) {
    return {
      startDate: new Date(time.start).toISOString(),
      endDate: new Date(time.end).toISOString(),
    };
  }
  if (Platform.OS === 'android') {
    // Android requires UTC midnights and an exclusive end.
    return {
      allDay: true,
      startDate: `${time.firstDate}T00:00:00.000Z`,
      endDate: `${addDays(time.lastDate, 1)}T00:00:00.000Z`,
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  // iOS takes the local date of each instant, and the end is inclusive.
  return {
    allDay: true,
    startDate: toLocalDate(time.firstDate).toISOString(),
    endDate: toLocalDate(time.lastDate).toISOString(),
  };
}

/** Without a `calendarId`, the Android module writes to calendar 1, which may not exist. */
async function findWritableCalendarId(): Promise<string> {
  const calendars = await CalendarEvents.findCalendars();
  const writable = calendars.filter(calendar => calendar.allowsModifications);
  const preferred =
    writable.find(calendar => calendar.isPrimary) ?? writable[0];
  if (!preferred) {
    throw new Error(`none of ${calendars.length} calendars is writable`);
  }
  return preferred.id;
}

export const deviceCalendar: DeviceCalendar = {
  async addEvent({ title, location, notes, time }) {
    const platformDetails =
      Platform.OS === 'android'
        ? { description: notes, calendarId: await findWritableCalendarId() }
        : { notes };
    await CalendarEvents.saveEvent(title, {
      location,
      ...toTimeDetails(time),
      ...platformDetails,
    });
  },
};
