import { zPurpose } from '../api/generated/zod.gen';
import type { AgeBand, Purpose, SupportSystem } from '../types/feed';
import { sortBy } from './collections';
import { AGE_BANDS, type Family } from './family';
import { hasCommonValue, matchesSelection } from './targeting';

export const PURPOSES: readonly Purpose[] = zPurpose.options;

export const SYSTEM_SORT_ORDERS = [
  'bestMatch',
  'purpose',
  'age',
  'ward',
] as const;

export type SystemSortOrder = (typeof SYSTEM_SORT_ORDERS)[number];

export interface SystemFilters {
  purposes: Purpose[];
  ageBands: AgeBand[];
  wards: string[];
  isForMyChildren: boolean;
}

export const DEFAULT_SYSTEM_FILTERS: SystemFilters = {
  purposes: [],
  ageBands: [],
  wards: [],
  isForMyChildren: false,
};

function hasSelectedTag<Tag>(tags: Tag[], selection: Tag[]): boolean {
  return selection.length === 0 || hasCommonValue(tags, selection);
}

export function filterSystems(
  systems: readonly SupportSystem[],
  filters: SystemFilters,
  family: Family,
): SupportSystem[] {
  return systems.filter(
    system =>
      hasSelectedTag(system.purposes, filters.purposes) &&
      hasSelectedTag(system.ageBands, filters.ageBands) &&
      matchesSelection(system.wards, filters.wards) &&
      (!filters.isForMyChildren ||
        matchesSelection(system.ageBands, family.ageBands)),
  );
}

/**
 * Scores how well `system` fits `family`. Each criterion outweighs all later
 * ones: available in their ward, fits an age, local, and specific to their ages.
 */
function getMatchScore(system: SupportSystem, family: Family): number {
  const matchingBands = system.ageBands.filter(ageBand =>
    family.ageBands.includes(ageBand),
  );
  return (
    (matchesSelection(system.wards, family.wards) ? 8 : 0) +
    (matchesSelection(system.ageBands, family.ageBands) ? 4 : 0) +
    (hasCommonValue(system.wards, family.wards) ? 2 : 0) +
    matchingBands.length / Math.max(1, system.ageBands.length)
  );
}

/** Returns the index in `order` of the earliest of `tags`; untagged sorts last. */
function getFirstTagIndex<Tag>(tags: Tag[], order: readonly Tag[]): number {
  const index = order.findIndex(tag => tags.includes(tag));
  return index === -1 ? order.length : index;
}

export function sortSystems(
  systems: readonly SupportSystem[],
  sortOrder: SystemSortOrder,
  family: Family,
  wardIds: readonly string[],
): SupportSystem[] {
  switch (sortOrder) {
    case 'bestMatch':
      return sortBy(
        systems,
        system => getMatchScore(system, family),
        'descending',
      );
    case 'purpose':
      return sortBy(systems, system =>
        getFirstTagIndex(system.purposes, PURPOSES),
      );
    case 'age':
      return sortBy(systems, system =>
        getFirstTagIndex(system.ageBands, AGE_BANDS),
      );
    case 'ward':
      return sortBy(systems, system => getFirstTagIndex(system.wards, wardIds));
  }
}
