import type { Language } from '../types/common';
import type { Coordinate, Ward } from '../types/feed';
import {
  MAP_LAYERS,
  type MapLayer,
  type Place,
  type PlaceReference,
} from '../types/map';
import { sortBy } from './collections';
import { getDistanceMeters } from './geo';
import { localizeItem } from './localization';

/** About one building, whose coordinate differs a little between datasets. */
const SITE_RADIUS_METERS = 40;
const CITY_RADIUS_METERS = 15_000;

export function toPlaceReference({ dataset, item }: Place): PlaceReference {
  return { dataset, itemId: item.id };
}

/** Ids are unique within a dataset only. */
export function getPlaceKey({ dataset, item }: Place): string {
  return `${dataset}/${item.id}`;
}

export function getPlaceTitle(place: Place, language: Language): string {
  return place.dataset === 'events'
    ? localizeItem(place.item, language).title
    : localizeItem(place.item, language).name;
}

/** Returns the layers that hold `place`, the one that best describes it first. */
export function getPlaceLayers(place: Place): MapLayer[] {
  switch (place.dataset) {
    case 'salons':
      return ['salon'];
    case 'events':
      return ['event'];
    case 'facilities': {
      const { category } = place.item;
      const amenities: MapLayer[] = place.item.amenities;
      const amenityLayers = MAP_LAYERS.filter(layer =>
        amenities.includes(layer),
      );
      return category === 'public'
        ? amenityLayers
        : [category, ...amenityLayers];
    }
  }
}

/** A nursery that is on the map only for its nursing room is drawn as a nursing room. */
export function getMarkerLayer(
  place: Place,
  activeLayers: readonly MapLayer[],
): MapLayer | undefined {
  const layers = getPlaceLayers(place);
  return layers.find(layer => activeLayers.includes(layer)) ?? layers[0];
}

export function filterPlaces(
  places: readonly Place[],
  layers: readonly MapLayer[],
): Place[] {
  return places.filter(place =>
    getPlaceLayers(place).some(layer => layers.includes(layer)),
  );
}

export function sortPlacesByDistance(
  places: readonly Place[],
  origin: Coordinate,
): Place[] {
  return sortBy(places, place => getDistanceMeters(origin, place.item));
}

export function areColocated(place: Place, other: Place): boolean {
  return getDistanceMeters(place.item, other.item) <= SITE_RADIUS_METERS;
}

/** Returns the other places at the site of `place`, such as events in one building. */
export function findColocatedPlaces(
  places: readonly Place[],
  place: Place,
): Place[] {
  return places.filter(
    other => other.item !== place.item && areColocated(place, other),
  );
}

export function isInCity(
  coordinate: Coordinate,
  wards: readonly Ward[],
): boolean {
  return wards.some(
    ward => getDistanceMeters(coordinate, ward) <= CITY_RADIUS_METERS,
  );
}
