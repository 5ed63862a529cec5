import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeRow } from '../../components/Badge';
import { getPlaceLayers } from '../../domain/places';
import { useLayerColors } from '../../theme/mapColors';
import type { Place } from '../../types/map';
import { getLayerIcon } from './layerIcons';

/** The kind of `place`, and its amenities. */
export function LayerBadges({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const layerColors = useLayerColors();
  const layers = getPlaceLayers(place);
  return (
    <BadgeRow>
      {layers.map(layer => (
        <Badge
          key={layer}
          tone={layerColors[layer]}
          icon={getLayerIcon(layer)}
          label={t(`map.layers.${layer}`)}
        />
      ))}
      {layers.length === 0 && (
        <Badge tone="neutral" label={t('map.publicFacility')} />
      )}
    </BadgeRow>
  );
}
