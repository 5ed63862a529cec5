import {
  getBoundingRegion,
  getRegionAtZoom,
  getZoom,
  revealCoordinate,
} from '../../src/domain/mapRegion';

const SIZE = { width: 400, height: 800 };

test('getZoom inverts getRegionAtZoom', () => {
  const region = getRegionAtZoom({ lat: 43, lon: 141 }, 15, SIZE);

  expect(getZoom(region, SIZE)).toBeCloseTo(15);
});

test('a bounding region spans its coordinates', () => {
  const region = getBoundingRegion([
    { lat: 42, lon: 144 },
    { lat: 43, lon: 140 },
    { lat: 44, lon: 141 },
  ]);

  expect(region).toEqual({ lat: 43, lon: 142, latDelta: 2, lonDelta: 4 });
});

test('the bounding region of one coordinate has a finite zoom', () => {
  const region = getBoundingRegion([{ lat: 43, lon: 141 }]);

  expect(getZoom(region, SIZE)).toBeLessThan(19);
});

test.each([
  ['in view leaves the map still', 44, 43],
  ['behind the card moves to its top edge', 40, 41],
  ['behind the controls moves to their bottom edge', 47, 44],
])('a coordinate %s', (_description, lat, expectedCenterLat) => {
  const region = { lat: 43, lon: 141, latDelta: 8, lonDelta: 4 };

  const revealed = revealCoordinate(region, { lat, lon: 141 }, SIZE, {
    top: 100,
    bottom: 300,
  });

  expect(revealed).toEqual({ ...region, lat: expectedCenterLat });
});
