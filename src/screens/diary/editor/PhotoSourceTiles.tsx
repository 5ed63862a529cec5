import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { PhotoSource } from '../../../ports/photos';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { PHOTO_SOURCE_BUTTONS } from '../../common/photoSourceButtons';

export const PHOTO_TILE_HEIGHT = 84;

interface PhotoSourceTilesProps {
  isImporting: boolean;
  onSelect: (source: PhotoSource) => void;
}

/** Fits beside one photo, and wraps to a row of its own after two. */
export function PhotoSourceTiles({
  isImporting,
  onSelect,
}: PhotoSourceTilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tileStyle = [
    styles.tile,
    { backgroundColor: colors.surface, borderColor: colors.decorative },
  ];
  return (
    <View style={styles.cell}>
      <View style={styles.row}>
        {isImporting ? (
          <View style={tileStyle}>
            <ActivityIndicator
              accessibilityLabel={t('diary.photos.importing')}
              color={colors.primary}
            />
          </View>
        ) : (
          PHOTO_SOURCE_BUTTONS.map(({ source, icon }) => (
            <Touchable
              key={source}
              onPress={() => onSelect(source)}
              style={tileStyle}
            >
              <Icon name={icon} size={24} color={colors.primary} />
              <AppText variant="bodySmall" color="primary">
                {t(`common.photoSources.${source}`)}
              </AppText>
            </Touchable>
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '57%', padding: SPACING.xs },
  // Fills `cell`, because Yoga resolves a percentage `minWidth` against the row's parent.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '44%',
    minHeight: PHOTO_TILE_HEIGHT,
    padding: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.small,
  },
});
