import type { Timestamp } from '../types/common';
import type { SavedItem } from '../types/records';

export type SavableItem = Pick<SavedItem, 'dataset' | 'itemId' | 'title'>;

/** The id is derived, so that a double tap or a restore cannot save one item twice. */
export function buildSavedItem(
  { dataset, itemId, title }: SavableItem,
  now: Timestamp,
): SavedItem {
  return {
    id: `${dataset}/${itemId}`,
    dataset,
    itemId,
    title,
    savedAt: new Date(now).toISOString(),
  };
}
