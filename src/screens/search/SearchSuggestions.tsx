import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../theme/metrics';

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (keyword: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const keywords = Object.values(
    t('search.suggestions', { returnObjects: true }),
  );
  return (
    <>
      <View style={styles.chips}>
        {keywords.map(keyword => (
          <Chip
            key={keyword}
            role="button"
            label={keyword}
            onPress={() => onSelect(keyword)}
          />
        ))}
      </View>
      <EmptyState
        illustration="magnifyingGlassTiltedLeft"
        title={t('search.start.title')}
        message={t('search.start.message')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
