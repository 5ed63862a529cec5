import { getEarliestDoseDate } from '../../../src/domain/vaccines/earliestDoseDate';
import type { VaccinationRecord } from '../../../src/types/records';
import {
  buildDoseRecord,
  CHILD,
  getDateAtAge,
  getScheduledDose,
  VACCINES,
} from '../../support/vaccineFixtures';

function getEarliestDate(
  vaccineId: string,
  doseIndex: number,
  records: VaccinationRecord[],
  givenDate?: string,
) {
  const { vaccine, dose } = getScheduledDose(vaccineId, doseIndex, {
    ageDays: 0,
  });
  const context = { birthDate: CHILD.birthDate, records, vaccines: VACCINES };
  return getEarliestDoseDate(vaccine, dose, context, givenDate);
}

describe('getEarliestDoseDate', () => {
  test('is the minimum age without records', () => {
    expect(getEarliestDate('pneumococcal', 2, [])).toEqual({
      date: getDateAtAge(90),
      reason: 'minimumAge',
    });
  });

  test('keeps the interval after a late previous dose', () => {
    const record = buildDoseRecord('pneumococcal', 1, 80);
    expect(getEarliestDate('pneumococcal', 2, [record])).toEqual({
      date: getDateAtAge(108),
      reason: 'doseInterval',
      record,
      intervalDays: 28,
    });
  });

  test('keeps the minimum age when the interval ends before it', () => {
    const records = [buildDoseRecord('pneumococcal', 3, 120)];
    expect(getEarliestDate('pneumococcal', 4, records).date).toBe(
      getDateAtAge(366),
    );
  });

  test('keeps the interval after the first dose', () => {
    const records = [
      buildDoseRecord('hepatitis_b', 1, 100),
      buildDoseRecord('hepatitis_b', 2, 128),
    ];
    expect(getEarliestDate('hepatitis_b', 3, records)).toMatchObject({
      date: getDateAtAge(240),
      record: records[0],
    });
  });

  test('adds up the intervals across an unrecorded dose', () => {
    const records = [buildDoseRecord('pneumococcal', 1, 100)];
    expect(getEarliestDate('pneumococcal', 3, records).date).toBe(
      getDateAtAge(156),
    );
  });

  test('keeps the interval after an earlier dose that was dated last', () => {
    const records = [
      buildDoseRecord('pneumococcal', 2, 90),
      buildDoseRecord('pneumococcal', 1, 130),
    ];
    expect(getEarliestDate('pneumococcal', 3, records).date).toBe(
      getDateAtAge(158),
    );
  });

  test('ignores the record of the dose itself', () => {
    const records = [buildDoseRecord('varicella', 1, 400)];
    expect(getEarliestDate('varicella', 1, records).reason).toBe('minimumAge');
  });
});

describe('the interval between injected live vaccines', () => {
  const records = [buildDoseRecord('mr', 1, 370)];

  test('is 28 days', () => {
    expect(getEarliestDate('varicella', 1, records)).toMatchObject({
      date: getDateAtAge(398),
      reason: 'liveVaccineInterval',
    });
  });

  test.each([
    [369, 'minimumAge'],
    [370, 'minimumAge'],
    [371, 'liveVaccineInterval'],
  ])(
    'for a dose given on day %i, with the other on day 370, gives the reason %s',
    (ageDays, expectedReason) => {
      expect(
        getEarliestDate('varicella', 1, records, getDateAtAge(ageDays)).reason,
      ).toBe(expectedReason);
    },
  );

  test('also follows a later dose of the same vaccine', () => {
    const laterDoseRecords = [buildDoseRecord('varicella', 2, 600)];
    expect(getEarliestDate('varicella', 1, laterDoseRecords).date).toBe(
      getDateAtAge(628),
    );
  });

  test('does not delay an inactivated vaccine', () => {
    expect(getEarliestDate('pneumococcal', 4, records).reason).toBe(
      'minimumAge',
    );
  });

  test('does not follow an oral vaccine', () => {
    expect(
      getEarliestDate('bcg', 1, [buildDoseRecord('rotavirus_rv1', 2, 150)])
        .reason,
    ).toBe('minimumAge');
  });
});
