import {
  getDoseStatus,
  getNextDose,
  getRoutineProgress,
  sortByUrgency,
} from '../../../src/domain/vaccines/doseStatus';
import {
  buildDoseRecord,
  buildSchedule,
  getDateAtAge,
  getScheduledDose,
  type ScheduleOptions,
} from '../../support/vaccineFixtures';

describe('getDoseStatus', () => {
  const records = [
    buildDoseRecord('dpt_ipv_hib', 1, 85),
    buildDoseRecord('hepatitis_b', 2, 85),
  ];

  test.each([
    ['dpt_ipv_hib', 1, 85, 'done'],
    ['dpt_ipv_hib', 2, 105, 'beforeEarliestDate'],
    ['dpt_ipv_hib', 2, 106, 'due'],
    ['hepatitis_b', 1, 85, 'unrecorded'],
    ['bcg', 1, 0, 'beforeTargetDate'],
    ['bcg', 1, 365, 'overdue'],
    ['mr', 1, 365, 'upcoming'],
    ['rotavirus_rv1', 1, 105, 'periodEnded'],
    ['influenza_injected', 1, 400, 'outOfSeason'],
  ])(
    '%s dose %i on day %i is %s',
    (vaccineId, doseIndex, ageDays, expectedStatus) => {
      const dose = getScheduledDose(vaccineId, doseIndex, { ageDays, records });
      expect(getDoseStatus(dose, getDateAtAge(ageDays))).toBe(expectedStatus);
    },
  );
});

describe('getNextDose', () => {
  test.each([
    [[], 1],
    [[2], 3],
    [[1, 3], 2],
    [[1, 2, 3], undefined],
  ])(
    'with the doses %j of three recorded is %s',
    (doseIndexes, expectedIndex) => {
      const records = doseIndexes.map(index =>
        buildDoseRecord('hepatitis_b', index, index * 80),
      );
      const nextIndexes = buildSchedule({ ageDays: 300, records })
        .filter(({ vaccine }) => vaccine.id === 'hepatitis_b')
        .map(scheduled => getNextDose(scheduled)?.dose.index);
      expect(nextIndexes).toStrictEqual([expectedIndex]);
    },
  );
});

describe('getRoutineProgress', () => {
  function getProgress(options: ScheduleOptions) {
    return getRoutineProgress(
      buildSchedule(options),
      getDateAtAge(options.ageDays),
    );
  }

  test('counts nothing as due now at birth', () => {
    expect(getProgress({ ageDays: 0 })).toEqual({
      doneCount: 0,
      totalCount: 21,
      dueNowCount: 0,
    });
  });

  test('counts the two rotavirus products as one', () => {
    expect(getProgress({ ageDays: 62 }).dueNowCount).toBe(4);
  });

  test('does not count a dose before its earliest date as due now', () => {
    const records = [buildDoseRecord('dpt_ipv_hib', 1, 95)];
    expect(getProgress({ ageDays: 100, records }).dueNowCount).toBe(3);
  });

  test('does not count a dose before a recorded one as due now', () => {
    const records = [buildDoseRecord('rotavirus_rv1', 2, 95)];
    expect(getProgress({ ageDays: 100, records }).dueNowCount).toBe(3);
  });

  test('keeps only the recorded doses of an exempt vaccine', () => {
    const records = [buildDoseRecord('pneumococcal', 1, 62)];
    expect(
      getProgress({ ageDays: 70, records, exemptVaccineIds: ['pneumococcal'] }),
    ).toMatchObject({
      doneCount: 1,
      totalCount: 18,
    });
  });
});

test('sortByUrgency orders due, ahead, ended, completed and exempt vaccines', () => {
  const expectedIds = [
    'dpt_ipv_hib',
    'mr',
    'rotavirus_rv1',
    'bcg',
    'hepatitis_b',
  ];
  const schedule = buildSchedule({
    ageDays: 160,
    records: [buildDoseRecord('bcg', 1, 155)],
    exemptVaccineIds: ['hepatitis_b'],
  }).filter(({ vaccine }) => expectedIds.includes(vaccine.id));
  expect(
    sortByUrgency(schedule, getDateAtAge(160)).map(({ vaccine }) => vaccine.id),
  ).toEqual(expectedIds);
});
