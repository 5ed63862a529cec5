import CalendarEvents, { type Calendar } from 'react-native-calendar-events';

import { deviceCalendar } from '../../src/adapters/deviceCalendar';
import type { CalendarEvent } from '../../src/ports/externalApps';
import { setPlatform } from './setPlatform';

jest.mock('react-native-calendar-events', () => ({
  findCalendars: jest.fn(),
  saveEvent: jest.fn(),
}));

const timedEvent: CalendarEvent = {
  title: 'Storytime',
  location: 'Central Library',
  notes: 'No booking needed',
  time: {
    isAllDay: false,
    start: Date.parse('2027-02-01T10:00+09:00'),
    end: Date.parse('2027-02-01T11:00+09:00'),
  },
};
const allDayEvent: CalendarEvent = {
  ...timedEvent,
  time: { isAllDay: true, firstDate: '2027-02-27', lastDate: '2027-02-28' },
};

function createCalendar(overrides: Partial<Calendar>): Calendar {
  return {
    id: '1',
    title: 'Family',
    type: 'LOCAL',
    source: 'Phone',
    isPrimary: false,
    allowsModifications: true,
    color: '#000000',
    allowedAvailabilities: [],
    ...overrides,
  };
}

function expectSavedDetails(expectedDetails: Record<string, unknown>): void {
  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith(
    'Storytime',
    expect.objectContaining(expectedDetails),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const findCalendars = jest.mocked(CalendarEvents.findCalendars);

  beforeEach(() => {
    setPlatform('android');
    findCalendars.mockResolvedValue([
      createCalendar({ id: '3' }),
      createCalendar({ id: '7', isPrimary: true }),
    ]);
  });

  test('the event goes to the primary calendar', async () => {
    await deviceCalendar.addEvent(timedEvent);

    expectSavedDetails({ calendarId: '7' });
  });

  test('notes become the description', async () => {
    await deviceCalendar.addEvent(timedEvent);

    expectSavedDetails({ description: 'No booking needed' });
  });

  test('an all-day event ends at UTC midnight after its last date', async () => {
    await deviceCalendar.addEvent(allDayEvent);

    expectSavedDetails({
      allDay: true,
      startDate: '2027-02-27T00:00:00.000Z',
      endDate: '2027-03-01T00:00:00.000Z',
      timeZone: 'UTC',
    });
  });

  test('rejects when no calendar is writable', async () => {
    findCalendars.mockResolvedValue([
      createCalendar({ allowsModifications: false }),
    ]);

    await expect(deviceCalendar.addEvent(timedEvent)).rejects.toThrow(
      'writable',
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('a timed event keeps its instants, location and notes', async () => {
    await deviceCalendar.addEvent(timedEvent);

    expectSavedDetails({
      startDate: '2027-02-01T01:00:00.000Z',
      endDate: '2027-02-01T02:00:00.000Z',
      location: 'Central Library',
      notes: 'No booking needed',
    });
  });

  test('an all-day event has its dates in local time', async () => {
    await deviceCalendar.addEvent(allDayEvent);

    expectSavedDetails({
      allDay: true,
      startDate: new Date('2027-02-27T12:00').toISOString(),
      endDate: new Date('2027-02-28T12:00').toISOString(),
    });
  });
});
