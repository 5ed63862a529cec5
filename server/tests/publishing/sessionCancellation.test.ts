import { beforeEach, expect, test } from 'vitest';

import {
  cancelSession,
  undoCancellation,
} from '../../src/services/publishing/sessionCancellation.js';
import { getStore, useDatabase } from '../support/database.js';
import { buildSalon } from '../support/factories.js';
import { publishItems } from '../support/publishing.js';
import { fetchItems, setClock, startTestServer } from '../support/server.js';

const CANCELLATION = { salonId: 'hidamari', date: '2027-03-08' };

useDatabase();

beforeEach(async () => {
  setClock('2027-03-01T12:00:00+09:00');
  await publishItems('salons', [
    buildSalon(),
    buildSalon({ id: 'poplar', name: 'ポプラ' }),
  ]);
});

async function fetchCancellations(serverUrl: string): Promise<object[]> {
  return (await fetchItems(serverUrl, 'salons')).flatMap(({ id, sessions }) =>
    sessions
      .filter(({ status }) => status === 'cancelled')
      .map(({ date }) => ({ salonId: id, date })),
  );
}

test('a running instance serves the cancellation', async () => {
  const serverUrl = await startTestServer();
  await cancelSession(getStore(), CANCELLATION);
  await expect
    .poll(() => fetchCancellations(serverUrl))
    .toEqual([CANCELLATION]);
});

test('republishing the salons keeps the cancellation', async () => {
  await cancelSession(getStore(), CANCELLATION);
  await publishItems('salons', [buildSalon({ startTime: '09:30' })]);
  expect(await fetchCancellations(await startTestServer())).toEqual([
    CANCELLATION,
  ]);
});

test('undo lifts the cancellation', async () => {
  await cancelSession(getStore(), CANCELLATION);
  const serverUrl = await startTestServer();
  await undoCancellation(getStore(), CANCELLATION);
  await expect.poll(() => fetchCancellations(serverUrl)).toEqual([]);
});

test('undo refuses a session that is not cancelled', async () => {
  await expect(undoCancellation(getStore(), CANCELLATION)).rejects.toThrow(
    'did not cancel',
  );
});

test('a date with no session is refused with the next date', async () => {
  await expect(
    cancelSession(getStore(), { ...CANCELLATION, date: '2027-03-09' }),
  ).rejects.toThrow('no session on 2027-03-09; the next one is on 2027-03-15');
});

test('a name in place of the id is refused with the matching ids', async () => {
  await expect(
    cancelSession(getStore(), { ...CANCELLATION, salonId: 'ひだまり' }),
  ).rejects.toThrow('hidamari  ひだまりサロン');
});
