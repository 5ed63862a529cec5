import { createSelector } from '@reduxjs/toolkit';

import { buildCheckupSchedule } from '../../domain/checkups';
import {
  getDueNotices,
  getOlderDoses,
  type ChildSchedule,
} from '../../domain/dueNotices';
import { localizeItem } from '../../domain/localization';
import type { VaccinationContext } from '../../domain/vaccines/earliestDoseDate';
import { buildHistory } from '../../domain/vaccines/history';
import { buildVaccineSchedule } from '../../domain/vaccines/schedule';
import type { Child } from '../../types/records';
import { selectToday } from '../slices/clockSlice';
import type { RootState } from '../types';
import { selectCheckups, selectVaccines } from './feedSelectors';
import { selectLanguage } from './languageSelectors';
import { selectChildren } from './profileSelectors';

export const selectLocalizedVaccines = createSelector(
  [selectVaccines, selectLanguage],
  (vaccines, language) =>
    vaccines.map(vaccine => localizeItem(vaccine, language)),
);

export const selectLocalizedCheckups = createSelector(
  [selectCheckups, selectLanguage],
  (checkups, language) =>
    checkups.map(checkup => localizeItem(checkup, language)),
);

/** The vaccines and checkups in these schedules are localized. */
const selectChildSchedules = createSelector(
  [
    selectChildren,
    selectLocalizedVaccines,
    selectLocalizedCheckups,
    (state: RootState) => state.records.vaccinationRecord,
    (state: RootState) => state.records.vaccineExemption,
    (state: RootState) => state.records.checkupRecord,
    selectToday,
  ],
  (
    children,
    vaccines,
    checkups,
    records,
    exemptions,
    checkupRecords,
    today,
  ): ChildSchedule[] =>
    children.map(child => ({
      child,
      vaccines: buildVaccineSchedule({
        child,
        vaccines,
        records,
        exemptions,
        today,
      }),
      checkups: buildCheckupSchedule(child, checkups, checkupRecords),
    })),
);

export function selectChildSchedule(
  state: RootState,
  childId: string | null,
): ChildSchedule | undefined {
  return selectChildSchedules(state).find(({ child }) => child.id === childId);
}

/** Falls back to the first child while the selected profile is a pregnancy. */
export function selectSelectedSchedule(
  state: RootState,
): ChildSchedule | undefined {
  return (
    selectChildSchedule(state, state.usage.selectedProfileId) ??
    selectChildSchedules(state)[0]
  );
}

export const selectDueNotices = createSelector(
  [selectChildSchedules, selectToday],
  getDueNotices,
);

export const selectOlderDoses = createSelector(
  [selectChildSchedules, selectToday],
  getOlderDoses,
);

function getChildArgument(_state: RootState, child: Child): Child {
  return child;
}

export const selectVaccinationRecords = createSelector(
  [(state: RootState) => state.records.vaccinationRecord, getChildArgument],
  (records, child) => records.filter(record => record.childId === child.id),
);

export const selectCheckupRecords = createSelector(
  [(state: RootState) => state.records.checkupRecord, getChildArgument],
  (records, child) => records.filter(record => record.childId === child.id),
);

export const selectVaccineHistory = createSelector(
  [selectVaccinationRecords, selectCheckupRecords],
  buildHistory,
);

export const selectVaccinationContext = createSelector(
  [getChildArgument, selectVaccinationRecords, selectLocalizedVaccines],
  ({ birthDate }, records, vaccines): VaccinationContext => ({
    birthDate,
    records,
    vaccines,
  }),
);
