import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { NoMatchState } from '../../../components/EmptyState';
import { HighlightContext } from '../../../components/Highlight';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ResultCount } from '../../../components/ResultCount';
import { SearchBox } from '../../../components/SearchBox';
import { DEFAULT_ENTRY_FILTERS, filterEntries } from '../../../domain/diary';
import { useAppSelector } from '../../../store/hooks';
import { selectChildEntries } from '../../../store/selectors/diarySelectors';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import type { ScreenProps } from '../../../types/navigation';
import { DIARY_ENTRY_TYPES } from '../../../types/records';
import { ENTRY_TYPE_STYLES } from '../entryTypeStyles';
import { useChildSnapshot } from '../useChildSnapshot';
import { TimelineList } from './TimelineList';

export function DiarySearchScreen({
  route,
}: ScreenProps<'DiarySearch'>): ReactElement {
  const { childId, autoFocus } = route.params;
  const { t } = useTranslation();
  const child = useChildSnapshot(childId);
  const entries = useAppSelector(state => selectChildEntries(state, childId));
  const [filters, setFilters] = useState(DEFAULT_ENTRY_FILTERS);
  const matches = useMemo(
    () => filterEntries(entries, filters),
    [entries, filters],
  );

  return (
    <StackScreen title={t('diary.timeline.searchTitle', { name: child.name })}>
      <View style={styles.searchBox}>
        <SearchBox
          label={t('diary.timeline.keyword')}
          value={filters.keyword}
          onChange={keyword => setFilters({ ...filters, keyword })}
          autoFocus={autoFocus}
        />
      </View>
      <ChipRow>
        <Chip
          role="radio"
          label={t('diary.timeline.allTypes')}
          isSelected={filters.type === null}
          onPress={() => setFilters({ ...filters, type: null })}
        />
        {DIARY_ENTRY_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            icon={ENTRY_TYPE_STYLES[type].icon}
            label={t(`diary.types.${type}`)}
            isSelected={filters.type === type}
            onPress={() => setFilters({ ...filters, type })}
          />
        ))}
      </ChipRow>
      <HighlightContext value={filters.keyword}>
        <TimelineList
          child={child}
          entries={matches}
          queryKey={JSON.stringify(filters)}
          ListHeaderComponent={
            matches.length > 0 ? (
              <ResultCount
                text={t('diary.timeline.count', { count: matches.length })}
              />
            ) : null
          }
          ListEmptyComponent={
            <NoMatchState
              onClearFilters={() => setFilters(DEFAULT_ENTRY_FILTERS)}
            />
          }
        />
      </HighlightContext>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  searchBox: { paddingVertical: 6, paddingHorizontal: SCREEN_MARGIN },
});
