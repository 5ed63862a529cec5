import type { CalendarDate } from '../../types/common';
import type { Dose, Vaccine } from '../../types/feed';
import type {
  Child,
  VaccinationRecord,
  VaccineExemption,
} from '../../types/records';
import { addDays, countDaysBetween } from '../calendarDate';
import {
  getAlternativeGroup,
  getGroupRepresentative,
  omitUnusedAlternatives,
} from './alternatives';
import {
  getDoseAges,
  getDoseState,
  getDoseWindow,
  type DoseState,
  type DoseWindow,
} from './doseState';
import {
  findDoseRecord,
  getEarliestDoseDate,
  getMinIntervalDays,
  type EarliestDoseDate,
  type VaccinationContext,
} from './earliestDoseDate';
import { getNextSeasonDate } from './season';

export interface ScheduledDose {
  vaccine: Vaccine;
  dose: Dose;
  record: VaccinationRecord | undefined;
  state: DoseState;
  window: DoseWindow;
  earliest: EarliestDoseDate;
  /** The date that reminders count from: the recommended date, or the first safe date after it. */
  targetDate: CalendarDate;
  /** The vaccine allows no catch-up, and it is too late for this dose or an earlier one. */
  hasPeriodEnded: boolean;
  /** When false, the dose gets no reminder and is never counted as due. */
  canBeUrged: boolean;
}

export interface ScheduledVaccine {
  vaccine: Vaccine;
  doses: ScheduledDose[];
  /** Present when the parent marked the vaccine "Not needed". */
  exemption: VaccineExemption | undefined;
  /** False when exempt, or when an alternative counts for the vaccine's group. */
  isCounted: boolean;
}

/** `records` and `exemptions` may include those of other children. */
export interface ScheduleInput {
  child: Pick<Child, 'id' | 'birthDate'>;
  vaccines: readonly Vaccine[];
  records: readonly VaccinationRecord[];
  exemptions: readonly VaccineExemption[];
  today: CalendarDate;
}

function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** A series starts in its season, and a postponed dose postpones the next one. */
function getTargetDate(
  vaccine: Vaccine,
  dose: Dose,
  safeDate: CalendarDate,
  previous: ScheduledDose | undefined,
): CalendarDate {
  if (!previous) {
    return getNextSeasonDate(vaccine, safeDate);
  }
  const previousDate = previous.record?.date ?? previous.targetDate;
  return getLaterDate(
    safeDate,
    addDays(previousDate, getMinIntervalDays(vaccine, dose)),
  );
}

/** True when the dose is unrecorded and may no longer be given on `date`. */
function isClosedOn(
  {
    vaccine,
    record,
    window,
  }: Pick<ScheduledDose, 'vaccine' | 'record' | 'window'>,
  date: CalendarDate,
): boolean {
  return (
    vaccine.allowsCatchUp === false &&
    !record &&
    window.maxDate !== undefined &&
    date > window.maxDate
  );
}

function scheduleDoses(
  vaccine: Vaccine,
  context: VaccinationContext,
  isCounted: boolean,
  today: CalendarDate,
): ScheduledDose[] {
  const { birthDate, records } = context;
  const ageDays = countDaysBetween(birthDate, today);
  const scheduledDoses: ScheduledDose[] = [];

  for (const dose of vaccine.doses) {
    const record = findDoseRecord(records, vaccine, dose);
    const window = getDoseWindow(dose, birthDate);
    const earliest = getEarliestDoseDate(vaccine, dose, context);
    const current = { vaccine, dose, record, window, earliest };
    const targetDate = getTargetDate(
      vaccine,
      dose,
      getLaterDate(window.recommendedDate, earliest.date),
      scheduledDoses[scheduledDoses.length - 1],
    );
    const hasPeriodEnded =
      isClosedOn(current, getLaterDate(today, earliest.date)) ||
      (!record && scheduledDoses.some(earlier => earlier.hasPeriodEnded));
    // Reminders are scheduled ahead, so the period must also be open on `targetDate`.
    const isOpenOnTargetDate = [...scheduledDoses, current].every(
      other => !isClosedOn(other, targetDate),
    );
    scheduledDoses.push({
      ...current,
      state: getDoseState(
        getDoseAges(dose, birthDate),
        ageDays,
        record !== undefined,
      ),
      targetDate,
      hasPeriodEnded,
      canBeUrged: isCounted && !record && !hasPeriodEnded && isOpenOnTargetDate,
    });
  }
  return scheduledDoses;
}

/** Returns the child's schedule in feed order, without the alternatives that a record hides. */
export function buildVaccineSchedule({
  child,
  vaccines,
  records: familyRecords,
  exemptions,
  today,
}: ScheduleInput): ScheduledVaccine[] {
  const records = familyRecords.filter(record => record.childId === child.id);
  const context = { birthDate: child.birthDate, records, vaccines };

  function findExemption({ id }: Vaccine): VaccineExemption | undefined {
    return exemptions.find(
      ({ childId, vaccineId }) => childId === child.id && vaccineId === id,
    );
  }

  const visibleVaccines = omitUnusedAlternatives(vaccines, records);
  const neededVaccines = visibleVaccines.filter(
    vaccine => !findExemption(vaccine),
  );

  return visibleVaccines.map(vaccine => {
    const group = getAlternativeGroup(vaccine, neededVaccines);
    const isCounted = getGroupRepresentative(group, records) === vaccine;
    return {
      vaccine,
      doses: scheduleDoses(vaccine, context, isCounted, today),
      exemption: findExemption(vaccine),
      isCounted,
    };
  });
}
