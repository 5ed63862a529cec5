import fc from 'fast-check';

import { buildSampleCity } from '../../dev/sampleContent/city/buildSampleCity';
import { getRegionAtZoom } from '../../src/domain/mapRegion';
import {
  buildClusterIndex,
  getClusterZoom,
  getVisibleGroups,
  type Cluster,
} from '../../src/domain/placeClusters';
import { findColocatedPlaces } from '../../src/domain/places';
import type { Coordinate, Facility } from '../../src/types/feed';
import type { Place } from '../../src/types/map';
import { buildFacility, CITY_TODAY } from '../support/factories';

const SIZE = { width: 390, height: 780 };
const CENTER = { lat: 43.06, lon: 141.35 };

function toPlace(item: Facility): Place {
  return { dataset: 'facilities', item };
}

function buildPlace(latOffset = 0, lonOffset = 0): Place {
  return toPlace(
    buildFacility({ lat: CENTER.lat + latOffset, lon: CENTER.lon + lonOffset }),
  );
}

function getGroups(places: Place[], zoom: number, center: Coordinate = CENTER) {
  const region = getRegionAtZoom(center, zoom, SIZE);
  const index = buildClusterIndex(places, getClusterZoom(region, SIZE));
  return getVisibleGroups(index, region);
}

test('nearby places form a cluster when zoomed out', () => {
  const places = [buildPlace(), buildPlace(0.001)];

  expect(getGroups(places, 15)).toMatchObject([
    { kind: 'cluster', placeCount: 2 },
  ]);
});

test('a cluster separates at its expansion zoom', () => {
  const places = [buildPlace(), buildPlace(0.001)];
  const { expansionZoom, coordinate } = getGroups(places, 15)[0] as Cluster;

  expect(getGroups(places, expansionZoom, coordinate)).toMatchObject([
    { kind: 'site' },
    { kind: 'site' },
  ]);
});

test.each([3, 15, 21])(
  'places at one coordinate are one site at zoom %d, in their input order',
  zoom => {
    const places = Array.from({ length: 30 }, () => buildPlace());

    expect(getGroups(places, zoom)).toEqual([{ kind: 'site', places }]);
  },
);

test('a place far outside the region is left out', () => {
  expect(getGroups([buildPlace(0.1)], 15)).toEqual([]);
});

test('no places give no groups', () => {
  expect(getGroups([], 15)).toEqual([]);
});

test('every place of a site is reachable from its first place', () => {
  const offset = fc.integer({ min: -30, max: 30 }).map(steps => steps * 1e-5);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(offset, offset), { minLength: 10 }),
      offsets => {
        const places = offsets.map(([lat, lon]) => buildPlace(lat, lon));
        const sites = getGroups(places, 19).filter(
          group => group.kind === 'site',
        );

        const reachablePlaces = sites.flatMap(({ places: [first] }) => [
          first,
          ...findColocatedPlaces(places, first),
        ]);

        expect(new Set(reachablePlaces).size).toBe(places.length);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('at ten times the city, a screen holds at most 100 markers', () => {
  const { facilities } = buildSampleCity(CITY_TODAY, 10);
  const places = facilities.map(toPlace);

  const markerCounts = [0, 11.5, 12.5, 13.5, 14.5, 15.5, 21].map(
    zoom => getGroups(places, zoom).length,
  );

  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
});
