import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PhotoFailureBanner } from '../../components/PhotoFailureBanner';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import type { PhotoImport } from '../../hooks/usePhotoImport';
import type { PhotoSource } from '../../ports/photos';
import { SPACING } from '../../theme/metrics';
import type { ChildProfile } from '../../types/records';
import { PHOTO_SOURCE_BUTTONS } from '../common/photoSourceButtons';

interface ProfilePhotoFieldProps extends Pick<ChildProfile, 'kind' | 'avatar'> {
  photoImport: PhotoImport;
  fileName: string | null;
  onChange: (fileName: string | null) => void;
}

export function ProfilePhotoField({
  kind,
  avatar,
  photoImport,
  fileName,
  onChange,
}: ProfilePhotoFieldProps): ReactElement {
  const { t } = useTranslation();

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const [importedFileName] = await photoImport.importPhotos(source, 1);
    if (importedFileName) {
      onChange(importedFileName);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <ProfileAvatar
          profile={{ kind, avatar, photoUri: fileName ?? undefined }}
          size={96}
        />
        <View style={styles.buttons}>
          {PHOTO_SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              isCompact
              isDisabled={photoImport.isImporting}
              icon={icon}
              label={t(`common.photoSources.${source}`)}
              onPress={() => replacePhoto(source)}
            />
          ))}
          {fileName ? (
            <Button
              variant="text"
              isCompact
              label={t('profiles.removePhoto')}
              onPress={() => onChange(null)}
            />
          ) : null}
        </View>
      </View>
      {photoImport.failure && (
        <PhotoFailureBanner failure={photoImport.failure} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
