import { v4 as generateUuid } from 'uuid';

import type { CheckupRecord, VaccinationRecord } from '../../types/records';
import type { AppThunk } from '../types';
import { deleteRecords, saveRecords } from './recordThunks';

type VaccinationDraft = Omit<VaccinationRecord, 'id'> & { id?: string };

function isSameDose(
  record: VaccinationRecord,
  draft: VaccinationDraft,
): boolean {
  return (
    draft.vaccineId !== undefined &&
    record.childId === draft.childId &&
    record.vaccineId === draft.vaccineId &&
    record.doseIndex === draft.doseIndex
  );
}

/** Saves `drafts` in one write. A draft replaces its dose's record, so a dose never has two. */
export function saveVaccinations(
  drafts: readonly VaccinationDraft[],
): AppThunk {
  return (dispatch, getState) => {
    const storedRecords = getState().records.vaccinationRecord;
    return dispatch(
      saveRecords(
        drafts.map(draft => {
          const storedRecord = storedRecords.find(record =>
            isSameDose(record, draft),
          );
          const id = draft.id ?? storedRecord?.id ?? generateUuid();
          return {
            kind: 'vaccinationRecord',
            record: { ...storedRecord, ...draft, id },
          };
        }),
      ),
    );
  };
}

/** `draft` replaces the child's record of the same checkup. */
export function saveCheckup(draft: Omit<CheckupRecord, 'id'>): AppThunk {
  return (dispatch, getState) => {
    const storedRecord = getState().records.checkupRecord.find(
      ({ childId, checkupId }) =>
        childId === draft.childId && checkupId === draft.checkupId,
    );
    const id = storedRecord?.id ?? generateUuid();
    return dispatch(
      saveRecords([{ kind: 'checkupRecord', record: { ...draft, id } }]),
    );
  };
}

/** Marks a vaccine "Not needed" for a child, or removes the mark. */
export function toggleVaccineExemption(
  childId: string,
  vaccineId: string,
): AppThunk {
  return (dispatch, getState) => {
    const kind = 'vaccineExemption';
    const exemption = getState().records.vaccineExemption.find(
      record => record.childId === childId && record.vaccineId === vaccineId,
    );
    if (exemption) {
      return dispatch(deleteRecords([{ kind, record: exemption }]));
    }
    // A derived id keeps a double tap from saving the mark twice.
    const id = `${childId}/${vaccineId}`;
    return dispatch(
      saveRecords([{ kind, record: { id, childId, vaccineId } }]),
    );
  };
}
