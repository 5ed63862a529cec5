import { isDeepStrictEqual } from 'node:util';

import type { Candidate, ItemError } from '../../importers/candidate.js';
import {
  getSourcesByItemKey,
  listItems,
  listWardReferences,
} from '../../repositories/contentRepository.js';
import type { Transaction } from '../../repositories/database.js';
import type { Dataset } from '../../schemas/datasets.js';
import type { ContentItem } from '../../schemas/publication.js';
import { getItemKey } from './itemIdentity.js';
import { validateCandidates } from './validateCandidates.js';

export const DEFAULT_SOURCE = 'default';

export interface PublicationRequest {
  dataset: Dataset;
  source: string;
  /** Shown in the history: a file name, or the cause of the publication. */
  description: string;
  candidates: Candidate[];
  utcOffsetMinutes: number;
  skipInvalidRows?: boolean;
  allowMassRemoval?: boolean;
}

interface ItemChanges {
  added: ContentItem[];
  changed: ContentItem[];
  removed: ContentItem[];
}

export interface PublicationPlan extends ItemChanges {
  request: PublicationRequest;
  items: ContentItem[];
  /** Also true when only the order of the items differs. */
  hasChanges: boolean;
  errors: ItemError[];
  /** Why the plan must not be applied; absent if it may be. */
  refusal?: string;
}

function indexByKey(items: ContentItem[]): Map<string, ContentItem> {
  return new Map(items.map(item => [getItemKey(item), item]));
}

function diffItems(
  previousItemsByKey: Map<string, ContentItem>,
  items: ContentItem[],
  retainedKeys: string[],
): ItemChanges {
  const keys = new Set([...items.map(getItemKey), ...retainedKeys]);
  return {
    added: items.filter(item => !previousItemsByKey.has(getItemKey(item))),
    changed: items.filter(item => {
      const previousItem = previousItemsByKey.get(getItemKey(item));
      return previousItem && !isDeepStrictEqual(previousItem, item);
    }),
    removed: [...previousItemsByKey.values()].filter(
      item => !keys.has(getItemKey(item)),
    ),
  };
}

async function findRemovalRefusal(
  transaction: Transaction,
  { dataset, source, allowMassRemoval }: PublicationRequest,
  removed: ContentItem[],
  previousCount: number,
): Promise<string | undefined> {
  const references =
    dataset === 'wards'
      ? await listWardReferences(transaction, removed.map(getItemKey))
      : [];
  if (references.length > 0) {
    const usages = references.map(
      usage => `${usage.wardId} in ${usage.dataset} (source "${usage.source}")`,
    );
    return `cannot remove wards that are in use: ${usages.join(', ')}`;
  }
  if (!allowMassRemoval && removed.length > previousCount / 2) {
    return `the file removes ${removed.length} of the ${previousCount} items of source "${source}"; pass --allow-mass-removal to confirm, or --source to publish a separate list`;
  }
  return undefined;
}

/** Validates `request` and compares it with the source's items. Writes nothing. */
export async function planPublication(
  transaction: Transaction,
  request: PublicationRequest,
): Promise<PublicationPlan> {
  const { dataset, source, candidates } = request;
  const previousItems = await listItems(transaction, dataset, source);
  const previousItemsByKey = indexByKey(previousItems);
  const { items, errors, invalidItemKeys } = validateCandidates(candidates, {
    ...request,
    previousItemsByKey,
    publicationTime: new Date().toISOString(),
    wardIds: (await listItems(transaction, 'wards')).map(({ id }) => id),
    sourcesByItemKey: await getSourcesByItemKey(transaction, dataset),
  });
  const maySkipErrors = request.skipInvalidRows && items.length > 0;
  // An invalid item counts as removed only if it is skipped.
  const retainedKeys = maySkipErrors ? [] : invalidItemKeys;
  const changes = diffItems(previousItemsByKey, items, retainedKeys);
  const refusal =
    errors.length > 0 && !maySkipErrors
      ? `invalid items: ${candidates.length - items.length} of ${candidates.length}`
      : await findRemovalRefusal(
          transaction,
          request,
          changes.removed,
          previousItems.length,
        );
  const hasChanges = !isDeepStrictEqual(previousItems, items);
  return { request, items, ...changes, hasChanges, errors, refusal };
}
