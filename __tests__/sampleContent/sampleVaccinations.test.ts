import { buildSampleProfiles } from '../../dev/sampleContent/families/sampleProfiles';
import { buildSampleVaccinations } from '../../dev/sampleContent/families/sampleVaccinations';
import { addMonths } from '../../src/domain/calendarDate';
import {
  findDoseRecord,
  getEarliestDoseDate,
} from '../../src/domain/vaccines/earliestDoseDate';
import { VACCINES } from '../support/vaccineFixtures';

const DATES = Array.from({ length: 12 }, (_, index) =>
  addMonths('2027-01-28', index),
);

test.each(DATES)('on %s, no sample dose precedes its earliest date', today => {
  const { preschooler } = buildSampleProfiles(today, 'en');
  const records = buildSampleVaccinations(
    [preschooler],
    today,
    'en',
  ).vaccinationRecord;
  const context = {
    birthDate: preschooler.birthDate,
    records,
    vaccines: VACCINES,
  };
  const earlyDoses = VACCINES.flatMap(vaccine =>
    vaccine.doses.filter(dose => {
      const date = findDoseRecord(records, vaccine, dose)?.date;
      return (
        date && date < getEarliestDoseDate(vaccine, dose, context, date).date
      );
    }),
  );
  expect(earlyDoses).toEqual([]);
});
