import { createSelector } from '@reduxjs/toolkit';

import { sortBy } from '../../domain/collections';
import { buildFamily } from '../../domain/family';
import { EARLIEST_BIRTH_WEEK, getGestation } from '../../domain/gestation';
import type { ChildProfile, Pregnancy } from '../../types/records';
import { selectToday } from '../slices/clockSlice';
import { selectHomeWard } from '../slices/settingsSlice';
import type { RootState } from '../types';

/** In the order of creation. */
export const selectProfiles = createSelector(
  [(state: RootState) => state.records.profile],
  profiles => sortBy(profiles, profile => profile.createdAt),
);

export const selectChildren = createSelector([selectProfiles], profiles =>
  profiles.filter(profile => profile.kind === 'child'),
);

export const selectFamily = createSelector(
  [selectProfiles, selectHomeWard, selectToday],
  buildFamily,
);

/** Falls back to the first profile when none is selected or it was deleted. */
export function selectSelectedProfile(
  state: RootState,
): ChildProfile | undefined {
  const profiles = selectProfiles(state);
  return (
    profiles.find(profile => profile.id === state.usage.selectedProfileId) ??
    profiles[0]
  );
}

/** At most one pregnancy exists at a time. */
export function selectPregnancy(state: RootState): Pregnancy | undefined {
  return selectProfiles(state).find(profile => profile.kind === 'pregnancy');
}

export function selectIsBirthPossible(state: RootState): boolean {
  const pregnancy = selectPregnancy(state);
  return (
    pregnancy !== undefined &&
    getGestation(pregnancy.dueDate, selectToday(state)).week >=
      EARLIEST_BIRTH_WEEK
  );
}

export function selectIsPastDueDate(state: RootState): boolean {
  const pregnancy = selectPregnancy(state);
  return pregnancy !== undefined && pregnancy.dueDate < selectToday(state);
}
