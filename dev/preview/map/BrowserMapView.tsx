import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { getBoundingRegion } from '../../../src/domain/mapRegion';
import type {
  EdgePadding,
  MapMarker,
  MapViewProps,
} from '../../../src/ports/nativeViews';
import type { MapRegion, MapSize } from '../../../src/types/map';
import {
  fitRegion,
  getVisibleRegion,
  moveCamera,
  projectCoordinate,
  unprojectPoint,
  type Camera,
} from './camera';
import { MAP_PALETTES, StreetDrawing } from './StreetDrawing';
import { useMapGestures } from './useMapGestures';

/** The region is reported once the map has been still for this long. */
const IDLE_DELAY_MS = 60;

interface Viewport {
  region: MapRegion;
  padding?: EdgePadding;
}

function renderMarker(marker: MapMarker, camera: Camera): ReactElement {
  const { key, accessibilityLabel, content, zIndex, onPress } = marker;
  const { x: left, y: top } = projectCoordinate(camera, marker.coordinate);
  return (
    <div
      key={key}
      style={{
        position: 'absolute',
        left,
        top,
        zIndex,
        translate: '-50% -50%',
      }}
      onClick={event => event.stopPropagation()}
    >
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ) : (
        <View role="img" aria-label={accessibilityLabel}>
          {content}
        </View>
      )}
    </div>
  );
}

/** A schematic street map of the sample city. */
export function BrowserMapView({
  ref,
  initialRegion,
  markers,
  routeLine,
  isInteractive,
  colorScheme,
  style,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize>({
    width: innerWidth,
    height: innerHeight,
  });
  const [viewport, setViewport] = useState<Viewport>({ region: initialRegion });
  const camera = useMemo(
    () => fitRegion(viewport.region, size, viewport.padding),
    [size, viewport],
  );

  const gestureHandlers = useMapGestures({
    onMove: (from, to, zoomFactor) =>
      setViewport(({ region, padding }) => ({
        region: getVisibleRegion(
          moveCamera(fitRegion(region, size, padding), from, to, zoomFactor),
          size,
        ),
      })),
    onTap: point => onPress?.(unprojectPoint(camera, point)),
  });

  useImperativeHandle(ref, () => ({
    showRegion: region => setViewport({ region }),
    fitCoordinates: (coordinates, padding) =>
      setViewport({ region: getBoundingRegion(coordinates), padding }),
  }));

  useEffect(() => {
    const timer = setTimeout(
      () => onRegionChange?.(getVisibleRegion(camera, size)),
      IDLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [camera, onRegionChange, size]);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <div
        data-testid="map"
        {...gestureHandlers}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          isolation: 'isolate',
          background: MAP_PALETTES[colorScheme].land,
          pointerEvents: isInteractive ? 'auto' : 'none',
          touchAction: 'none',
          userSelect: 'none',
        }}
      >
        <div style={{ position: 'absolute', left: '50%', top: '50%' }}>
          <StreetDrawing
            camera={camera}
            colorScheme={colorScheme}
            routeLine={routeLine}
          />
          {markers.map(marker => renderMarker(marker, camera))}
        </div>
      </div>
      <AppText
        variant="badge"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.attribution}
      >
        Sample map
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Where a map provider draws its logo, so that a screenshot shows any overlap.
  attribution: {
    position: 'absolute',
    left: 10,
    bottom: 10,
    pointerEvents: 'none',
  },
});
