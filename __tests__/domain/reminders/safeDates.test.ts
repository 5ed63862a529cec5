import fc from 'fast-check';

import { REFERENCE_CONTENT } from '../../../dev/sampleContent/referenceContent';
import {
  addDays,
  countDaysBetween,
  getMonth,
} from '../../../src/domain/calendarDate';
import type { Vaccine } from '../../../src/types/feed';
import type { VaccinationRecord } from '../../../src/types/records';
import type { Reminder } from '../../../src/types/reminders';
import { buildVaccinationRecord } from '../../support/factories';
import {
  buildFamilyReminders,
  getLocalTimestamp,
  NEWBORN,
} from '../../support/reminderFixtures';

const { vaccines } = REFERENCE_CONTENT;

/** Restates the feed's limits without the rules under test. */
function findViolations(
  { doseIndex = 1, fireDate, targetDate }: Reminder,
  vaccine: Vaccine,
  birthDate: string,
  records: VaccinationRecord[],
) {
  const dose = vaccine.doses.find(({ index }) => index === doseIndex);
  if (!dose) {
    return ['unknownDose'];
  }
  const liveIds = vaccines
    .filter(({ isLiveInjected }) => isLiveInjected)
    .map(({ id }) => id);
  const ownRecords = records.filter(
    ({ vaccineId }) => vaccineId === vaccine.id,
  );
  const ageDays = countDaysBetween(birthDate, targetDate);
  const isWithin = (dayCount?: number) => (record: VaccinationRecord) =>
    dayCount !== undefined &&
    countDaysBetween(record.date, targetDate) < dayCount;

  const violations = {
    recorded: ownRecords.some(record => record.doseIndex === doseIndex),
    minimumAge: ageDays < dose.minAgeDays,
    previousDose: ownRecords
      .filter(record => record.doseIndex === doseIndex - 1)
      .some(isWithin(dose.minIntervalDays)),
    firstDose: ownRecords
      .filter(record => record.doseIndex === 1)
      .some(isWithin(dose.minDaysAfterFirstDose)),
    liveVaccine:
      vaccine.isLiveInjected &&
      records
        .filter(({ vaccineId = '' }) => liveIds.includes(vaccineId))
        .some(isWithin(28)),
    periodEnded:
      vaccine.allowsCatchUp === false &&
      ageDays > (dose.maxAgeDays ?? Infinity),
    season: vaccine.seasonMonths?.includes(getMonth(fireDate)) === false,
  };
  return Object.entries(violations)
    .filter(([, isViolated]) => isViolated)
    .map(([name]) => `${name}: ${vaccine.id} ${doseIndex} on ${targetDate}`);
}

const givenDoseArbitrary = fc.record({
  doseReference: fc.constantFrom(
    ...vaccines.flatMap(({ id, doses }) =>
      doses.map(({ index }) => ({ vaccineId: id, doseIndex: index })),
    ),
  ),
  daysAgo: fc.nat(60),
});

test('no reminder points to a date on which the dose may not be given', () => {
  fc.assert(
    fc.property(
      fc.nat(1460).map(dayCount => addDays('2024-01-01', dayCount)),
      fc.oneof(fc.nat(450), fc.nat(2300)),
      fc.uniqueArray(givenDoseArbitrary, {
        selector: ({ doseReference }) => doseReference,
      }),
      (birthDate, ageDays, givenDoses) => {
        const today = addDays(birthDate, ageDays);
        const records = givenDoses.map(({ doseReference, daysAgo }) =>
          buildVaccinationRecord(NEWBORN.id, {
            ...doseReference,
            date: addDays(today, -Math.min(daysAgo, ageDays)),
          }),
        );
        const reminders = buildFamilyReminders(
          { profile: [{ ...NEWBORN, birthDate }], vaccinationRecord: records },
          { now: getLocalTimestamp(today, 8) },
        );
        const violations = vaccines.flatMap(vaccine =>
          reminders
            .filter(({ itemId }) => itemId === vaccine.id)
            .flatMap(reminder =>
              findViolations(reminder, vaccine, birthDate, records),
            ),
        );
        expect(violations).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
