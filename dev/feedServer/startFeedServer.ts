import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { DATASETS, type Dataset, type Feed } from '../../src/types/feed';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const FAULTY_HEADERS = { ...JSON_HEADERS, ETag: '"faulty"' };
const PARTIAL_BODY = '{"items":[';

const FAULT_HANDLERS = {
  refuse: response => response.destroy(),
  serverError: response => response.writeHead(503).end(),
  malformed: response =>
    response.writeHead(200, FAULTY_HEADERS).end(PARTIAL_BODY),
  wrongShape: response =>
    response.writeHead(200, FAULTY_HEADERS).end('{"items":[{"id":1}]}'),
  stall: response =>
    response.writeHead(200, FAULTY_HEADERS).write(PARTIAL_BODY),
  cutOff: response =>
    response
      .writeHead(200, FAULTY_HEADERS)
      .write(PARTIAL_BODY, () => response.destroy()),
  captivePortal: response =>
    response
      .writeHead(200, { 'Content-Type': 'text/html' })
      .end('<h1>Sign in to Wi-Fi</h1>'),
  notModified: response => response.writeHead(304).end(),
} satisfies Record<string, (response: ServerResponse) => unknown>;

type FeedFault = keyof typeof FAULT_HANDLERS;

interface RecordedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** `feed`, `faults` and `delay` can be changed while the server runs. */
export interface FeedServer {
  url: string;
  /** A missing dataset is served empty. */
  feed: Partial<Feed>;
  faults: Partial<Record<Dataset, FeedFault>>;
  /** Responses wait until this settles. */
  delay: Promise<unknown> | null;
  requests: RecordedRequest[];
  stopServer(): Promise<void>;
}

function sendResponse(
  { feed, faults }: FeedServer,
  request: RecordedRequest,
  response: ServerResponse,
): void {
  const dataset = DATASETS.find(name => request.url === `/feed/${name}`);
  if (!dataset) {
    response.writeHead(404).end();
    return;
  }
  const fault = faults[dataset];
  if (fault) {
    FAULT_HANDLERS[fault](response);
    return;
  }
  const body = JSON.stringify({ items: feed[dataset] ?? [] });
  const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
  if (request.headers['if-none-match'] === etag) {
    response.writeHead(304, { ETag: etag }).end();
  } else {
    response.writeHead(200, { ...JSON_HEADERS, ETag: etag }).end(body);
  }
}

/** Starts a fixture feed server on a free loopback port. */
export async function startFeedServer(
  feed: Partial<Feed>,
): Promise<FeedServer> {
  const httpServer = createServer(async (message, response) => {
    const { method = '', url = '', headers } = message;
    const request = { method, url, headers, body: await readText(message) };
    feedServer.requests.push(request);
    await feedServer.delay;
    sendResponse(feedServer, request, response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const feedServer: FeedServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    feed,
    faults: {},
    delay: null,
    requests: [],
    async stopServer() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  return feedServer;
}
