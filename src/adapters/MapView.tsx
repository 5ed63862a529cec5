import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  Marker,
  Polyline,
  type MapPressEvent,
  type Region,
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

function MapInstance({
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

  // Android drops a camera command that precedes `onMapReady`, which it emits again
  // whenever the screen is reattached. So a command is pending until the map has moved.
  function runWhenReady(command: () => void): void {
    pendingCommandRef.current = command;
    if (isReadyRef.current) {
      command();
    }
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    pendingCommandRef.current?.();
  }

  function handleRegionChange(region: Region): void {
    if (isReadyRef.current) {
      pendingCommandRef.current = null;
    }
    onRegionChange?.(toMapRegion(region));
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
        onRegionChangeComplete={handleRegionChange}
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

/** Android reads `colorScheme` once, so a change mounts a new map at the same region. */
export function MapView(props: MapViewProps): ReactElement {
  const [lastRegion, setLastRegion] = useState(props.initialRegion);
  return (
    <MapInstance
      key={Platform.OS === 'android' ? props.colorScheme : undefined}
      {...props}
      initialRegion={lastRegion}
      onRegionChange={region => {
        setLastRegion(region);
        props.onRegionChange?.(region);
      }}
    />
  );
}
