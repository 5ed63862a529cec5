import { REFERENCE_CONTENT } from '../../dev/sampleContent/referenceContent';
import { addDays } from '../../src/domain/calendarDate';
import { buildVaccineSchedule } from '../../src/domain/vaccines/schedule';
import { buildChild, buildVaccinationRecord } from './factories';

export const { vaccines: VACCINES } = REFERENCE_CONTENT;

export const CHILD = buildChild({ birthDate: '2026-01-10' });

export function getDateAtAge(ageDays: number) {
  return addDays(CHILD.birthDate, ageDays);
}

export function buildDoseRecord(
  vaccineId: string,
  doseIndex: number,
  ageDays: number,
) {
  return buildVaccinationRecord(CHILD.id, {
    vaccineId,
    doseIndex,
    date: getDateAtAge(ageDays),
  });
}

export interface ScheduleOptions {
  ageDays: number;
  records?: ReturnType<typeof buildDoseRecord>[];
  exemptVaccineIds?: string[];
}

/** Builds the reference schedule of `CHILD` at `ageDays`. */
export function buildSchedule({
  ageDays,
  records = [],
  exemptVaccineIds = [],
}: ScheduleOptions) {
  return buildVaccineSchedule({
    child: CHILD,
    vaccines: VACCINES,
    records,
    exemptions: exemptVaccineIds.map(vaccineId => ({
      id: vaccineId,
      childId: CHILD.id,
      vaccineId,
    })),
    today: getDateAtAge(ageDays),
  });
}

export function getScheduledDose(
  vaccineId: string,
  doseIndex: number,
  options: ScheduleOptions,
) {
  const scheduledDose = buildSchedule(options)
    .flatMap(({ doses }) => doses)
    .find(
      ({ vaccine, dose }) =>
        vaccine.id === vaccineId && dose.index === doseIndex,
    );
  if (!scheduledDose) {
    throw new Error(
      `schedule has no doseIndex ${doseIndex} of vaccineId ${vaccineId}`,
    );
  }
  return scheduledDose;
}
