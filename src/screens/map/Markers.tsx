import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { MARKER_COLORS } from '../../theme/mapColors';
import { RADIUS, SHADOWS } from '../../theme/metrics';
import type { MapLayer } from '../../types/map';
import { getLayerIcon } from './layerIcons';

interface CircleProps {
  size: number;
  color: string;
  children?: ReactNode;
}

function Circle({ size, color, children }: CircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

interface PlaceMarkerProps {
  layer: MapLayer | undefined;
  isSelected?: boolean;
}

export function PlaceMarker({
  layer,
  isSelected = false,
}: PlaceMarkerProps): ReactElement {
  const color = layer
    ? MARKER_COLORS.layers[layer].foreground
    : MARKER_COLORS.withoutLayer;
  return (
    <Circle size={isSelected ? 52 : 36} color={color}>
      <Icon
        name={getLayerIcon(layer)}
        size={isSelected ? 28 : 18}
        color={MARKER_COLORS.rim}
      />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    // Widens the touch target, and keeps the shadow inside Android's marker bitmap.
    margin: 6,
    borderWidth: 3,
    borderColor: MARKER_COLORS.rim,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.floating,
  },
});
