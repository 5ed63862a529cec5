import { createSelector } from '@reduxjs/toolkit';

import { sortNewestFirst } from '../../domain/diary';
import { getMeasurements, type Measurement } from '../../domain/growth';
import type { Measure } from '../../types/feed';
import type { RootState } from '../types';

function selectProfileId(_state: RootState, profileId: string): string {
  return profileId;
}

/** Newest first. */
export const selectChildEntries = createSelector(
  [(state: RootState) => state.records.diaryEntry, selectProfileId],
  (entries, childId) =>
    sortNewestFirst(entries.filter(entry => entry.childId === childId)),
);

/** Newest first. */
export const selectChildMeasurements = createSelector(
  [selectChildEntries],
  (entries): Record<Measure, Measurement[]> => ({
    height: getMeasurements(entries, 'height'),
    weight: getMeasurements(entries, 'weight'),
  }),
);

/** Newest first. */
export const selectPregnancyWeights = createSelector(
  [(state: RootState) => state.records.pregWeight, selectProfileId],
  (weights, profileId): Measurement[] =>
    sortNewestFirst(
      weights.filter(weight => weight.profileId === profileId),
    ).map(({ id, date, weightKg }) => ({
      recordId: id,
      date,
      value: weightKg,
    })),
);
