import { readFile } from 'node:fs/promises';

import { pino } from 'pino';
import request from 'supertest';
import { expect, test } from 'vitest';

import { DATASETS } from '../../src/schemas/datasets.js';
import { useDatabase } from '../support/database.js';
import { buildNotices, WARDS } from '../support/factories.js';
import { SERVER_DIRECTORY } from '../support/files.js';
import { publishItems } from '../support/publishing.js';
import { fetchIds, fetchItems, startTestServer } from '../support/server.js';

useDatabase();

async function fetchEtag(
  serverUrl: string,
  dataset = 'wards',
): Promise<string> {
  return (await request(serverUrl).get(`/feed/${dataset}`)).get('ETag') ?? '';
}

test.each(DATASETS.filter(name => name !== 'wards'))(
  'serves %s as an empty list before its first publication',
  async dataset => {
    expect(await fetchItems(await startTestServer(), dataset)).toEqual([]);
  },
);

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', undefined],
])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, expected) => {
  const response = await request(await startTestServer())
    .get('/feed/wards')
    .set('Accept-Encoding', acceptEncoding);
  expect(response.get('Content-Encoding')).toBe(expected);
  expect(response.body).toEqual({ items: WARDS });
});

test('lets a reverse proxy cache each encoding', async () => {
  const response = await request(await startTestServer()).get('/feed/wards');
  expect(response.headers).toMatchObject({
    'cache-control': 'public, max-age=0, s-maxage=5',
    vary: 'Accept-Encoding',
  });
});

test.each<[string, (etag: string) => Record<string, string>]>([
  ['the etag', etag => ({ 'If-None-Match': etag })],
  ['a list of etags', etag => ({ 'If-None-Match': `"old", ${etag}` })],
  ['the strong form', etag => ({ 'If-None-Match': etag.replace('W/', '') })],
  [
    'the etag with no-cache',
    etag => ({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' }),
  ],
])('answers 304 to %s', async (_title, buildHeaders) => {
  const serverUrl = await startTestServer();
  const etag = await fetchEtag(serverUrl);
  const response = await request(serverUrl)
    .get('/feed/wards')
    .set(buildHeaders(etag));
  expect(response).toMatchObject({ status: 304, text: '', headers: { etag } });
});

test('answers 200 to the etag from before a publication', async () => {
  const serverUrl = await startTestServer();
  const etag = await fetchEtag(serverUrl, 'notices');
  await publishItems('notices', buildNotices('new'));
  await expect.poll(() => fetchIds(serverUrl, 'notices')).toEqual(['new']);

  const response = await request(serverUrl)
    .get('/feed/notices')
    .set('If-None-Match', etag);
  expect(response.status).toBe(200);
});

test('two instances serve the same etag', async () => {
  const etag = await fetchEtag(await startTestServer());
  expect(await fetchEtag(await startTestServer())).toBe(etag);
});

test.each([
  ['get', '/feed/unknown', 404],
  ['get', '/feed/constructor', 404],
  ['get', '/feed/%E0%A4', 400],
  ['get', '/', 404],
  ['post', '/feed/wards', 404],
] as const)(
  'answers %s %s with problem details',
  async (method, path, status) => {
    const client = request(await startTestServer());
    expect(await client[method](path)).toMatchObject({
      status,
      type: 'application/problem+json',
      body: { status, detail: expect.any(String) },
    });
  },
);

test('serves the committed OpenAPI document', async () => {
  const committedText = await readFile(
    `${SERVER_DIRECTORY}/openapi.json`,
    'utf8',
  );
  const response = await request(await startTestServer()).get('/openapi.json');
  expect(response.body).toEqual(JSON.parse(committedText));
});

test('logs no IP address, user agent or query string', async () => {
  let log = '';
  const logger = pino({ level: 'trace' }, { write: line => (log += line) });
  await request(await startTestServer({}, logger))
    .get('/feed/wards?child=secret')
    .set('User-Agent', 'secret');

  await expect.poll(() => log).toContain('"path":"/feed/wards"');
  expect(log).not.toMatch(/secret|127\.0\.0\.1/);
});
