import { readFile } from 'node:fs/promises';

import { describe, expect, test } from 'vitest';

import { useDatabase } from '../support/database.js';
import {
  buildEvent,
  buildFacility,
  buildNotice,
  buildSalon,
  buildSystem,
} from '../support/factories.js';
import { SERVER_DIRECTORY } from '../support/files.js';
import { publishItems, publishPath } from '../support/publishing.js';
import {
  fetchIds,
  fetchItems,
  setClock,
  startTestServer,
} from '../support/server.js';

useDatabase();

test.each(['wards', 'vaccines', 'checkups', 'growth-percentiles'] as const)(
  'serves content/%s.json unchanged and in order',
  async dataset => {
    const filePath = `${SERVER_DIRECTORY}/content/${dataset}.json`;
    await publishPath(dataset, filePath);
    const { items } = JSON.parse(await readFile(filePath, 'utf8'));
    expect(await fetchItems(await startTestServer(), dataset)).toEqual(items);
  },
);

test('serves every optional field of a support system', async () => {
  const system = buildSystem({
    wards: ['kita', 'chuo'],
    phone: '011-000-0001',
    url: 'https://example.org/',
    isEmergency: true,
    translations: { en: { title: 'Child allowance' } },
  });
  await publishItems('systems', [system]);
  expect(await fetchItems(await startTestServer(), 'systems')).toEqual([
    system,
  ]);
});

describe('facilities', () => {
  test('serves a phone number only when phoneVisible', async () => {
    await publishItems('facilities', [
      buildFacility({ id: 'hidden', phone: '011-000-0001' }),
      buildFacility({
        id: 'visible',
        phone: '011-000-0002',
        phoneVisible: true,
      }),
    ]);
    const items = await fetchItems(await startTestServer(), 'facilities');
    expect(items.map(({ phone }) => phone)).toEqual([
      undefined,
      '011-000-0002',
    ]);
  });

  test.each(['a', 'b'])(
    'omits a phone number that source %s of two hides',
    async hidingSource => {
      for (const source of ['a', 'b']) {
        const facility = buildFacility({
          id: undefined,
          phone: '011-000-0001',
          phoneVisible: source !== hidingSource,
        });
        await publishItems('facilities', [facility], { source });
      }
      const items = await fetchItems(await startTestServer(), 'facilities');
      expect(items.map(({ phone }) => phone)).toEqual([undefined]);
    },
  );

  test('merges a facility that two sources list', async () => {
    await publishItems('facilities', [buildFacility({ id: undefined })], {
      source: 'a',
    });
    await publishItems(
      'facilities',
      [
        buildFacility({
          id: undefined,
          category: 'nursery',
          amenities: ['nursing'],
        }),
      ],
      { source: 'b' },
    );
    expect(
      await fetchItems(await startTestServer(), 'facilities'),
    ).toMatchObject([
      { category: 'nursery', amenities: ['diaper', 'nursing'] },
    ]);
  });
});

describe('events', () => {
  test('serves an ended event until midnight in the city', async () => {
    await publishItems('events', [buildEvent()]);
    setClock('2027-04-02T23:59:00+09:00');
    const serverUrl = await startTestServer();
    expect(await fetchIds(serverUrl, 'events')).toEqual(['storytime']);

    setClock('2027-04-03T00:00:00+09:00');
    await expect.poll(() => fetchIds(serverUrl, 'events')).toEqual([]);
  });

  test('takes midnight from CITY_UTC_OFFSET_MINUTES', async () => {
    await publishItems('events', [buildEvent()]);
    setClock('2027-04-02T23:59:00Z');
    const serverUrl = await startTestServer({ CITY_UTC_OFFSET_MINUTES: '0' });
    expect(await fetchIds(serverUrl, 'events')).toEqual(['storytime']);
  });
});

describe('notices', () => {
  const notice = buildNotice({
    publishedAt: '2027-04-02T09:00:00Z',
    expiresAt: '2027-04-02T17:00:00Z',
  });

  test.each([
    ['appears at publishedAt', '08:59', [], '09:00', ['snow']],
    ['disappears at expiresAt', '16:59', ['snow'], '17:00', []],
    ['returns when the clock is set back', '18:00', [], '12:00', ['snow']],
  ])(
    'a notice %s',
    async (_title, firstTime, firstIds, laterTime, laterIds) => {
      await publishItems('notices', [notice]);
      setClock(`2027-04-02T${firstTime}Z`);
      const serverUrl = await startTestServer();
      expect(await fetchIds(serverUrl, 'notices')).toEqual(firstIds);

      setClock(`2027-04-02T${laterTime}Z`);
      await expect.poll(() => fetchIds(serverUrl, 'notices')).toEqual(laterIds);
    },
  );
});

describe('salons', () => {
  test('serves sessions in place of the schedule fields', async () => {
    await publishItems('salons', [buildSalon()]);
    const [salon] = await fetchItems(await startTestServer(), 'salons');
    expect(Object.keys(salon ?? {}).join()).toBe(
      'id,name,ward,lat,lon,notes,sessions',
    );
  });

  test('serves the same sessions from Monday to Sunday', async () => {
    await publishItems('salons', [buildSalon()]);
    setClock('2027-03-01T00:00:00+09:00');
    const mondayItems = await fetchItems(await startTestServer(), 'salons');
    setClock('2027-03-07T23:59:00+09:00');
    expect(await fetchItems(await startTestServer(), 'salons')).toEqual(
      mondayItems,
    );
  });

  test('extends the sessions on Monday with no publication', async () => {
    await publishItems('salons', [buildSalon()]);
    setClock('2027-03-07T23:59:00+09:00');
    const serverUrl = await startTestServer();
    const fetchLastDate = async (): Promise<string | undefined> =>
      (await fetchItems(serverUrl, 'salons'))[0]?.sessions.at(-1)?.date;
    expect(await fetchLastDate()).toBe('2027-05-24');

    setClock('2027-03-08T00:00:00+09:00');
    await expect.poll(fetchLastDate).toBe('2027-05-31');
  });
});
