import type { Vaccine } from '../../types/feed';
import type { VaccinationRecord } from '../../types/records';
import { sortBy } from '../collections';

/** Returns `vaccine` and its alternatives, in the order of `vaccines`. */
export function getAlternativeGroup(
  vaccine: Vaccine,
  vaccines: readonly Vaccine[],
): Vaccine[] {
  return vaccines.filter(
    other =>
      other.id === vaccine.id ||
      (vaccine.alternativeGroup !== undefined &&
        other.alternativeGroup === vaccine.alternativeGroup),
  );
}

/** A record for one vaccine of a group hides the group's unrecorded vaccines. */
export function omitUnusedAlternatives(
  vaccines: readonly Vaccine[],
  records: readonly VaccinationRecord[],
): Vaccine[] {
  const recordedIds = new Set(records.map(record => record.vaccineId));
  return vaccines.filter(
    vaccine =>
      recordedIds.has(vaccine.id) ||
      !getAlternativeGroup(vaccine, vaccines).some(({ id }) =>
        recordedIds.has(id),
      ),
  );
}

/** Returns the vaccine that counts for `group`: the one given last, or else the first. */
export function getGroupRepresentative(
  group: readonly Vaccine[],
  records: readonly VaccinationRecord[],
): Vaccine | undefined {
  const [latestRecord] = sortBy(
    records.filter(record => group.some(({ id }) => id === record.vaccineId)),
    record => record.date,
    'descending',
  );
  return group.find(({ id }) => id === latestRecord?.vaccineId) ?? group[0];
}
