import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createHttpRouter } from '../../src/adapters/httpRouter';
import { createApiClient } from '../../src/api/apiClient';
import type { Router } from '../../src/ports/location';
import type { Route, RouteRequest } from '../../src/types/feed';

const origin = { lat: 43.06, lon: 141.35 };
const destination = { lat: 43.07, lon: 141.36 };
const routeRequest: RouteRequest = { origin, destination, mode: 'walking' };
const route: Route = {
  distanceMeters: 1400,
  durationSeconds: 1000,
  polyline: [origin, destination],
};

const handleRequest = jest.fn<undefined, Parameters<RequestListener>>();
const server = createServer(handleRequest);
let router: Router;

function setResponse(httpStatus: number, body: string): void {
  handleRequest.mockImplementation((_request, response) => {
    response.writeHead(httpStatus).end(body);
  });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  router = createHttpRouter(createApiClient(`http://127.0.0.1:${port}`));
});

afterAll(() => once(server.close(), 'close'));

test('posts the request as JSON to /routes', async () => {
  const receivedRequests: unknown[] = [];
  handleRequest.mockImplementation((request, response) => {
    void json(request).then(body => {
      receivedRequests.push([request.method, request.url, body]);
      response.end();
    });
  });

  await router.getRoute(routeRequest);

  expect(receivedRequests).toEqual([['POST', '/routes', routeRequest]]);
});

test('returns a valid route', async () => {
  setResponse(200, JSON.stringify(route));

  expect(await router.getRoute(routeRequest)).toEqual({
    status: 'success',
    route,
  });
});

test.each([
  [422, 'noRoute'],
  [429, 'rateLimited'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('HTTP %d gives %s', async (httpStatus, expectedStatus) => {
  setResponse(httpStatus, '{}');

  expect(await router.getRoute(routeRequest)).toEqual({
    status: expectedStatus,
  });
});

test.each(['<html>Sign in to Wi-Fi</html>', '{"distanceMeters":1}'])(
  'the body %s gives unavailable',
  async body => {
    setResponse(200, body);

    expect(await router.getRoute(routeRequest)).toEqual({
      status: 'unavailable',
    });
  },
);

test('a dropped connection gives unreachable', async () => {
  handleRequest.mockImplementation(request => {
    request.socket.destroy();
  });

  expect(await router.getRoute(routeRequest)).toEqual({
    status: 'unreachable',
  });
});
