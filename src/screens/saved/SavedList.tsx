import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/layout/CardList';
import { ListGroup, ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SectionHeader } from '../../components/Section';
import type { CatalogEntry, SavedGroup } from '../../domain/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppSelector } from '../../store/hooks';
import { selectSavedGroups } from '../../store/selectors/catalogSelectors';
import { SAVABLE_DATASETS, type SavedItem } from '../../types/records';
import { SaveButton } from '../common/SaveButton';
import { CatalogCard } from '../search/CatalogCard';

type Row = { key: string } & (
  | { type: 'header'; group: SavedGroup }
  | { type: 'entry'; entry: CatalogEntry }
  | { type: 'missing'; savedItem: SavedItem }
);

function buildGroupRows(group: SavedGroup): Row[] {
  return [
    { key: group.dataset, type: 'header', group },
    ...group.entries.map((entry): Row => ({
      key: `${entry.dataset}/${entry.item.id}`,
      type: 'entry',
      entry,
    })),
    ...group.missingItems.map((savedItem): Row => ({
      key: savedItem.id,
      type: 'missing',
      savedItem,
    })),
  ];
}

function MissingItemCard({
  savedItem,
}: {
  savedItem: SavedItem;
}): ReactElement {
  const { t } = useTranslation();
  const { dataset, itemId, title } = savedItem;
  const isDatasetCached = useFeedStatus([dataset]).availability === 'ready';
  return (
    <ListGroup>
      <ListRow
        icon={isDatasetCached ? 'archive-outline' : 'cloud-off-outline'}
        iconTone="neutral"
        title={title}
        subtitle={t(
          isDatasetCached
            ? 'common.noLongerListed.title'
            : 'saved.notDownloaded',
        )}
        trailing={
          <SaveButton
            variant="plain"
            dataset={dataset}
            itemId={itemId}
            title={title}
          />
        }
      />
    </ListGroup>
  );
}

function SavedRow({ row }: { row: Row }): ReactElement {
  const { t } = useTranslation();
  switch (row.type) {
    case 'header':
      return <SectionHeader title={t(`search.groups.${row.group.dataset}`)} />;
    case 'entry':
      return <CatalogCard {...row.entry} />;
    case 'missing':
      return <MissingItemCard savedItem={row.savedItem} />;
  }
}

export function SavedList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feedStatus = useFeedStatus(SAVABLE_DATASETS);
  const groups = useAppSelector(selectSavedGroups);
  return (
    <CardList
      data={groups.flatMap(buildGroupRows)}
      keyExtractor={row => row.key}
      getItemType={row => (row.type === 'entry' ? row.entry.dataset : row.type)}
      renderItem={({ item: row }) => <SavedRow row={row} />}
      feedStatus={feedStatus}
      ListHeaderComponent={<OfflineBanner status={feedStatus} />}
      ListEmptyComponent={
        <EmptyState
          illustration="sparklingHeart"
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
          action={{
            label: t('saved.empty.action'),
            onPress: () =>
              navigation.navigate('Tabs', {
                screen: 'City',
                params: { section: 'events' },
              }),
          }}
        />
      }
    />
  );
}
