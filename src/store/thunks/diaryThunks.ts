import { v7 as generateTimeOrderedUuid } from 'uuid';

import type { DiaryEntry, PregWeight } from '../../types/records';
import type { AppThunk } from '../types';
import { saveRecords } from './recordThunks';

/** Replaces the entry `id`, or adds an entry when `id` is omitted. */
export function saveDiaryEntry(
  fields: Omit<DiaryEntry, 'id' | 'updatedAt'>,
  id: string = generateTimeOrderedUuid(),
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const updatedAt = new Date(clock.getNow()).toISOString();
    const record = { ...fields, id, updatedAt };
    return dispatch(saveRecords([{ kind: 'diaryEntry', record }]));
  };
}

/** Replaces the weight `id`, or adds a weight when `id` is omitted. */
export function savePregWeight(
  fields: Omit<PregWeight, 'id'>,
  id: string = generateTimeOrderedUuid(),
): AppThunk {
  return saveRecords([{ kind: 'pregWeight', record: { ...fields, id } }]);
}
