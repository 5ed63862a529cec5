import { once } from 'node:events';

import request from 'supertest';
import { expect, test } from 'vitest';

import {
  endOutage,
  getStore,
  startOutage,
  terminateConnections,
  useDatabase,
} from '../support/database.js';
import { buildNotice, buildNotices } from '../support/factories.js';
import { writeItemsFile } from '../support/files.js';
import { spawnScript } from '../support/processes.js';
import { listStoredIds, publishItems } from '../support/publishing.js';
import { fetchIds, setClock, startTestServer } from '../support/server.js';

useDatabase();

interface Observation {
  status: number;
  etag: string | null;
  body: string;
}

async function fetchHealth(serverUrl: string): Promise<string> {
  return (await request(serverUrl).get('/health').expect(200)).body.status;
}

/** Requests the notices in every encoding, without pause, while `action` runs. */
async function observeUnderLoad(
  serverUrls: string[],
  action: () => Promise<void>,
): Promise<Observation[]> {
  const observations: Observation[] = [];
  let isRunning = true;
  const clients = serverUrls.flatMap(serverUrl =>
    ['br', 'gzip', 'identity'].map(async encoding => {
      while (isRunning) {
        const response = await fetch(`${serverUrl}/feed/notices`, {
          headers: { 'Accept-Encoding': encoding },
        });
        observations.push({
          status: response.status,
          etag: response.headers.get('ETag'),
          body: await response.text(),
        });
      }
    }),
  );
  await Promise.all([action().finally(() => (isRunning = false)), ...clients]);
  return observations;
}

function countDistinct(
  observations: Observation[],
  getKey: (observation: Observation) => unknown,
): number {
  return new Set(observations.map(getKey)).size;
}

test('two instances under load survive dropped connections and publications', async () => {
  const serverUrls = [await startTestServer(), await startTestServer()];

  const observations = await observeUnderLoad(serverUrls, async () => {
    for (const ids of [['a'], ['a', 'b'], ['a', 'b', 'c']]) {
      await terminateConnections();
      await publishItems('notices', buildNotices(...ids));
      await terminateConnections();
      for (const serverUrl of serverUrls) {
        await expect.poll(() => fetchIds(serverUrl, 'notices')).toEqual(ids);
      }
    }
  });

  expect(observations.filter(({ status }) => status !== 200)).toEqual([]);
  // Etags and bodies pair one to one only if all three counts are equal.
  const pairCount = countDistinct(
    observations,
    ({ etag, body }) => etag + body,
  );
  expect(pairCount).toBeGreaterThan(1);
  expect(countDistinct(observations, ({ etag }) => etag)).toBe(pairCount);
  expect(countDistinct(observations, ({ body }) => body)).toBe(pairCount);
});

test('serves the last content while PostgreSQL is unreachable', async () => {
  await publishItems('notices', buildNotices('old'));
  const serverUrl = await startTestServer();
  await startOutage();

  await expect.poll(() => fetchHealth(serverUrl)).toBe('degraded');
  expect(await fetchIds(serverUrl, 'notices')).toEqual(['old']);
});

test('expires a notice while PostgreSQL is unreachable', async () => {
  await publishItems('notices', [
    buildNotice({ expiresAt: '2027-04-02T00:00:00Z' }),
  ]);
  setClock('2027-04-01T00:00:00Z');
  const serverUrl = await startTestServer();
  await startOutage();

  setClock('2027-04-02T00:00:00Z');
  await expect.poll(() => fetchIds(serverUrl, 'notices')).toEqual([]);
});

test('recovers when PostgreSQL returns', async () => {
  const serverUrl = await startTestServer();
  await startOutage();
  await expect.poll(() => fetchHealth(serverUrl)).toBe('degraded');

  await endOutage();
  await publishItems('notices', buildNotices('new'));
  await expect.poll(() => fetchIds(serverUrl, 'notices')).toEqual(['new']);
  await expect.poll(() => fetchHealth(serverUrl)).toBe('ok');
});

async function countBlockedQueries(): Promise<number | null> {
  const { rowCount } = await getStore().pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('a publish that is killed midway leaves the old content', async () => {
  await publishItems('notices', buildNotices('old'));
  const filePath = await writeItemsFile('notices', buildNotices('old', 'new'));

  // The history is written last, so the publish blocks after replacing the items.
  const blocker = await getStore().pool.connect();
  try {
    await blocker.query('BEGIN; LOCK TABLE publications IN SHARE MODE');
    const child = spawnScript([
      'src/cli/content.ts',
      'publish',
      'notices',
      filePath,
    ]);
    await expect.poll(countBlockedQueries).toBe(1);
    child.kill('SIGKILL');
    await once(child, 'exit');
  } finally {
    blocker.release(true);
  }

  // This waits for the content lock, and so for the killed transaction's end.
  await publishItems('checkups', []);
  expect(await listStoredIds('notices')).toEqual(['old']);
});
