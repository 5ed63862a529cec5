import { useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getBoundingRegion } from '../../src/domain/mapRegion';
import type { MapViewProps } from '../../src/ports/nativeViews';

/**
 * Renders each marker as an element and moves its viewport at once. A test taps
 * or pans it by firing `press` or `regionChange` on the test ID `map`.
 */
export function FakeMapView({
  ref,
  markers,
  routeLine,
  onRegionChange,
}: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    showRegion: region => onRegionChange?.(region),
    fitCoordinates: coordinates =>
      onRegionChange?.(getBoundingRegion(coordinates)),
  }));

  return (
    <View testID="map">
      {routeLine && <View testID="route-line" />}
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
