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
  /** The dose has no record, but a later dose of its series has one. */
  isPresumedGiven: boolean;
  /** The vaccine allows no catch-up, and it is too late for this dose or an earlier one. */
  hasPeriodEnded: boolean;
  /** When false, the dose gets no reminder and is never counted as due. */
  isRemindable: boolean;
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
interface ScheduleInput {
  child: Pick<Child, 'id' | 'birthDate'>;
  vaccines: readonly Vaccine[];
  records: readonly VaccinationRecord[];
  exemptions: readonly VaccineExemption[];
  today: CalendarDate;
}

function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** True when `earliest` counts from another vaccine that was given after the dose's last day. */
function wasOverdueAtLiveVaccine({
  window: { maxDate },
  earliest,
}: Pick<ScheduledDose, 'window' | 'earliest'>): boolean {
  return (
    earliest.reason === 'liveVaccineInterval' &&
    maxDate !== undefined &&
    earliest.record.date > maxDate
  );
}

/** A series starts in its season, and a postponed dose postpones the next one. */
function getTargetDate(
  vaccine: Vaccine,
  dose: Dose,
  ownDate: CalendarDate,
  previous: ScheduledDose | undefined,
): CalendarDate {
  if (!previous) {
    return getNextSeasonDate(vaccine, ownDate);
  }
  const previousDate = previous.record?.date ?? previous.targetDate;
  return getLaterDate(
    ownDate,
    addDays(previousDate, getMinIntervalDays(vaccine, dose)),
  );
}

/** True when the dose was not given and may no longer be given on `date`. */
function isClosedOn(
  dose: Pick<
    ScheduledDose,
    'vaccine' | 'record' | 'isPresumedGiven' | 'window'
  >,
  date: CalendarDate,
): boolean {
  const { maxDate } = dose.window;
  return (
    dose.vaccine.allowsCatchUp === false &&
    !dose.record &&
    !dose.isPresumedGiven &&
    maxDate !== undefined &&
    date > maxDate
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
  const recordedDoses = vaccine.doses.filter(dose =>
    findDoseRecord(records, vaccine, dose),
  );
  const scheduledDoses: ScheduledDose[] = [];

  for (const dose of vaccine.doses) {
    const record = findDoseRecord(records, vaccine, dose);
    const isGiven = recordedDoses.some(({ index }) => index >= dose.index);
    const isPresumedGiven = isGiven && !record;
    const window = getDoseWindow(dose, birthDate);
    const earliest = getEarliestDoseDate(vaccine, dose, context);
    const current = {
      vaccine,
      dose,
      record,
      isPresumedGiven,
      window,
      earliest,
    };
    // Otherwise, recording MR at five years would schedule reminders for BCG.
    const keepsPastDate =
      recordedDoses.length === 0 && wasOverdueAtLiveVaccine(current);
    const targetDate = getTargetDate(
      vaccine,
      dose,
      keepsPastDate
        ? window.recommendedDate
        : getLaterDate(window.recommendedDate, earliest.date),
      scheduledDoses[scheduledDoses.length - 1],
    );
    const hasPeriodEnded =
      isClosedOn(current, getLaterDate(today, earliest.date)) ||
      scheduledDoses.some(earlier => earlier.hasPeriodEnded);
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
      isRemindable:
        isCounted && !isGiven && !hasPeriodEnded && isOpenOnTargetDate,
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
