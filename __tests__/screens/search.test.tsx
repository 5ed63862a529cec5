import { screen } from '@testing-library/react-native';

import { LIGHT_TONES } from '../../src/theme/colors';
import type { Feed } from '../../src/types/feed';
import { getVisibleTexts } from '../support/cityActions';
import {
  buildEvent,
  buildFacility,
  buildSalon,
  buildSystem,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

async function searchFeed(feed: Partial<Feed>, keyword: string) {
  await renderApp({ feed });
  await pressButton('Search the city');
  await enterText('Search the city', keyword);
}

test('results of all five kinds are grouped by kind', async () => {
  await searchFeed(
    {
      systems: [buildSystem({ title: 'Free BCG' }), buildSystem()],
      events: [buildEvent({ title: 'BCG day' })],
      salons: [buildSalon({ name: 'BCG salon' })],
      facilities: [buildFacility({ name: 'BCG clinic' })],
    },
    'ｂｃｇ',
  );
  const headings = await screen.findAllByRole('heading', { name: /\(\d+\)$/ });
  expect(headings.map(heading => heading.props.children)).toEqual([
    'Support (1)',
    'Events (1)',
    'Salons (1)',
    'Places (1)',
    'Vaccines (1)',
  ]);
});

test('the match is highlighted', async () => {
  await searchFeed(
    { systems: [buildSystem({ title: 'Child allowance' })] },
    'ALLOW',
  );
  expect(await screen.findByText('allow')).toHaveStyle({
    backgroundColor: LIGHT_TONES.warning.background,
  });
});

test('"See all" lists a whole group', async () => {
  const systems = [1, 2, 3, 4].map(number =>
    buildSystem({ title: `BCG subsidy ${number}` }),
  );
  await searchFeed({ systems }, 'bcg');
  expect(await screen.findAllByText(/^BCG subsidy/)).toHaveLength(3);
  await pressButton('See all: Support (4)');
  expect(screen.getAllByText(/^BCG subsidy/)).toHaveLength(4);
});

test('events are sorted by start', async () => {
  const events = [
    buildEvent({ title: 'Concert: late', start: '2027-01-14T10:30:00+09:00' }),
    buildEvent({ title: 'Concert: early', start: '2027-01-14T09:00:00+09:00' }),
  ];
  await searchFeed({ events }, 'keepsake');
  expect(getVisibleTexts(/^Concert/)).toEqual([
    'Concert: early',
    'Concert: late',
  ]);
});

test('a cached event that ended before today is not found', async () => {
  const event = buildEvent({
    start: '2027-01-11T10:00:00+09:00',
    end: '2027-01-11T11:00:00+09:00',
  });
  await searchFeed({ events: [event] }, event.title);
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a result opens its detail', async () => {
  await searchFeed(
    { systems: [buildSystem({ title: 'Child allowance' })] },
    'allowance',
  );
  await pressButton('Child allowance');
  expect(screen.getByText('How to apply')).toBeOnTheScreen();
});

test('a keyword without a match says so', async () => {
  await searchFeed({}, 'zeppelin');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
