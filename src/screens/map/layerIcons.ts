import type { IconName } from '../../components/Icon';
import type { MapLayer } from '../../types/map';

const LAYER_ICONS: Record<MapLayer, IconName> = {
  nursing: 'mother-nurse',
  diaper: 'human-baby-changing-table',
  salon: 'teddy-bear',
  event: 'calendar-star',
  nursery: 'baby-carriage',
  kindergarten: 'school',
};

/** `layer` is undefined for a public facility without amenities. */
export function getLayerIcon(layer: MapLayer | undefined): IconName {
  return layer ? LAYER_ICONS[layer] : 'office-building';
}
