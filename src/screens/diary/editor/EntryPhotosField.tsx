import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { PhotoFailureBanner } from '../../../components/PhotoFailureBanner';
import { Touchable } from '../../../components/Touchable';
import { MAX_ENTRY_PHOTO_COUNT } from '../../../domain/diary';
import type { PhotoImport } from '../../../hooks/usePhotoImport';
import type { PhotoSource } from '../../../ports/photos';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { PhotoButton } from '../photos/PhotoButton';
import { PHOTO_TILE_HEIGHT, PhotoSourceTiles } from './PhotoSourceTiles';
import type { EntryControl } from './useEntrySchema';

interface RemovePhotoButtonProps {
  photoNumber: number;
  onPress: () => void;
}

function RemovePhotoButton({
  photoNumber,
  onPress,
}: RemovePhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('diary.photos.remove', { photoNumber })}
      onPress={onPress}
      style={styles.removeTarget}
    >
      <View style={[styles.removeIcon, { backgroundColor: colors.surface }]}>
        <Icon name="close" size={16} />
      </View>
    </Touchable>
  );
}

interface EntryPhotosFieldProps {
  control: EntryControl;
  photoImport: PhotoImport;
}

export function EntryPhotosField({
  control,
  photoImport: { importPhotos, isImporting, failure },
}: EntryPhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photoUris' });
  const fileNames = field.value;
  const remainingCount = MAX_ENTRY_PHOTO_COUNT - fileNames.length;

  async function addPhotos(source: PhotoSource): Promise<void> {
    const importedFileNames = await importPhotos(source, remainingCount);
    field.onChange([...fileNames, ...importedFileNames]);
  }

  function removePhoto(fileName: string): void {
    field.onChange(fileNames.filter(other => other !== fileName));
  }

  return (
    <Field
      label={t('diary.photos.label', {
        photoCount: fileNames.length,
        maxCount: MAX_ENTRY_PHOTO_COUNT,
      })}
    >
      <View style={styles.grid}>
        {fileNames.map((fileName, index) => (
          <View key={fileName} style={styles.cell}>
            <PhotoButton
              fileName={fileName}
              fileNames={fileNames}
              style={styles.tile}
            />
            {!isImporting && (
              <RemovePhotoButton
                photoNumber={index + 1}
                onPress={() => removePhoto(fileName)}
              />
            )}
          </View>
        ))}
        {remainingCount > 0 && (
          <PhotoSourceTiles isImporting={isImporting} onSelect={addPhotos} />
        )}
      </View>
      {failure && <PhotoFailureBanner failure={failure} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, flexBasis: '24%', padding: SPACING.xs },
  tile: { height: PHOTO_TILE_HEIGHT },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.floating,
  },
});
