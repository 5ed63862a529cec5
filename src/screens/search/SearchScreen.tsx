import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchBox } from '../../components/SearchBox';
import { CATALOG_DATASETS, searchCatalog } from '../../domain/catalog';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/catalogSelectors';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { FeedStatus } from '../../types/feedStatus';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

interface NoResultsProps {
  feedStatus: FeedStatus;
  keyword: string;
  onKeywordChange: (keyword: string) => void;
}

function NoResults({
  feedStatus,
  keyword,
  onKeywordChange,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  if (feedStatus.availability !== 'ready') {
    return <FeedPlaceholder status={feedStatus} />;
  }
  if (keyword.trim() === '') {
    return <SearchSuggestions onSelect={onKeywordChange} />;
  }
  return (
    <EmptyState
      illustration="magnifyingGlassTiltedLeft"
      title={t('common.noMatch.title')}
      message={t('search.noMatchMessage')}
      action={{
        label: t('common.clearSearch'),
        onPress: () => onKeywordChange(''),
      }}
    />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const feedStatus = useFeedStatus(CATALOG_DATASETS);
  const catalog = useAppSelector(selectCatalog);
  const [inputText, setInputText] = useState('');
  // Typing stays responsive while the result cards render.
  const keyword = useDeferredValue(inputText);
  const groups = useMemo(
    () => searchCatalog(catalog, keyword),
    [catalog, keyword],
  );

  return (
    <StackScreen title={t('search.title')}>
      <View style={styles.controls}>
        {feedStatus.availability === 'ready' && (
          <OfflineBanner status={feedStatus} />
        )}
        <SearchBox
          autoFocus
          label={t('search.label')}
          value={inputText}
          onChange={setInputText}
        />
      </View>
      {groups.length > 0 ? (
        <SearchResults groups={groups} keyword={keyword} />
      ) : (
        <ScrollContent>
          <NoResults
            feedStatus={feedStatus}
            keyword={keyword}
            onKeywordChange={setInputText}
          />
        </ScrollContent>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
});
