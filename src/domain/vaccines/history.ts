import type { CalendarDate } from '../../types/common';
import type { CheckupRecord, VaccinationRecord } from '../../types/records';
import { sortBy } from '../collections';

export interface HistoryDay {
  date: CalendarDate;
  vaccinations: VaccinationRecord[];
  checkups: CheckupRecord[];
}

/** Groups one child's records by date, newest first. It needs no feed, so it outlives it. */
export function buildHistory(
  vaccinations: readonly VaccinationRecord[],
  checkups: readonly CheckupRecord[],
): HistoryDay[] {
  const dates = new Set(
    [...vaccinations, ...checkups].map(record => record.date),
  );
  return sortBy([...dates], date => date, 'descending').map(date => ({
    date,
    vaccinations: sortBy(
      vaccinations.filter(record => record.date === date),
      record => record.vaccineName,
    ),
    checkups: checkups.filter(record => record.date === date),
  }));
}
