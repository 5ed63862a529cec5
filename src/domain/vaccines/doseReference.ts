import type { Vaccine } from '../../types/feed';
import type { VaccinationRecord } from '../../types/records';
import { getAlternativeGroup } from './alternatives';
import type { ScheduledDose } from './schedule';

/** The fields by which a record refers to a dose. */
export type DoseReference = Required<
  Pick<VaccinationRecord, 'vaccineId' | 'doseIndex' | 'vaccineName'>
>;

type VaccineDose = Pick<ScheduledDose, 'vaccine' | 'dose'>;

export function toDoseReference({ vaccine, dose }: VaccineDose): DoseReference {
  return {
    vaccineId: vaccine.id,
    doseIndex: dose.index,
    vaccineName: vaccine.name,
  };
}

export function includesDose(
  references: readonly DoseReference[],
  { vaccine, dose }: VaccineDose,
): boolean {
  return references.some(
    ({ vaccineId, doseIndex }) =>
      vaccineId === vaccine.id && doseIndex === dose.index,
  );
}

/** A visit has one dose of a vaccine at most, so `dose` replaces any other of its vaccine or group. */
export function toggleVisitDose(
  selection: readonly DoseReference[],
  dose: VaccineDose,
  vaccines: readonly Vaccine[],
): DoseReference[] {
  const group = getAlternativeGroup(dose.vaccine, vaccines);
  const otherDoses = selection.filter(
    ({ vaccineId }) => !group.some(({ id }) => id === vaccineId),
  );
  return includesDose(selection, dose)
    ? otherDoses
    : [...otherDoses, toDoseReference(dose)];
}
