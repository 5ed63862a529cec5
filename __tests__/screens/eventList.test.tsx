import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/calendarDate';
import { getVisibleTexts, openCitySection } from '../support/cityActions';
import { buildEvent, NOW } from '../support/factories';
import { relaunchApp, renderApp } from '../support/renderApp';
import {
  enterText,
  pressButton,
  pressCheckbox,
  selectFilter,
} from '../support/userActions';

const workshop = buildEvent({ title: 'Event: workshop' });
const festival = buildEvent({
  title: 'Event: festival',
  type: 'festival',
  start: '2027-01-20T10:00:00+09:00',
  end: '2027-01-21T15:00:00+09:00',
});
const concert = buildEvent({
  title: 'Event: concert',
  start: '2027-02-12T10:00:00+09:00',
  end: '2027-02-12T11:00:00+09:00',
});
const exhibition = buildEvent({
  title: 'Event: exhibition',
  start: '2027-01-05T00:00:00+09:00',
});

async function openEvents(events = [workshop, festival, concert]) {
  const phone = await renderApp({ feed: { events } });
  await openCitySection('Events');
  return phone;
}

function getTitles() {
  return getVisibleTexts(/^Event:/);
}

async function pickRange(firstDay: string, lastDay: string) {
  await pressButton(/^Dates/);
  await pressCheckbox(firstDay);
  await pressCheckbox(lastDay);
  await pressButton('Done');
}

describe('list', () => {
  test('covers the next 30 days by default', async () => {
    await openEvents();
    expect(getTitles()).toEqual([workshop.title, festival.title]);
  });

  test('a keyword that matches only outside the dates leads to those events', async () => {
    await openEvents();
    await enterText('Search events', 'concert');
    await pressButton('Show all dates');
    expect(getTitles()).toEqual([concert.title]);
  });

  test('the end of the list leads to the events on other dates', async () => {
    await openEvents([workshop, concert]);
    await pressButton('Show 1 more on other dates');
    expect(getTitles()).toEqual([workshop.title, concert.title]);
  });

  test('a custom range survives a relaunch', async () => {
    const phone = await openEvents();
    await pickRange('Thursday, 21 January', 'Monday, 25 January');
    await relaunchApp(phone);
    await openCitySection('Events');
    expect(getTitles()).toEqual([festival.title]);
  });

  test('a custom range that has passed returns to the default', async () => {
    const phone = await openEvents();
    await pickRange('Wednesday, 13 January', 'Thursday, 14 January');
    await act(async () => phone.clock.setNow(NOW + 3 * DAY_MS));
    expect(screen.getByLabelText('Dates: Next 30 days')).toBeOnTheScreen();
  });

  test('"Clear filters" resets the keyword and the chips', async () => {
    await openEvents();
    await selectFilter('Type', 'Festival');
    await enterText('Search events', 'workshop');
    await pressButton('Clear filters');
    expect(screen.getByText('2 events')).toBeOnTheScreen();
  });

  test('an event that began before today is hidden until "Ongoing" is expanded', async () => {
    await openEvents([workshop, exhibition]);
    expect(screen.queryByText(exhibition.title)).toBeNull();
    await pressButton('Ongoing · 1 event');
    expect(screen.getByText(exhibition.title)).toBeOnTheScreen();
  });

  test('only an event that requires booking has the badge', async () => {
    await openEvents([workshop, { ...festival, bookingRequired: true }]);
    expect(screen.getByRole('button', { name: 'Booking' })).toHaveTextContent(
      /festival/,
    );
  });
});

describe('calendar', () => {
  test('the week starts on Monday', async () => {
    await openEvents();
    await pressButton('Calendar');
    const [firstWeekday] = screen.getAllByText(/^(Mon|Sun)$/, {
      includeHiddenElements: true,
    });
    expect(firstWeekday).toHaveTextContent('Mon');
  });

  test('marks every day of the events that match the filters', async () => {
    await openEvents();
    await selectFilter('Type', 'Festival');
    await pressButton('Calendar');
    const markedDays = screen.getAllByLabelText(/has events$/);
    expect(markedDays.map(day => day.props.accessibilityLabel)).toEqual([
      'Wednesday, 20 January · has events',
      'Thursday, 21 January · has events',
    ]);
  });

  test('lists the events of a day beyond the date filter', async () => {
    await openEvents();
    await pressButton('Calendar');
    await pressButton('Next month');
    await pressCheckbox(/^Friday, 12 February/);
    expect(getTitles()).toEqual([concert.title]);
  });

  test('says when the chosen day has no events', async () => {
    await openEvents();
    await pressButton('Calendar');
    expect(screen.getByText(/^Nothing on this day/)).toBeOnTheScreen();
  });

  test('a day without events leads to the month of the next event', async () => {
    await openEvents([concert]);
    await pressButton('Calendar');
    await pressButton('Next: Friday, 12 February');
    expect(screen.getByLabelText(/^Friday, 12 February/)).toBeChecked();
  });

  test('a day that has passed in the city cannot be chosen', async () => {
    await openEvents();
    await pressButton('Calendar');
    expect(screen.getByLabelText('Monday, 11 January')).toBeDisabled();
  });
});
