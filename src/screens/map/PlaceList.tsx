import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { HighlightContext } from '../../components/Highlight';
import { CardList } from '../../components/layout/CardList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResultCount } from '../../components/ResultCount';
import { getPlaceKey, toPlaceReference } from '../../domain/places';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectActiveLayers,
  selectHasPlaces,
  selectListedPlaces,
} from '../../store/selectors/placeSelectors';
import { selectIsOnline, selectLocation } from '../../store/slices/deviceSlice';
import { mapLayersChanged } from '../../store/slices/filtersSlice';
import {
  mapKeywordChanged,
  placeSelected,
  selectIsFindingNursingRoom,
  selectIsSearchingPlaces,
  selectMapKeyword,
} from '../../store/slices/mapSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { FeedStatus } from '../../types/feedStatus';
import { MAP_LAYERS, type Place } from '../../types/map';
import { ListPlaceholder } from '../city/ListPlaceholder';
import { PlaceListCard } from './PlaceListCard';

function ConnectionBanners({
  feedStatus,
}: {
  feedStatus: FeedStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  // The shortcut's card leaves room for few rows, so the banners are omitted.
  const isFindingNursingRoom = useAppSelector(selectIsFindingNursingRoom);
  if (!feedStatus.isStale || isFindingNursingRoom) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {!isOnline && (
        <Banner
          tone="info"
          icon="map-outline"
          message={t('map.needsConnection')}
        />
      )}
      {feedStatus.availability === 'ready' && (
        <OfflineBanner status={feedStatus} />
      )}
    </View>
  );
}

function PlaceCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const location = useAppSelector(selectLocation);
  return (
    <ResultCount
      text={joinParts([
        t('map.count', { count }),
        location ? t('map.nearestFirst') : undefined,
      ])}
    />
  );
}

export function PlaceList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feedStatus = useFeedStatus(['facilities', 'salons', 'events']);
  const places = useAppSelector(selectListedPlaces);
  const hasPlaces = useAppSelector(selectHasPlaces);
  const keyword = useAppSelector(selectMapKeyword);
  const isSearching = useAppSelector(selectIsSearchingPlaces);
  const activeLayers = useAppSelector(selectActiveLayers);

  const handlePlacePress = useCallback(
    (place: Place) => {
      Keyboard.dismiss();
      dispatch(placeSelected(toPlaceReference(place)));
    },
    [dispatch],
  );

  function clearFilters(): void {
    dispatch(
      isSearching ? mapKeywordChanged('') : mapLayersChanged([...MAP_LAYERS]),
    );
  }

  return (
    <HighlightContext value={keyword}>
      <CardList
        data={places}
        keyExtractor={getPlaceKey}
        renderItem={({ item }) => (
          <PlaceListCard place={item} onPress={handlePlacePress} />
        )}
        feedStatus={feedStatus}
        queryKey={JSON.stringify([activeLayers, keyword])}
        ListHeaderComponent={
          <>
            <ConnectionBanners feedStatus={feedStatus} />
            {places.length > 0 && <PlaceCount count={places.length} />}
          </>
        }
        ListFooterComponent={<View style={styles.buttonClearance} />}
        ListEmptyComponent={
          <ListPlaceholder
            feedStatus={feedStatus}
            isDatasetEmpty={!hasPlaces}
            emptyIllustration="worldMap"
            emptyTitle={t('map.empty')}
            onClearFilters={clearFilters}
          />
        }
      />
    </HighlightContext>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm, paddingTop: SPACING.xs },
  buttonClearance: { height: MIN_TOUCH_SIZE + SPACING.sm },
});
