import type { CalendarDate } from '../../types/common';
import type { Dose, Vaccine } from '../../types/feed';
import type { VaccinationRecord } from '../../types/records';
import { addDays } from '../calendarDate';
import { getDoseAges } from './doseState';

const LIVE_VACCINE_INTERVAL_DAYS = 28;

/** One child's records, with the vaccines that they refer to. */
export interface VaccinationContext {
  birthDate: CalendarDate;
  records: readonly VaccinationRecord[];
  vaccines: readonly Vaccine[];
}

/** An interval that runs from the vaccination `record`. */
interface IntervalLimit {
  date: CalendarDate;
  reason: 'doseInterval' | 'liveVaccineInterval';
  record: VaccinationRecord;
  intervalDays: number;
}

export type EarliestDoseDate =
  { date: CalendarDate; reason: 'minimumAge' } | IntervalLimit;

export function findDoseRecord(
  records: readonly VaccinationRecord[],
  vaccine: Vaccine,
  dose: Dose,
): VaccinationRecord | undefined {
  return records.find(
    record =>
      record.vaccineId === vaccine.id && record.doseIndex === dose.index,
  );
}

/** Returns the fewest days between `dose` and the dose before it. */
export function getMinIntervalDays(vaccine: Vaccine, dose: Dose): number {
  return Math.max(
    dose.minIntervalDays ?? 0,
    vaccine.isLiveInjected ? LIVE_VACCINE_INTERVAL_DAYS : 0,
  );
}

function buildIntervalLimit(
  reason: IntervalLimit['reason'],
  record: VaccinationRecord,
  intervalDays: number,
): IntervalLimit {
  const date = addDays(record.date, intervalDays);
  return { date, reason, record, intervalDays };
}

function getDoseIntervalLimits(
  vaccine: Vaccine,
  dose: Dose,
  records: readonly VaccinationRecord[],
): IntervalLimit[] {
  const earlierDoses = vaccine.doses.filter(other => other.index < dose.index);
  return earlierDoses.flatMap((earlierDose, index) => {
    const record = findDoseRecord(records, vaccine, earlierDose);
    if (!record) {
      return [];
    }
    const unrecordedDosesBetween = earlierDoses
      .slice(index + 1)
      .filter(other => !findDoseRecord(records, vaccine, other));
    const summedDays = [...unrecordedDosesBetween, dose].reduce(
      (sum, other) => sum + getMinIntervalDays(vaccine, other),
      0,
    );
    const intervalDays = Math.max(
      summedDays,
      index === 0 ? (dose.minDaysAfterFirstDose ?? 0) : 0,
    );
    return intervalDays > 0
      ? [buildIntervalLimit('doseInterval', record, intervalDays)]
      : [];
  });
}

function getLiveVaccineLimits(
  vaccine: Vaccine,
  dose: Dose,
  { records, vaccines }: VaccinationContext,
  givenDate: CalendarDate | undefined,
): IntervalLimit[] {
  if (!vaccine.isLiveInjected) {
    return [];
  }
  const liveVaccines = vaccines.filter(other => other.isLiveInjected);
  const ownRecord = findDoseRecord(records, vaccine, dose);
  return records
    .filter(
      record =>
        record !== ownRecord &&
        liveVaccines.some(({ id }) => id === record.vaccineId) &&
        (givenDate === undefined || record.date < givenDate),
    )
    .map(record =>
      buildIntervalLimit(
        record.vaccineId === vaccine.id
          ? 'doseInterval'
          : 'liveVaccineInterval',
        record,
        LIVE_VACCINE_INTERVAL_DAYS,
      ),
    );
}

/**
 * Returns the latest of the minimum age, the intervals after recorded doses and
 * the interval between injected live vaccines.
 *
 * Pass `givenDate` to check a date that is being recorded: a live vaccine given
 * on that day or later then sets no limit.
 */
export function getEarliestDoseDate(
  vaccine: Vaccine,
  dose: Dose,
  context: VaccinationContext,
  givenDate?: CalendarDate,
): EarliestDoseDate {
  const { birthDate, records } = context;
  const minimumAge: EarliestDoseDate = {
    date: addDays(birthDate, getDoseAges(dose, birthDate).minAgeDays),
    reason: 'minimumAge',
  };
  return [
    ...getDoseIntervalLimits(vaccine, dose, records),
    ...getLiveVaccineLimits(vaccine, dose, context, givenDate),
  ].reduce<EarliestDoseDate>(
    (latest, limit) => (limit.date > latest.date ? limit : latest),
    minimumAge,
  );
}
