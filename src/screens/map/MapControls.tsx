import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { SearchBox } from '../../components/SearchBox';
import { toggleValue } from '../../domain/collections';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveLayers } from '../../store/selectors/placeSelectors';
import { mapLayersChanged } from '../../store/slices/filtersSlice';
import {
  mapKeywordChanged,
  selectIsSearchingPlaces,
  selectMapKeyword,
} from '../../store/slices/mapSlice';
import { useLayerColors } from '../../theme/mapColors';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { MAP_LAYERS } from '../../types/map';
import { getLayerIcon } from './layerIcons';

function LayerChips(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const layerColors = useLayerColors();
  const activeLayers = useAppSelector(selectActiveLayers);
  return (
    <ChipRow>
      {MAP_LAYERS.map(layer => (
        <Chip
          key={layer}
          role="checkbox"
          label={t(`map.layers.${layer}`)}
          icon={getLayerIcon(layer)}
          accentColor={layerColors[layer].foreground}
          isSelected={activeLayers.includes(layer)}
          onPress={() =>
            dispatch(mapLayersChanged(toggleValue(activeLayers, layer)))
          }
        />
      ))}
    </ChipRow>
  );
}

/** The search box, and the layer toggles unless a search, which covers every layer, is on. */
export function MapControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const keyword = useAppSelector(selectMapKeyword);
  const isSearching = useAppSelector(selectIsSearchingPlaces);
  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('map.search')}
          value={keyword}
          onChange={text => dispatch(mapKeywordChanged(text))}
        />
      </View>
      {!isSearching && <LayerChips />}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
