import { useRef, useState, type ReactElement } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

import { useDependencies } from '../../../ports/dependencies';
import { getPhotoUri } from '../../../services/photoFiles';
import { ANIMATION_DURATION_MS } from '../../../theme/metrics';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  fileName: string;
  accessibilityLabel: string;
  width: number;
  height: number;
}

/** Follows a two-finger pinch, and returns to its size when the fingers lift. */
export function ZoomablePhoto({
  fileName,
  accessibilityLabel,
  width,
  height,
}: ZoomablePhotoProps): ReactElement {
  const { fileSystem } = useDependencies();
  const [scale] = useState(() => new Animated.Value(1));
  const [translation] = useState(() => new Animated.ValueXY());
  // The point of the photo that stays under the fingers, relative to its centre.
  const anchor = useRef({ x: 0, y: 0 });

  const pinchGesture = usePinchGesture({
    onActivate({ focalX, focalY }) {
      anchor.current = { x: focalX - width / 2, y: focalY - height / 2 };
    },
    onUpdate(event) {
      const clampedScale = Math.min(Math.max(event.scale, 1), MAX_SCALE);
      scale.setValue(clampedScale);
      translation.setValue({
        x: event.focalX - width / 2 - anchor.current.x * clampedScale,
        y: event.focalY - height / 2 - anchor.current.y * clampedScale,
      });
    },
    onDeactivate() {
      const timing = { duration: ANIMATION_DURATION_MS, useNativeDriver: true };
      Animated.parallel([
        Animated.timing(scale, { ...timing, toValue: 1 }),
        Animated.timing(translation, { ...timing, toValue: { x: 0, y: 0 } }),
      ]).start();
    },
  });
  const transform = [...translation.getTranslateTransform(), { scale }];

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false} style={{ width, height }}>
        <Animated.View style={[styles.photo, { transform }]}>
          <Image
            accessible
            role="img"
            aria-label={accessibilityLabel}
            source={{ uri: getPhotoUri(fileSystem, fileName) }}
            resizeMode="contain"
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
