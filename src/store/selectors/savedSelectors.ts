import type { SavableDataset, SavedItem } from '../../types/records';
import type { RootState } from '../types';

export function selectSavedItems(state: RootState): SavedItem[] {
  return state.records.savedItem;
}

export function selectSavedItem(
  state: RootState,
  dataset: SavableDataset,
  itemId: string,
): SavedItem | undefined {
  return selectSavedItems(state).find(
    item => item.dataset === dataset && item.itemId === itemId,
  );
}
