import fc from 'fast-check';

import { addDays } from '../../../src/domain/calendarDate';
import { isDueNow } from '../../../src/domain/vaccines/doseStatus';
import type { ScheduledDose } from '../../../src/domain/vaccines/schedule';
import type { VaccinationRecord } from '../../../src/types/records';
import {
  buildDoseRecord,
  buildSchedule,
  getDateAtAge,
  VACCINES,
} from '../../support/vaccineFixtures';

fc.configureGlobal({ seed: 1, numRuns: 100 });

const LIVE_VACCINE_IDS = ['bcg', 'mr', 'varicella', 'mumps'];

const ageArbitrary = fc.oneof(fc.nat(250), fc.nat(2600));

/** Any subset of the reference doses, each recorded at any age. */
const recordsArbitrary = fc
  .tuple(
    ...VACCINES.flatMap(({ id, doses }) =>
      doses.map(({ index }) =>
        fc.option(
          ageArbitrary.map(ageDays => buildDoseRecord(id, index, ageDays)),
          { freq: 2 },
        ),
      ),
    ),
  )
  .map(records => records.filter(record => record !== null));

type Predicate = (
  dose: ScheduledDose,
  records: VaccinationRecord[],
  today: string,
) => boolean;

function expectNoDose(isViolation: Predicate) {
  fc.assert(
    fc.property(recordsArbitrary, ageArbitrary, (records, ageDays) => {
      const violations = buildSchedule({ records, ageDays })
        .flatMap(({ doses }) => doses)
        .filter(dose => isViolation(dose, records, getDateAtAge(ageDays)));
      expect(violations).toEqual([]);
    }),
  );
}

/** States each limit on its own, independently of the code under test. */
function isAllowedOn(
  date: string,
  { vaccine, dose, window }: ScheduledDose,
  records: VaccinationRecord[],
) {
  const limits = [window.minDate];
  for (const { vaccineId = '', doseIndex = 0, date: recordDate } of records) {
    const isOwnRecord = vaccineId === vaccine.id && doseIndex === dose.index;
    if (
      !isOwnRecord &&
      vaccine.isLiveInjected &&
      LIVE_VACCINE_IDS.includes(vaccineId)
    ) {
      limits.push(addDays(recordDate, 28));
    }
    if (vaccineId === vaccine.id && doseIndex < dose.index) {
      limits.push(addDays(recordDate, dose.minIntervalDays ?? 28));
    }
    if (
      vaccineId === vaccine.id &&
      doseIndex === 1 &&
      dose.minDaysAfterFirstDose
    ) {
      limits.push(addDays(recordDate, dose.minDaysAfterFirstDose));
    }
  }
  return limits.every(limit => date >= limit);
}

function areEarlierDosesRecorded(
  { vaccine, dose }: ScheduledDose,
  records: VaccinationRecord[],
) {
  const earlierRecords = records.filter(
    ({ vaccineId, doseIndex = 0 }) =>
      vaccineId === vaccine.id && doseIndex < dose.index,
  );
  return earlierRecords.length === dose.index - 1;
}

describe('for any records and age', () => {
  test('the earliest date meets every limit', () => {
    expectNoDose(
      (dose, records) => !isAllowedOn(dose.earliest.date, dose, records),
    );
  });

  test('the day before the earliest date of a next dose breaks a limit', () => {
    expectNoDose(
      (dose, records) =>
        areEarlierDosesRecorded(dose, records) &&
        isAllowedOn(addDays(dose.earliest.date, -1), dose, records),
    );
  });

  test('a target date on or after the last record meets every limit', () => {
    expectNoDose(
      (dose, records) =>
        records.every(({ date }) => date <= dose.targetDate) &&
        !isAllowedOn(dose.targetDate, dose, records),
    );
  });

  test('the target date is never before the recommended date', () => {
    expectNoDose(dose => dose.targetDate < dose.window.recommendedDate);
  });

  test('a dose that is due now may be given today', () => {
    expectNoDose(
      (dose, records, today) =>
        isDueNow(dose, today) && !isAllowedOn(today, dose, records),
    );
  });

  test('a dose without catch-up is never remindable past its last day', () => {
    expectNoDose(
      ({ vaccine, isRemindable, targetDate, window }, _records, today) => {
        const { maxDate = '9999-12-31' } = window;
        return (
          vaccine.allowsCatchUp === false &&
          isRemindable &&
          (targetDate > maxDate || today > maxDate)
        );
      },
    );
  });
});
