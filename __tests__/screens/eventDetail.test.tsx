import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Event } from '../../src/types/feed';
import { buildEvent } from '../support/factories';
import { renderApp, waitForRequests } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import { pressButton } from '../support/userActions';

const ADD_LABEL = 'Add to device calendar';
const DENIED_MESSAGE = /^Calendar access is off/;
const event = buildEvent({ url: 'https://example.org/handprint' });

async function openEvent(overrides: Partial<Event> = {}) {
  const phone = await renderApp({
    feed: { events: [{ ...event, ...overrides }] },
  });
  await pressButton(event.title);
  return phone;
}

test('shows the date and time in city time', async () => {
  await openEvent();
  expect(screen.getByText('Thursday, 14 January')).toBeOnTheScreen();
  expect(screen.getByText('10:00–11:00')).toBeOnTheScreen();
});

test('the booking button opens the event’s page', async () => {
  const phone = await openEvent({ bookingRequired: true });
  await pressButton('Open booking page');
  expect(phone.linkOpener.openedUrls).toEqual([event.url]);
});

test('shares the event as text', async () => {
  const phone = await openEvent();
  await pressButton('Share');
  expect(phone.shareSheet.sharedTexts).toEqual([
    'Handprint art\nThursday, 14 January · 10:00–11:00\nCivic Plaza\nNo booking needed\nhttps://example.org/handprint',
  ]);
});

test('the heart saves the event', async () => {
  const phone = await openEvent();
  await pressButton(/^Save Handprint art/);
  const { savedItem } = await readStoredRecords(phone);
  expect(savedItem).toMatchObject([{ dataset: 'events', itemId: event.id }]);
});

test('an event that has ended cannot be added to the calendar', async () => {
  const phone = await openEvent();
  await act(async () => phone.clock.setNow(Date.parse(event.end)));
  expect(screen.getByText('Ended')).toBeOnTheScreen();
  expect(screen.queryByText(ADD_LABEL)).toBeNull();
});

test('an event that leaves the feed is shown as no longer listed', async () => {
  const phone = await openEvent();
  phone.feedServer.feed.events = [];
  await act(async () => {
    phone.clock.setNow(Date.parse(event.start));
    phone.appLifecycle.enterForeground();
  });
  await waitForRequests();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

describe('Add to device calendar', () => {
  test('writes the event with its instants', async () => {
    const phone = await openEvent();
    await pressButton(ADD_LABEL);
    expect(phone.deviceCalendar.events).toEqual([
      {
        title: 'Handprint art',
        location: 'Civic Plaza',
        notes: 'Make a keepsake.\nhttps://example.org/handprint',
        time: {
          isAllDay: false,
          start: Date.parse(event.start),
          end: Date.parse(event.end),
        },
      },
    ]);
  });

  test('writes an all-day event with its city dates', async () => {
    const phone = await openEvent({
      isAllDay: true,
      start: '2027-01-13T15:00:00Z',
      end: '2027-01-15T14:59:00Z',
    });
    await pressButton(ADD_LABEL);
    expect(phone.deviceCalendar.events[0]?.time).toEqual({
      isAllDay: true,
      firstDate: '2027-01-14',
      lastDate: '2027-01-15',
    });
  });

  test('a double tap adds once', async () => {
    const phone = await openEvent();
    const button = screen.getByRole('button', { name: ADD_LABEL });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('In your calendar');
    expect(phone.deviceCalendar.events).toHaveLength(1);
  });

  test('a denied permission is explained, and nothing is added', async () => {
    const phone = await openEvent();
    phone.permissions.denied.add('calendar');
    await pressButton(ADD_LABEL);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(phone.deviceCalendar.events).toEqual([]);
  });

  test('the denial message goes once the permission is granted in the settings', async () => {
    const phone = await openEvent();
    phone.permissions.denied.add('calendar');
    await pressButton(ADD_LABEL);
    await pressButton('Open settings');
    phone.permissions.denied.delete('calendar');
    await act(async () => phone.appLifecycle.enterForeground());
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  test('a failed write is shown and can be retried', async () => {
    const phone = await openEvent();
    jest
      .spyOn(phone.deviceCalendar, 'addEvent')
      .mockRejectedValueOnce(new Error('no writable calendar'));
    await pressButton(ADD_LABEL);
    expect(screen.getByText(/^Couldn’t add it/)).toBeOnTheScreen();
    await pressButton(ADD_LABEL);
    expect(phone.deviceCalendar.events).toHaveLength(1);
  });
});
