import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { MapView } from '../../src/adapters/MapView';
import type { MapViewHandle } from '../../src/ports/nativeViews';
import type { ColorScheme } from '../../src/types/common';
import { setPlatform } from './setPlatform';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const coordinate = { lat: 43.06, lon: 141.35 };
const latLng = { latitude: 43.06, longitude: 141.35 };
const region = { ...coordinate, latDelta: 0.01, lonDelta: 0.02 };
const nativeRegion = { ...latLng, latitudeDelta: 0.01, longitudeDelta: 0.02 };

const nativeMap = { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() };
const mapRef = createRef<MapViewHandle>();
const onPress = jest.fn();
const onMarkerPress = jest.fn();
const onRegionChange = jest.fn();

function emitMapEvent(eventName: string, payload?: object): void {
  fireEvent(screen.UNSAFE_getByType(NativeMapView), eventName, payload);
}

function buildMap(colorScheme: ColorScheme) {
  const marker = {
    key: 'library',
    coordinate,
    accessibilityLabel: 'Library',
    content: <Text>1</Text>,
    onPress: onMarkerPress,
  };
  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      markers={[marker]}
      isInteractive
      colorScheme={colorScheme}
      onPress={onPress}
      onRegionChange={onRegionChange}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setPlatform('android');
  render(buildMap('light'), { createNodeMock: () => nativeMap });
});

test('a tap on the map reports its coordinate', () => {
  emitMapEvent('press', { nativeEvent: { coordinate: latLng } });

  expect(onPress).toHaveBeenCalledWith(coordinate);
});

test('a marker tap that bubbles to the map is ignored', () => {
  emitMapEvent('press', {
    nativeEvent: { action: 'marker-press', coordinate: latLng },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a tap on a marker calls its onPress', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Library' }));

  expect(onMarkerPress).toHaveBeenCalledTimes(1);
});

test('a finished pan reports the region', () => {
  emitMapEvent('regionChangeComplete', nativeRegion);

  expect(onRegionChange).toHaveBeenCalledWith(region);
});

test('a camera command is deferred until the map is ready', () => {
  mapRef.current?.showRegion(region);
  expect(nativeMap.animateToRegion).not.toHaveBeenCalled();

  emitMapEvent('mapReady');

  expect(nativeMap.animateToRegion).toHaveBeenCalledWith(nativeRegion);
});

test('a reattached map repeats a camera command that has not moved it', () => {
  emitMapEvent('mapReady');
  mapRef.current?.showRegion(region);

  emitMapEvent('mapReady');

  expect(nativeMap.animateToRegion).toHaveBeenCalledTimes(2);
});

test('a reattached map does not repeat a finished camera command', () => {
  emitMapEvent('mapReady');
  mapRef.current?.showRegion(region);
  emitMapEvent('regionChangeComplete', nativeRegion);

  emitMapEvent('mapReady');

  expect(nativeMap.animateToRegion).toHaveBeenCalledTimes(1);
});

test('a theme change on Android mounts a new map at the current region', () => {
  const pannedRegion = { ...nativeRegion, latitude: 43.1 };
  emitMapEvent('regionChangeComplete', pannedRegion);
  const lightMap = screen.UNSAFE_getByType(NativeMapView);

  screen.rerender(buildMap('dark'));

  expect(lightMap).not.toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(NativeMapView)).toHaveProp(
    'initialRegion',
    pannedRegion,
  );
});

test('fitCoordinates passes the edge padding', () => {
  const edgePadding = { top: 1, right: 2, bottom: 3, left: 4 };
  emitMapEvent('mapReady');

  mapRef.current?.fitCoordinates([coordinate], edgePadding);

  expect(nativeMap.fitToCoordinates).toHaveBeenCalledWith([latLng], {
    edgePadding,
  });
});

test('a marker stops tracking view changes once drawn', () => {
  act(() => jest.runOnlyPendingTimers());

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
