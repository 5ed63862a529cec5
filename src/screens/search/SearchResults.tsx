import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { HighlightContext } from '../../components/Highlight';
import { CardList } from '../../components/layout/CardList';
import { SectionHeader } from '../../components/Section';
import type {
  CatalogDataset,
  CatalogEntry,
  CatalogGroup,
} from '../../domain/catalog';
import { CatalogCard } from './CatalogCard';

/** The results shown of each group while several groups are listed. */
const PREVIEW_COUNT = 3;

type Row = CatalogGroup | CatalogEntry;

function buildRows(groups: CatalogGroup[]): Row[] {
  const maxCount = groups.length > 1 ? PREVIEW_COUNT : Infinity;
  return groups.flatMap(group => [group, ...group.entries.slice(0, maxCount)]);
}

interface SearchResultsProps {
  groups: CatalogGroup[];
  keyword: string;
}

export function SearchResults({
  groups,
  keyword,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedDataset, setSelectedDataset] = useState<CatalogDataset | null>(
    null,
  );
  const selectedGroup = groups.find(group => group.dataset === selectedDataset);
  const rows = useMemo(
    () => buildRows(selectedGroup ? [selectedGroup] : groups),
    [groups, selectedGroup],
  );
  const isOverview = !selectedGroup && groups.length > 1;

  function getGroupTitle({ dataset, entries }: CatalogGroup): string {
    return t('search.groupWithCount', {
      group: t(`search.groups.${dataset}`),
      count: entries.length,
    });
  }

  function renderRow(row: Row): ReactElement {
    if ('item' in row) {
      return <CatalogCard {...row} />;
    }
    const seeAll = {
      label: t('common.seeAll'),
      onPress: () => setSelectedDataset(row.dataset),
    };
    return (
      <SectionHeader
        title={getGroupTitle(row)}
        action={
          isOverview && row.entries.length > PREVIEW_COUNT ? seeAll : undefined
        }
      />
    );
  }

  return (
    <HighlightContext value={keyword}>
      {groups.length > 1 && (
        <ChipRow>
          <Chip
            role="radio"
            label={t('search.all')}
            isSelected={!selectedGroup}
            onPress={() => setSelectedDataset(null)}
          />
          {groups.map(group => (
            <Chip
              key={group.dataset}
              role="radio"
              label={getGroupTitle(group)}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedDataset(group.dataset)}
            />
          ))}
        </ChipRow>
      )}
      <CardList
        data={rows}
        keyExtractor={row =>
          'item' in row ? `${row.dataset}/${row.item.id}` : row.dataset
        }
        getItemType={row => ('item' in row ? row.dataset : 'header')}
        renderItem={({ item: row }) => renderRow(row)}
        queryKey={JSON.stringify([selectedDataset, keyword])}
      />
    </HighlightContext>
  );
}
