import { buildSavedItem, type SavableItem } from '../../domain/savedItems';
import { selectSavedItem } from '../selectors/savedSelectors';
import type { AppThunk } from '../types';
import { deleteRecords, saveRecords } from './recordThunks';

export function toggleSavedItem(item: SavableItem): AppThunk {
  return (dispatch, getState, { clock }) => {
    const savedItem = selectSavedItem(getState(), item.dataset, item.itemId);
    if (savedItem) {
      return dispatch(
        deleteRecords([{ kind: 'savedItem', record: savedItem }]),
      );
    }
    const record = buildSavedItem(item, clock.getNow());
    return dispatch(saveRecords([{ kind: 'savedItem', record }]));
  };
}
