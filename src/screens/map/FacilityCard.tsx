import { memo, type ReactElement } from 'react';

import type { Facility } from '../../types/feed';
import { PlaceListCard } from './PlaceListCard';
import { useShowOnMap } from './useShowOnMap';

/** A list card that opens `facility` on the map. */
export const FacilityCard = memo(function FacilityCard({
  facility,
}: {
  facility: Facility;
}): ReactElement {
  const showOnMap = useShowOnMap();
  return (
    <PlaceListCard
      place={{ dataset: 'facilities', item: facility }}
      onPress={() => showOnMap({ dataset: 'facilities', itemId: facility.id })}
    />
  );
});
