import type { EventType } from '../../src/types/feed';
import { getVisibleTexts, openCitySection } from '../support/cityActions';
import { buildEvent } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, pressRadio, selectFilter } from '../support/userActions';

function buildEventOnDate(title: string, type: EventType, date: string) {
  return buildEvent({
    title,
    type,
    start: `${date}T13:00:00+09:00`,
    end: `${date}T14:00:00+09:00`,
  });
}

test('acceptance 7: "workshop" and this week leave the matching events, sorted by start', async () => {
  const events = [
    buildEventOnDate('Event: Sunday workshop', 'workshop', '2027-01-17'),
    buildEventOnDate('Event: next Monday workshop', 'workshop', '2027-01-18'),
    buildEventOnDate('Event: Thursday festival', 'festival', '2027-01-14'),
    buildEventOnDate('Event: Tuesday workshop', 'workshop', '2027-01-12'),
  ];
  await renderApp({ feed: { events } });
  await openCitySection('Events');

  await selectFilter('Type', 'Workshop');
  await pressButton(/^Dates/);
  await pressRadio('This week');
  await pressButton('Done');

  expect(getVisibleTexts(/^Event:/)).toEqual([
    'Event: Tuesday workshop',
    'Event: Sunday workshop',
  ]);
});
