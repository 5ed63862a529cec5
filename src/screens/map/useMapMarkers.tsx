import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getClusterZoom,
  getVisibleGroups,
  type Cluster,
  type Site,
} from '../../domain/placeClusters';
import {
  getMarkerLayer,
  getPlaceKey,
  getPlaceTitle,
  toPlaceReference,
} from '../../domain/places';
import { useLanguage } from '../../i18n/LocaleProvider';
import type { MapMarker } from '../../ports/nativeViews';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectActiveLayers,
  selectClusterIndex,
  selectSelectedPlace,
} from '../../store/selectors/placeSelectors';
import { selectLocation } from '../../store/slices/deviceSlice';
import {
  placeSelected,
  selectIsListRequested,
  selectRouteOrigin,
} from '../../store/slices/mapSlice';
import type { MapRegion, MapSize, Place } from '../../types/map';
import {
  ClusterMarker,
  LocationMarker,
  PlaceMarker,
  StartMarker,
} from './Markers';

const Z_INDEXES = { location: 0, group: 1, start: 2, selection: 3 };

/** Returns the markers in `region`, the selected place, and the user's position. */
export function useMapMarkers(
  region: MapRegion,
  size: MapSize,
  onClusterPress: (cluster: Cluster) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const activeLayers = useAppSelector(selectActiveLayers);
  const selectedPlace = useAppSelector(selectSelectedPlace);
  const location = useAppSelector(selectLocation);
  const origin = useAppSelector(selectRouteOrigin);
  // No index is built behind the list, and no marker intercepts the tap for a start point.
  const index = useAppSelector(state =>
    selectIsListRequested(state) || origin?.status === 'missing'
      ? null
      : selectClusterIndex(state, getClusterZoom(region, size)),
  );
  const groups = useMemo(
    () => (index ? getVisibleGroups(index, region) : []),
    [index, region],
  );

  function buildClusterMarker(cluster: Cluster): MapMarker {
    const { coordinate, placeCount } = cluster;
    return {
      key: `cluster/${coordinate.lat},${coordinate.lon}/${placeCount}`,
      coordinate,
      accessibilityLabel: t('map.markers.cluster', { placeCount }),
      content: <ClusterMarker placeCount={placeCount} />,
      zIndex: Z_INDEXES.group,
      onPress: () => onClusterPress(cluster),
    };
  }

  function buildSiteMarker({ places }: Site): MapMarker {
    const [place] = places;
    const layer = getMarkerLayer(place, activeLayers);
    return {
      key: `${getPlaceKey(place)}/${layer}/${places.length}`,
      coordinate: place.item,
      accessibilityLabel: t(
        places.length > 1 ? 'map.markers.site' : 'map.markers.place',
        {
          title: getPlaceTitle(place, language),
          kind: t(layer ? `map.layers.${layer}` : 'map.publicFacility'),
          otherCount: places.length - 1,
        },
      ),
      content: <PlaceMarker layer={layer} placeCount={places.length} />,
      zIndex: Z_INDEXES.group,
      onPress: () =>
        dispatch(
          placeSelected({ ...toPlaceReference(place), isFromMarker: true }),
        ),
    };
  }

  function buildSelectionMarker(place: Place): MapMarker {
    const layer = getMarkerLayer(place, activeLayers);
    return {
      key: `selection/${getPlaceKey(place)}/${layer}`,
      coordinate: place.item,
      accessibilityLabel: t('map.markers.selection', {
        title: getPlaceTitle(place, language),
      }),
      content: <PlaceMarker layer={layer} isSelected />,
      zIndex: Z_INDEXES.selection,
    };
  }

  const markers: MapMarker[] = [];
  for (const group of groups) {
    if (group.kind === 'cluster') {
      markers.push(buildClusterMarker(group));
    } else if (group.places.every(({ item }) => item !== selectedPlace?.item)) {
      markers.push(buildSiteMarker(group));
    }
  }
  if (selectedPlace) {
    markers.push(buildSelectionMarker(selectedPlace));
  }
  if (location) {
    markers.push({
      key: 'location',
      coordinate: location,
      accessibilityLabel: t('map.markers.location'),
      content: <LocationMarker />,
      zIndex: Z_INDEXES.location,
    });
  }
  if (origin?.status === 'picked') {
    markers.push({
      key: 'start',
      coordinate: origin.coordinate,
      accessibilityLabel: t('map.markers.start'),
      content: <StartMarker />,
      zIndex: Z_INDEXES.start,
    });
  }
  return markers;
}
