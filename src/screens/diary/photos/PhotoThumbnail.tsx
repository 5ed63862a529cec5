import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useDependencies } from '../../../ports/dependencies';
import { getPhotoUri } from '../../../services/photoFiles';
import { RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** Fills its parent. An icon shows until the file is decoded, or if it is missing. */
export function PhotoThumbnail({
  fileName,
}: {
  fileName: string;
}): ReactElement {
  const { fileSystem } = useDependencies();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.track }]}>
      <Icon name="image-outline" size={24} color={colors.textSecondary} />
      <Image
        // A recycled row would otherwise show its previous photo while this one loads.
        key={fileName}
        source={{ uri: getPhotoUri(fileSystem, fileName) }}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
});
