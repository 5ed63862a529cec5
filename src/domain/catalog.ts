import type { Feed } from '../types/feed';
import { SAVABLE_DATASETS, type SavedItem } from '../types/records';
import { sortBy } from './collections';
import {
  searchEvents,
  searchFacilities,
  searchSalons,
  searchSystems,
  searchVaccines,
} from './feedSearch';
import type { Search } from './search';

/** The datasets that a parent can search, in the order of the result groups. */
export const CATALOG_DATASETS = [...SAVABLE_DATASETS, 'vaccines'] as const;

export type CatalogDataset = (typeof CATALOG_DATASETS)[number];

type CatalogItems = { [D in CatalogDataset]: Feed[D][number] };

export type Catalog = { [D in CatalogDataset]: readonly CatalogItems[D][] };

/** An item together with its dataset. */
export type CatalogEntry<Dataset extends CatalogDataset = CatalogDataset> = {
  [D in Dataset]: { dataset: D; item: CatalogItems[D] };
}[Dataset];

export interface CatalogGroup {
  dataset: CatalogDataset;
  entries: CatalogEntry[];
}

export interface SavedGroup extends CatalogGroup {
  /** Saved items that the catalog does not hold. */
  missingItems: SavedItem[];
}

const SEARCHES: { [D in CatalogDataset]: Search<CatalogItems[D]> } = {
  systems: searchSystems,
  events: searchEvents,
  salons: searchSalons,
  facilities: searchFacilities,
  vaccines: searchVaccines,
};

function searchDataset<D extends CatalogDataset>(
  catalog: Catalog,
  dataset: D,
  keyword: string,
): CatalogEntry<D>[] {
  return SEARCHES[dataset](catalog[dataset], keyword).map(item => ({
    dataset,
    item,
  }));
}

/** Returns the groups that have a match; none for a blank `keyword`. */
export function searchCatalog(
  catalog: Catalog,
  keyword: string,
): CatalogGroup[] {
  if (keyword.trim() === '') {
    return [];
  }
  return CATALOG_DATASETS.map(dataset => ({
    dataset,
    entries: searchDataset(catalog, dataset, keyword),
  })).filter(group => group.entries.length > 0);
}

function findEntries<D extends CatalogDataset>(
  catalog: Catalog,
  dataset: D,
  ids: ReadonlySet<string>,
): CatalogEntry<D>[] {
  return catalog[dataset]
    .filter(item => ids.has(item.id))
    .map(item => ({ dataset, item }));
}

/** Returns the groups that have a saved item. Entries keep the catalog's order. */
export function groupSavedItems(
  catalog: Catalog,
  savedItems: readonly SavedItem[],
): SavedGroup[] {
  return SAVABLE_DATASETS.flatMap(dataset => {
    const datasetItems = savedItems.filter(
      savedItem => savedItem.dataset === dataset,
    );
    if (datasetItems.length === 0) {
      return [];
    }
    const entries = findEntries(
      catalog,
      dataset,
      new Set(datasetItems.map(({ itemId }) => itemId)),
    );
    const missingItems = datasetItems.filter(
      ({ itemId }) => !entries.some(({ item }) => item.id === itemId),
    );
    return {
      dataset,
      entries,
      missingItems: sortBy(
        missingItems,
        ({ savedAt }) => savedAt,
        'descending',
      ),
    };
  });
}
