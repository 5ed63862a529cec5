import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PlaceReference } from '../../types/map';

/** Returns a function that opens the Map tab with `place` selected. */
export function useShowOnMap(): (place: PlaceReference) => void {
  const navigation = useAppNavigation();
  return place =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { place } },
      { pop: true },
    );
}
