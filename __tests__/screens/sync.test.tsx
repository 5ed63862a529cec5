import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/calendarDate';
import { buildChild, buildSystem, NOW } from '../support/factories';
import {
  closeApp,
  createPhone,
  launchApp,
  mountApp,
  relaunchApp,
  renderApp,
  waitForRequests,
} from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

const feed = { systems: [buildSystem({ title: 'Cached system' })] };
const updatedSystems = [buildSystem({ title: 'Updated system' })];

function getSystemRequests({ feedServer }) {
  return feedServer.requests.filter(({ url }) => url === '/feed/systems');
}

async function enterForegroundAt(phone, now: number) {
  await act(async () => {
    phone.clock.setNow(now);
    phone.appLifecycle.enterForeground();
  });
  await waitForRequests();
}

describe('a later launch', () => {
  test('sends the stored etag', async () => {
    const phone = await renderApp({ feed });
    await relaunchApp(phone);
    expect(
      getSystemRequests(phone).map(({ headers }) => headers['if-none-match']),
    ).toEqual([undefined, expect.any(String)]);
  });

  test('rewrites no dataset when nothing changed', async () => {
    const phone = await renderApp({ feed });
    await closeApp();
    const writeCache = jest.spyOn(phone.databases.cache, 'setMany');
    phone.clock.setNow(NOW + HOUR_MS);
    await launchApp(phone);
    await closeApp();
    const writtenKeys = writeCache.mock.calls.flatMap(([entries]) =>
      Object.keys(entries),
    );
    expect(new Set(writtenKeys)).toEqual(
      new Set(['lastSyncedAt', 'lastSyncedAt:0']),
    );
  });

  test('shows newly published content', async () => {
    const phone = await renderApp({ feed });
    phone.feedServer.feed.systems = updatedSystems;
    await relaunchApp(phone);
    await pressTab('City');
    expect(screen.getByText('Updated system')).toBeOnTheScreen();
  });

  test('fetches a dataset whole when its cache is unreadable', async () => {
    const phone = await renderApp({ feed });
    await closeApp();
    phone.databases.cache.values.set('systems:0', '{"schemaVersion":1,"sta');
    await launchApp(phone);
    await pressTab('City');
    expect(screen.getByText('Cached system')).toBeOnTheScreen();
  });
});

describe('a failed sync', () => {
  test.each([
    'refuse',
    'serverError',
    'malformed',
    'wrongShape',
    'cutOff',
    'captivePortal',
    'stall',
  ])('keeps the old cache and logs the error: %s', async fault => {
    const phone = await renderApp({ feed });
    phone.feedServer.faults.systems = fault;
    await relaunchApp(phone);
    await pressTab('City');
    expect(screen.getByText('Cached system')).toBeOnTheScreen();
    expect(phone.logger.messages).toEqual(['failed to sync dataset systems']);
  });

  test('shows the time of the last successful sync', async () => {
    const phone = await renderApp({
      feed,
      now: new Date(2027, 0, 12, 7, 12).getTime(),
    });
    await closeApp();
    phone.feedServer.faults.systems = 'serverError';
    phone.clock.setNow(new Date(2027, 0, 12, 9, 0).getTime());
    await launchApp(phone);
    expect(
      screen.getByText('Offline. Last updated today, 7:12'),
    ).toBeOnTheScreen();
  });

  test('shows a cache whose sync time was not stored as downloaded', async () => {
    const phone = await renderApp({ feed });
    await closeApp();
    phone.databases.cache.values.delete('lastSyncedAt');
    phone.networkMonitor.setOnline(false);
    await launchApp(phone);
    expect(
      screen.getByText('Offline. Showing what was last downloaded.'),
    ).toBeOnTheScreen();
  });

  test('does not block the other datasets', async () => {
    const phone = await createPhone({ feed });
    phone.feedServer.faults.wards = 'serverError';
    await launchApp(phone);
    await pressTab('City');
    expect(screen.getByText('Cached system')).toBeOnTheScreen();
  });

  test('is retried when the network returns', async () => {
    const phone = await createPhone({ feed });
    phone.networkMonitor.setOnline(false);
    await launchApp(phone);
    await pressTab('City');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    await act(async () => phone.networkMonitor.setOnline(true));
    expect(await screen.findByText('Cached system')).toBeOnTheScreen();
  });

  test('by a 304 without a cache is repaired by Retry', async () => {
    const phone = await createPhone({ feed });
    phone.feedServer.faults.systems = 'notModified';
    await launchApp(phone);
    await pressTab('City');
    phone.feedServer.faults = {};
    await pressButton('Retry');
    expect(await screen.findByText('Cached system')).toBeOnTheScreen();
  });
});

test.each([
  [5, 1],
  [6, 2],
  [-48, 2],
])(
  'a foreground %i hours after a sync makes %i requests in total',
  async (hourCount, expectedCount) => {
    const phone = await renderApp({ feed });
    await enterForegroundAt(phone, NOW + hourCount * HOUR_MS);
    expect(getSystemRequests(phone)).toHaveLength(expectedCount);
  },
);

test('a list shows placeholders until the first response', async () => {
  const phone = await createPhone({ feed });
  phone.feedServer.delay = new Promise(() => undefined);
  await mountApp(phone);
  await pressTab('City');
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('an unknown feed field is ignored', async () => {
  await renderApp({
    feed: { systems: [{ ...feed.systems[0], futureField: true }] },
  });
  await pressTab('City');
  expect(screen.getByText('Cached system')).toBeOnTheScreen();
});

test('a ward that left the feed keeps its name', async () => {
  const phone = await renderApp({
    records: { profile: [buildChild()] },
    settings: { ward: 'kita' },
  });
  phone.feedServer.feed.wards = phone.feedServer.feed.wards.filter(
    ({ id }) => id !== 'kita',
  );
  await relaunchApp(phone);
  expect(screen.getByText(/ · Kita$/)).toBeOnTheScreen();
});
