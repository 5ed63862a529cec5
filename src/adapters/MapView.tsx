import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  Marker,
  Polyline,
  type MapPressEvent,
} from 'react-native-maps';

import type { MapMarker, MapViewProps } from '../ports/nativeViews';
import {
  toCoordinate,
  toLatLng,
  toMapRegion,
  toNativeRegion,
} from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_TRACKING_DURATION_MS = 500;
const ROUTE_LINE_WIDTH = 5;

function MarkerView({ marker }: { marker: MapMarker }): ReactElement {
  // While it tracks changes, Android redraws the marker's bitmap repeatedly.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setTracksViewChanges(false),
      MARKER_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      onPress={() => marker.onPress?.()}
    >
      <View
        accessible
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
        collapsable={false}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

export function MapView({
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
  const mapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  const pendingCommandRef = useRef<() => void>(null);

  // Android drops a camera command that precedes `onMapReady`.
  function runWhenReady(command: () => void): void {
    if (isReadyRef.current) {
      command();
    } else {
      pendingCommandRef.current = command;
    }
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    pendingCommandRef.current?.();
    pendingCommandRef.current = null;
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toCoordinate(nativeEvent.coordinate));
    }
  }

  useImperativeHandle(ref, () => ({
    showRegion: region =>
      runWhenReady(() =>
        mapRef.current?.animateToRegion(toNativeRegion(region)),
      ),
    fitCoordinates: (coordinates, edgePadding) =>
      runWhenReady(() =>
        mapRef.current?.fitToCoordinates(coordinates.map(toLatLng), {
          edgePadding,
        }),
      ),
  }));

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(initialRegion)}
        userInterfaceStyle={colorScheme}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // A region describes the viewport only while the map is flat and north-up.
        pitchEnabled={false}
        rotateEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        toolbarEnabled={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={region => onRegionChange?.(toMapRegion(region))}
        onPress={handlePress}
      >
        {routeLine && (
          <Polyline
            coordinates={routeLine.coordinates.map(toLatLng)}
            strokeColor={routeLine.color}
            strokeWidth={ROUTE_LINE_WIDTH}
          />
        )}
        {markers.map(marker => (
          <MarkerView key={marker.key} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}
