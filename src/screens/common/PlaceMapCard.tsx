import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { getRegionAtZoom, STREET_ZOOM } from '../../domain/mapRegion';
import { getPlaceLayers, toPlaceReference } from '../../domain/places';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useDependencies } from '../../ports/dependencies';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Place } from '../../types/map';
import { PlaceMarker } from '../map/Markers';
import { usePlaceTexts } from '../map/usePlaceTexts';
import { useShowOnMap } from '../map/useShowOnMap';

/** The width is nominal: the map fills its card. */
const MAP_SIZE = { width: 280, height: 128 };

interface StaticMapProps {
  place: Place;
  venueName: string;
}

function StaticMap({ place, venueName }: StaticMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { MapView } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const { lat, lon } = place.item;

  if (!MapView) {
    return null;
  }
  if (!isOnline) {
    return (
      <View style={[styles.offline, { backgroundColor: colors.divider }]}>
        <Icon name="cloud-off-outline" size={28} color={colors.textSecondary} />
        <AppText variant="bodySmall" color="textSecondary">
          {t('map.needsConnection')}
        </AppText>
      </View>
    );
  }
  return (
    <View aria-hidden>
      <MapView
        // `initialRegion` is read once, so a moved place needs a new map.
        key={`${lat},${lon}`}
        initialRegion={getRegionAtZoom(place.item, STREET_ZOOM, MAP_SIZE)}
        markers={[
          {
            key: 'place',
            coordinate: { lat, lon },
            accessibilityLabel: venueName,
            content: <PlaceMarker layer={getPlaceLayers(place)[0]} />,
          },
        ]}
        isInteractive={false}
        colorScheme={colorScheme}
        style={styles.map}
      />
    </View>
  );
}

/** A static map of `place` with its address. Opens it on the Map tab. */
export function PlaceMapCard({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const showOnMap = useShowOnMap();
  const { joinParts } = useFormatters();
  const { venueName, wardName, address, distance } = usePlaceTexts(place);

  return (
    <PressableCard
      onPress={() => showOnMap(toPlaceReference(place))}
      style={styles.card}
    >
      <StaticMap place={place} venueName={venueName} />
      <View style={styles.caption}>
        <AppText variant="bodyBold">{address}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {joinParts([
              place.dataset === 'events' ? wardName : undefined,
              distance,
            ])}
          </AppText>
          <AppText variant="label" color="primary">
            {t(MapView ? 'map.showOnMap' : 'map.directions')}
          </AppText>
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: MAP_SIZE.height },
  offline: {
    minHeight: MAP_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  caption: { gap: 2, padding: 14 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
