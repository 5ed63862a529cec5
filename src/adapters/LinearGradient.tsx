import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import NativeLinearGradient from 'react-native-linear-gradient';

import type { LinearGradientProps } from '../ports/nativeViews';

function getCornerRadii(style: ViewStyle): ViewStyle {
  return {
    borderRadius: style.borderRadius,
    borderTopLeftRadius: style.borderTopLeftRadius,
    borderTopRightRadius: style.borderTopRightRadius,
    borderBottomLeftRadius: style.borderBottomLeftRadius,
    borderBottomRightRadius: style.borderBottomRightRadius,
  };
}

/**
 * On iOS the library's view leaves its padding unpainted, so a plain view does
 * the layout and the gradient fills it as a background layer.
 */
export function LinearGradient({
  style,
  children,
  ...gradientProps
}: LinearGradientProps): ReactElement {
  const cornerRadii = getCornerRadii(StyleSheet.flatten([style]));

  return (
    <View style={style}>
      <View style={[StyleSheet.absoluteFill, styles.background, cornerRadii]}>
        <NativeLinearGradient
          {...gradientProps}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none' },
});
