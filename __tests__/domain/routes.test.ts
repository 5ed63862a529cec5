import {
  buildAppleMapsUrl,
  buildGeoUrl,
  buildRouteRequest,
  splitDuration,
} from '../../src/domain/routes';
import { buildFacility } from '../support/factories';

const DESTINATION = { lat: 43.061234, lon: 141.354321 };

test('a route request rounds the origin to 4 decimals', () => {
  const request = buildRouteRequest(
    { lat: 43.05696, lon: 141.350431 },
    DESTINATION,
    'walking',
  );

  expect(request.origin).toEqual({ lat: 43.057, lon: 141.3504 });
});

test('a route request holds only the coordinate of its destination', () => {
  const request = buildRouteRequest(
    DESTINATION,
    buildFacility(DESTINATION),
    'walking',
  );

  expect(request.destination).toStrictEqual(DESTINATION);
});

test.each([
  [0, 0, 1],
  [89, 0, 1],
  [90, 0, 2],
  [3590, 1, 0],
  [8100, 2, 15],
])('%d seconds is %d h %d min', (seconds, hours, minutes) => {
  expect(splitDuration(seconds)).toEqual({ hours, minutes });
});

test.each([
  ['walking', 'w'],
  ['driving', 'd'],
] as const)('the Apple Maps URL for %s has dirflg=%s', (mode, expectedFlag) => {
  expect(buildAppleMapsUrl(DESTINATION, mode)).toBe(
    `https://maps.apple.com/?daddr=43.061234,141.354321&dirflg=${expectedFlag}`,
  );
});

test('a label stays text in a geo URL', () => {
  expect(buildGeoUrl(DESTINATION, '館 (2F) &z=1#')).toBe(
    'geo:43.061234,141.354321?q=43.061234,141.354321(%E9%A4%A8%20%282F%29%20%26z%3D1%23)',
  );
});
