import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import {
  getPlaceKey,
  getPlaceLayers,
  getPlaceTitle,
  toPlaceReference,
} from '../../domain/places';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectColocatedPlaces } from '../../store/selectors/placeSelectors';
import { placeSelected } from '../../store/slices/mapSlice';
import { SPACING } from '../../theme/metrics';
import { getLayerIcon } from './layerIcons';

/** The other places at the selected site, which share its marker. */
export function ColocatedPlaces(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const places = useAppSelector(selectColocatedPlaces);
  if (places.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={places}
      keyExtractor={getPlaceKey}
      renderItem={({ item: place }) => (
        <Chip
          role="button"
          icon={getLayerIcon(getPlaceLayers(place)[0])}
          label={getPlaceTitle(place, language)}
          onPress={() =>
            dispatch(
              placeSelected({ ...toPlaceReference(place), isFromMarker: true }),
            )
          }
        />
      )}
      ListHeaderComponent={
        <AppText variant="caption" color="textSecondary">
          {t('map.colocatedCount', { placeCount: places.length })}
        </AppText>
      }
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  rowContent: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
