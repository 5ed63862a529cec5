import { screen } from '@testing-library/react-native';

import { getVisibleTexts } from '../support/cityActions';
import {
  buildEvent,
  buildFacility,
  buildSalon,
  buildSystem,
} from '../support/factories';
import {
  closeApp,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { enterText, pressButton, pressTab } from '../support/userActions';

const feed = {
  systems: [buildSystem({ title: 'Child allowance' })],
  events: [buildEvent({ title: 'Handprint art' })],
  salons: [buildSalon({ name: 'Salon Donguri' })],
  facilities: [buildFacility({ name: 'Central Library' })],
};

async function saveThroughSearch(title: string) {
  await pressButton('Search the city');
  await enterText('Search the city', title);
  await pressButton(`Save ${title}`);
}

async function openSaved() {
  await pressTab('City');
  await pressTab('Saved');
}

test.each([
  'Child allowance',
  'Handprint art',
  'Salon Donguri',
  'Central Library',
])('%s is still saved after a relaunch', async title => {
  const phone = await renderApp({ feed });
  await saveThroughSearch(title);
  await relaunchApp(phone);
  await openSaved();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('events are sorted by start', async () => {
  const events = [
    buildEvent({ title: 'Concert: late', start: '2027-01-14T10:30:00+09:00' }),
    buildEvent({ title: 'Concert: early', start: '2027-01-14T09:00:00+09:00' }),
  ];
  await renderApp({ feed: { events } });
  await pressButton('Save Concert: late');
  await pressButton('Save Concert: early');
  await openSaved();
  expect(getVisibleTexts(/^Concert/)).toEqual([
    'Concert: early',
    'Concert: late',
  ]);
});

test('the heart removes a saved item', async () => {
  await renderApp({ feed });
  await saveThroughSearch('Child allowance');
  await pressButton('Back');
  await openSaved();
  await pressButton('Remove Child allowance from Saved');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('an item that left the feed is shown as no longer listed', async () => {
  const phone = await renderApp({ feed });
  await saveThroughSearch('Handprint art');
  phone.feedServer.feed.events = [];
  await relaunchApp(phone);
  await openSaved();
  expect(screen.getByText('Handprint art')).toBeOnTheScreen();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

test('an item whose dataset is not cached is shown as not downloaded', async () => {
  const phone = await renderApp({ feed });
  await saveThroughSearch('Handprint art');
  await closeApp();
  await phone.databases.cache.clear();
  phone.networkMonitor.setOnline(false);
  await launchApp(phone);
  await openSaved();
  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
});

test('a failed write is shown and leaves the item unsaved', async () => {
  const phone = await renderApp({ feed });
  jest
    .spyOn(phone.databases.records, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  await saveThroughSearch('Child allowance');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Save Child allowance' }),
  ).toBeOnTheScreen();
});
