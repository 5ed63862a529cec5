import type { ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '../theme/illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  style?: StyleProp<ImageStyle>;
}

export function Illustration({
  name,
  size,
  style,
}: IllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      source={ILLUSTRATIONS[name]}
      style={[{ width: size, height: size }, style]}
    />
  );
}
