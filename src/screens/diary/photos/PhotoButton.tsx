import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoButtonProps {
  fileName: string;
  /** All photos of the entry, `fileName` included. */
  fileNames: string[];
  caption?: string;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the full-screen viewer. */
export function PhotoButton({
  fileName,
  fileNames,
  caption,
  style,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const initialIndex = fileNames.indexOf(fileName);
  return (
    <Touchable
      aria-label={t('diary.photos.open', {
        photoNumber: initialIndex + 1,
        photoCount: fileNames.length,
      })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { fileNames, initialIndex, caption })
      }
      style={style}
    >
      <PhotoThumbnail fileName={fileName} />
    </Touchable>
  );
}
