import { MAP_LAYERS, type MapLayer, type Place } from '../types/map';

/** Returns the layers that hold `place`, the one that best describes it first. */
export function getPlaceLayers(place: Place): MapLayer[] {
  switch (place.dataset) {
    case 'salons':
      return ['salon'];
    case 'events':
      return ['event'];
    case 'facilities': {
      const { category, amenities } = place.item;
      const amenityLayers = MAP_LAYERS.filter(layer =>
        amenities.some(amenity => amenity === layer),
      );
      return category === 'public'
        ? amenityLayers
        : [category, ...amenityLayers];
    }
  }
}
