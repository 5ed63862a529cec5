import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { CardList } from '../../components/layout/CardList';
import { ResultCount } from '../../components/ResultCount';
import { searchSalons } from '../../domain/feedSearch';
import { DEFAULT_SALON_FILTERS, type SalonFilters } from '../../domain/salons';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSalons } from '../../store/selectors/feedSelectors';
import {
  selectFilteredSalons,
  selectSalonFilters,
} from '../../store/selectors/salonSelectors';
import { selectLocation } from '../../store/slices/deviceSlice';
import { salonFiltersChanged } from '../../store/slices/filtersSlice';
import { WardChip } from '../city/FilterChips';
import { ListControls } from '../city/ListControls';
import { ListPlaceholder } from '../city/ListPlaceholder';
import { SalonCard } from './SalonCard';
import { SalonDateChip } from './SalonDateChip';

export function SalonList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feedStatus = useFeedStatus(['salons']);
  const filters = useAppSelector(selectSalonFilters);
  const sortOrder = useAppSelector(state =>
    selectLocation(state) ? 'distance' : 'session',
  );
  const isDatasetEmpty = useAppSelector(
    state => selectSalons(state).length === 0,
  );
  const filteredSalons = useAppSelector(selectFilteredSalons);
  const [keyword, setKeyword] = useState('');
  const salons = useMemo(
    () => searchSalons(filteredSalons, keyword),
    [filteredSalons, keyword],
  );

  function changeFilters(changes: Partial<SalonFilters>): void {
    dispatch(salonFiltersChanged(changes));
  }

  function clearFilters(): void {
    setKeyword('');
    changeFilters(DEFAULT_SALON_FILTERS);
  }

  return (
    <>
      <ListControls
        feedStatus={feedStatus}
        searchLabel={t('salons.search')}
        keyword={keyword}
        onKeywordChange={setKeyword}
      >
        <Chip
          role="checkbox"
          icon="clock-outline"
          label={t('salons.openToday')}
          isSelected={filters.isOpenToday}
          onPress={() =>
            changeFilters({ isOpenToday: !filters.isOpenToday, date: null })
          }
        />
        <WardChip
          wardIds={filters.wards}
          onChange={wards => changeFilters({ wards })}
        />
        <SalonDateChip
          date={filters.date}
          onChange={date => changeFilters({ date, isOpenToday: false })}
        />
      </ListControls>
      <CardList
        data={salons}
        keyExtractor={salon => salon.id}
        renderItem={({ item }) => (
          <SalonCard salon={item} date={filters.date} />
        )}
        feedStatus={feedStatus}
        queryKey={JSON.stringify([filters, keyword])}
        ListHeaderComponent={
          salons.length > 0 ? (
            <ResultCount text={t('salons.count', { count: salons.length })}>
              <AppText variant="caption" color="textSecondary">
                {t(`salons.sortOrders.${sortOrder}`)}
              </AppText>
            </ResultCount>
          ) : null
        }
        ListEmptyComponent={
          <ListPlaceholder
            feedStatus={feedStatus}
            isDatasetEmpty={isDatasetEmpty}
            emptyIllustration="teddyBear"
            emptyTitle={t('salons.empty')}
            onClearFilters={clearFilters}
          />
        }
      />
    </>
  );
}
