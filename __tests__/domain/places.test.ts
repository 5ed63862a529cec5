import {
  filterPlaces,
  getMarkerLayer,
  getPlaceLayers,
} from '../../src/domain/places';
import type { Facility } from '../../src/types/feed';
import { MAP_LAYERS, type Place } from '../../src/types/map';
import { buildFacility } from '../support/factories';

function buildPlace(overrides: Partial<Facility>): Place {
  return { dataset: 'facilities', item: buildFacility(overrides) };
}

const nursery = buildPlace({
  category: 'nursery',
  amenities: ['diaper', 'nursing'],
});

test('a facility is in the layer of its category and of each amenity', () => {
  expect(getPlaceLayers(nursery)).toEqual(['nursery', 'nursing', 'diaper']);
});

test('a public facility without amenities is in no layer', () => {
  expect(getPlaceLayers(buildPlace({ amenities: [] }))).toEqual([]);
});

test('a place in several active layers is kept once', () => {
  expect(filterPlaces([nursery], MAP_LAYERS)).toEqual([nursery]);
});

test('with no active layer, no place is kept', () => {
  expect(filterPlaces([nursery], [])).toEqual([]);
});

test('a marker shows the layer for which its place is on the map', () => {
  expect(getMarkerLayer(nursery, ['diaper'])).toBe('diaper');
});

test('a marker whose layers are all off shows its first layer', () => {
  expect(getMarkerLayer(nursery, ['salon'])).toBe('nursery');
});
