import { act, screen } from '@testing-library/react-native';

import { getVisibleTexts, openCitySection } from '../support/cityActions';
import {
  buildChild,
  buildEvent,
  buildSalon,
  buildSession,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, pressTab } from '../support/userActions';

const feed = {
  events: [
    buildEvent({ title: 'Event: Chuo babies', ageBands: ['0'] }),
    buildEvent({ title: 'Event: Chuo toddlers', ageBands: ['1-2'] }),
    buildEvent({ title: 'Event: Kita', ward: 'kita' }),
    buildEvent({
      title: 'Event: next week',
      start: '2027-01-18T10:00:00+09:00',
      end: '2027-01-18T11:00:00+09:00',
    }),
  ],
  salons: [
    buildSalon({ name: 'Salon: Chuo' }),
    buildSalon({ name: 'Salon: Kita', ward: 'kita' }),
    buildSalon({
      name: 'Salon: Teine',
      ward: 'teine',
      sessions: [buildSession({ date: '2027-01-13' })],
    }),
  ],
};

function renderFamilyHome(ward = 'chuo') {
  return renderApp({
    feed,
    settings: { ward },
    records: { profile: [buildChild()] },
  });
}

function getCardTitles() {
  return getVisibleTexts(/^(Salon|Event):/);
}

test('the rows follow the family’s ward and age bands', async () => {
  await renderFamilyHome();
  expect(getCardTitles()).toEqual(['Salon: Chuo', 'Event: Chuo babies']);
});

test('the rows are citywide without a ward or a profile', async () => {
  await renderApp({ feed });
  expect(getCardTitles()).toEqual([
    'Salon: Chuo',
    'Salon: Kita',
    'Event: Chuo babies',
    'Event: Chuo toddlers',
    'Event: Kita',
  ]);
});

test('sessions and events leave the rows once they have ended', async () => {
  const phone = await renderFamilyHome();
  await act(async () =>
    phone.clock.setNow(Date.parse('2027-01-14T11:00:00+09:00')),
  );
  expect(getCardTitles()).toEqual([]);
});

test.each([
  ['Salons open today', 'Salon: Chuo'],
  ['Events this week', 'Event: Chuo babies'],
])(
  '"See all" of "%s" opens the list with the same filters',
  async (sectionTitle, expectedTitle) => {
    await renderFamilyHome();
    await pressButton(`See all: ${sectionTitle}`);
    expect(screen.getByLabelText('Ward: Chuo')).toBeOnTheScreen();
    expect(getCardTitles()).toEqual([expectedTitle]);
  },
);

test('"See all" drops a keyword that was left in the list', async () => {
  await renderFamilyHome();
  await openCitySection('Events');
  await enterText('Search events', 'zeppelin');
  await pressTab('Home');
  await pressButton('See all: Events this week');
  expect(screen.getByLabelText('Search events')).toHaveDisplayValue('');
});

test('an empty row leads to the later sessions in the ward', async () => {
  await renderFamilyHome('teine');
  await pressButton('No more sessions today');
  expect(getCardTitles()).toEqual(['Salon: Teine']);
});
