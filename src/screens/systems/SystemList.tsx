import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/layout/CardList';
import { MultiSelectChip } from '../../components/MultiSelectChip';
import { ResultCount } from '../../components/ResultCount';
import { AGE_BANDS } from '../../domain/family';
import { searchSystems } from '../../domain/feedSearch';
import {
  DEFAULT_SYSTEM_FILTERS,
  PURPOSES,
  type SystemFilters,
} from '../../domain/systems';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSystems } from '../../store/selectors/feedSelectors';
import { selectFilteredSystems } from '../../store/selectors/systemSelectors';
import {
  selectSystemFilters,
  systemFiltersChanged,
} from '../../store/slices/filtersSlice';
import { MyChildrenChip, WardChip } from '../city/FilterChips';
import { ListControls } from '../city/ListControls';
import { ListPlaceholder } from '../city/ListPlaceholder';
import { SortButton } from './SortButton';
import { SystemCard } from './SystemCard';

export function SystemList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feedStatus = useFeedStatus(['systems']);
  const filters = useAppSelector(selectSystemFilters);
  const isDatasetEmpty = useAppSelector(
    state => selectSystems(state).length === 0,
  );
  const filteredSystems = useAppSelector(selectFilteredSystems);
  const [keyword, setKeyword] = useState('');
  const systems = useMemo(
    () => searchSystems(filteredSystems, keyword),
    [filteredSystems, keyword],
  );

  function changeFilters(changes: Partial<SystemFilters>): void {
    dispatch(systemFiltersChanged(changes));
  }

  function clearFilters(): void {
    setKeyword('');
    changeFilters(DEFAULT_SYSTEM_FILTERS);
  }

  return (
    <>
      <ListControls
        feedStatus={feedStatus}
        searchLabel={t('systems.search')}
        keyword={keyword}
        onKeywordChange={setKeyword}
      >
        <MultiSelectChip
          title={t('systems.purpose')}
          options={PURPOSES.map(value => ({
            value,
            label: t(`systems.purposes.${value}`),
          }))}
          values={filters.purposes}
          onChange={purposes => changeFilters({ purposes })}
        />
        <MultiSelectChip
          title={t('systems.age')}
          options={AGE_BANDS.map(value => ({
            value,
            label: t(`common.ageBands.${value}`),
          }))}
          values={filters.ageBands}
          onChange={ageBands => changeFilters({ ageBands })}
        />
        <WardChip
          wardIds={filters.wards}
          onChange={wards => changeFilters({ wards })}
        />
        <MyChildrenChip
          isSelected={filters.isForMyChildren}
          onChange={isForMyChildren => changeFilters({ isForMyChildren })}
        />
      </ListControls>
      <CardList
        data={systems}
        keyExtractor={system => system.id}
        renderItem={({ item }) => <SystemCard system={item} />}
        feedStatus={feedStatus}
        queryKey={JSON.stringify([filters, keyword])}
        ListHeaderComponent={
          systems.length > 0 ? (
            <ResultCount text={t('systems.count', { count: systems.length })}>
              <SortButton />
            </ResultCount>
          ) : null
        }
        ListEmptyComponent={
          <ListPlaceholder
            feedStatus={feedStatus}
            isDatasetEmpty={isDatasetEmpty}
            emptyIllustration="handshake"
            emptyTitle={t('systems.empty')}
            onClearFilters={clearFilters}
          />
        }
      />
    </>
  );
}
