import type { SavedItem } from '../../types/records';
import { selectSavedItem } from '../selectors/savedSelectors';
import type { AppThunk } from '../types';
import { deleteRecords, saveRecords } from './recordThunks';

export function toggleSavedItem({
  dataset,
  itemId,
  title,
}: Pick<SavedItem, 'dataset' | 'itemId' | 'title'>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const savedItem = selectSavedItem(getState(), dataset, itemId);
    if (savedItem) {
      return dispatch(
        deleteRecords([{ kind: 'savedItem', record: savedItem }]),
      );
    }
    // A derived id keeps a double tap or a restore from saving one item twice.
    const id = `${dataset}/${itemId}`;
    const savedAt = new Date(clock.getNow()).toISOString();
    return dispatch(
      saveRecords([
        { kind: 'savedItem', record: { id, dataset, itemId, title, savedAt } },
      ]),
    );
  };
}
