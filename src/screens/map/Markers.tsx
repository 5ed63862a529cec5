import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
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
  /** The number of places that share the marker. */
  placeCount?: number;
  isSelected?: boolean;
}

export function PlaceMarker({
  layer,
  placeCount = 1,
  isSelected = false,
}: PlaceMarkerProps): ReactElement {
  const color = layer
    ? MARKER_COLORS.layers[layer].foreground
    : MARKER_COLORS.withoutLayer;
  return (
    <View>
      <Circle size={isSelected ? 52 : 36} color={color}>
        <Icon
          name={getLayerIcon(layer)}
          size={isSelected ? 28 : 18}
          color={MARKER_COLORS.onMarker}
        />
      </Circle>
      {placeCount > 1 && (
        <View style={[styles.countBadge, { borderColor: color }]}>
          <AppText variant="badge" maxFontSizeMultiplier={1} style={{ color }}>
            {placeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function ClusterMarker({
  placeCount,
}: {
  placeCount: number;
}): ReactElement {
  const digitCount = String(placeCount).length;
  return (
    <Circle size={32 + 6 * digitCount} color={MARKER_COLORS.cluster}>
      <AppText variant="label" maxFontSizeMultiplier={1} style={styles.count}>
        {placeCount}
      </AppText>
    </Circle>
  );
}

export function LocationMarker(): ReactElement {
  return (
    <View style={styles.halo}>
      <Circle size={20} color={MARKER_COLORS.origin} />
    </View>
  );
}

export function StartMarker(): ReactElement {
  return (
    <Circle size={36} color={MARKER_COLORS.origin}>
      <Icon name="flag-variant" size={18} color={MARKER_COLORS.onMarker} />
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
    borderColor: MARKER_COLORS.onMarker,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.floating,
  },
  count: { color: MARKER_COLORS.onMarker },
  countBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    backgroundColor: MARKER_COLORS.onMarker,
  },
  halo: {
    padding: 6,
    borderRadius: RADIUS.full,
    backgroundColor: MARKER_COLORS.originHalo,
  },
});
