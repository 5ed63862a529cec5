import {
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { getRegionAtZoom, STREET_ZOOM } from '../../domain/mapRegion';
import type { RouteResult } from '../../ports/location';
import type { MapViewProps } from '../../ports/nativeViews';
import { useAppDispatch } from '../../store/hooks';
import { mapPressed } from '../../store/slices/mapSlice';
import { ROUTE_LINE_COLORS } from '../../theme/mapColors';
import { useTheme } from '../../theme/theme';
import type { Coordinate } from '../../types/feed';
import type { MapInsets, MapSize } from '../../types/map';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';

export interface PlaceMapHandle {
  showLocation(location: Coordinate): void;
}

interface PlaceMapProps {
  ref: Ref<PlaceMapHandle>;
  MapView: ComponentType<MapViewProps>;
  initialCenter: Coordinate;
  insets: MapInsets;
  routeResult: RouteResult | undefined;
  /** A hidden map stays mounted, and so keeps its viewport and its tiles. */
  isHidden: boolean;
}

/** The full-screen map with its markers and the route line. */
export function PlaceMap({
  ref,
  MapView,
  initialCenter,
  insets,
  routeResult,
  isHidden,
}: PlaceMapProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colorScheme } = useTheme();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<MapSize>(windowSize);
  const [initialRegion] = useState(() =>
    getRegionAtZoom(initialCenter, STREET_ZOOM, size),
  );
  const [region, setRegion] = useState(initialRegion);
  const { mapRef, showCoordinate } = useMapCamera({
    region,
    size,
    insets,
    routeResult,
  });
  const markers = useMapMarkers(region, size, cluster =>
    showCoordinate(cluster.coordinate, cluster.expansionZoom),
  );

  useImperativeHandle(ref, () => ({
    showLocation: location => showCoordinate(location, STREET_ZOOM),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A tab that is not focused can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handlePress(coordinate: Coordinate): void {
    Keyboard.dismiss();
    dispatch(mapPressed(coordinate));
  }

  return (
    <View
      aria-hidden={isHidden}
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        markers={markers}
        routeLine={
          routeResult?.status === 'success'
            ? {
                coordinates: routeResult.route.polyline,
                color: ROUTE_LINE_COLORS[colorScheme],
              }
            : undefined
        }
        isInteractive={!isHidden}
        colorScheme={colorScheme}
        onRegionChange={setRegion}
        onPress={handlePress}
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  hidden: { opacity: 0 },
});
