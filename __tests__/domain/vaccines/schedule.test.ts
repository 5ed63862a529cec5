import { getNextSeasonDate } from '../../../src/domain/vaccines/season';
import {
  buildDoseRecord,
  buildSchedule,
  getDateAtAge,
  getScheduledDose,
  type ScheduleOptions,
} from '../../support/vaccineFixtures';

describe('targetDate', () => {
  test('is the recommended date when nothing delays the dose', () => {
    expect(getScheduledDose('dpt_ipv_hib', 2, { ageDays: 0 }).targetDate).toBe(
      getDateAtAge(90),
    );
  });

  test('is the earliest date when that is later', () => {
    const records = [buildDoseRecord('dpt_ipv_hib', 1, 85)];
    expect(
      getScheduledDose('dpt_ipv_hib', 2, { ageDays: 85, records }).targetDate,
    ).toBe(getDateAtAge(106));
  });

  test('follows a previous dose that a live vaccine postponed', () => {
    const records = [buildDoseRecord('mr', 1, 540)];
    expect(
      getScheduledDose('varicella', 2, { ageDays: 540, records }).targetDate,
    ).toBe(getDateAtAge(540 + 28 + 92));
  });

  test('stays past for an unstarted series that was overdue before a live vaccine', () => {
    const records = [buildDoseRecord('mr', 2, 2000)];
    expect(
      getScheduledDose('bcg', 1, { ageDays: 2000, records }).targetDate,
    ).toBe(getDateAtAge(153));
  });

  test('follows a live vaccine for an overdue dose of a started series', () => {
    const records = [
      buildDoseRecord('varicella', 1, 1900),
      buildDoseRecord('mr', 2, 1980),
    ];
    expect(
      getScheduledDose('varicella', 2, { ageDays: 1980, records }).targetDate,
    ).toBe(getDateAtAge(2008));
  });
});

describe('isRemindable', () => {
  test('is false for a recorded dose', () => {
    const records = [buildDoseRecord('bcg', 1, 153)];
    expect(
      getScheduledDose('bcg', 1, { ageDays: 160, records }).isRemindable,
    ).toBe(false);
  });

  test('is false for a dose before a recorded one', () => {
    const records = [buildDoseRecord('hepatitis_b', 2, 90)];
    expect(
      getScheduledDose('hepatitis_b', 1, { ageDays: 90, records }).isRemindable,
    ).toBe(false);
  });

  test('is not affected by a sibling’s record', () => {
    const records = [{ ...buildDoseRecord('bcg', 1, 153), childId: 'sibling' }];
    expect(
      getScheduledDose('bcg', 1, { ageDays: 160, records }).isRemindable,
    ).toBe(true);
  });

  test('is false for an exempt vaccine', () => {
    expect(
      getScheduledDose('bcg', 1, { ageDays: 160, exemptVaccineIds: ['bcg'] })
        .isRemindable,
    ).toBe(false);
  });

  test('is true for an overdue dose that allows catch-up', () => {
    expect(getScheduledDose('bcg', 1, { ageDays: 400 })).toMatchObject({
      state: 'overdue',
      isRemindable: true,
    });
  });
});

describe('a vaccine without catch-up', () => {
  test('is remindable on its last day', () => {
    expect(
      getScheduledDose('rotavirus_rv1', 1, { ageDays: 104 }).isRemindable,
    ).toBe(true);
  });

  test.each([1, 2])(
    'ends dose %i the day after the first dose closes',
    doseIndex => {
      expect(
        getScheduledDose('rotavirus_rv1', doseIndex, { ageDays: 105 }),
      ).toMatchObject({
        hasPeriodEnded: true,
        isRemindable: false,
      });
    },
  );

  test('continues after a first dose given in time', () => {
    const records = [buildDoseRecord('rotavirus_rv1', 1, 100)];
    expect(
      getScheduledDose('rotavirus_rv1', 2, { ageDays: 130, records })
        .isRemindable,
    ).toBe(true);
  });

  test('continues when only the second dose is recorded', () => {
    const records = [buildDoseRecord('rotavirus_rv5', 2, 95)];
    expect(
      getScheduledDose('rotavirus_rv5', 3, { ageDays: 123, records })
        .isRemindable,
    ).toBe(true);
  });

  test('ends when the interval runs past the last day', () => {
    const records = [buildDoseRecord('rotavirus_rv1', 1, 150)];
    expect(
      getScheduledDose('rotavirus_rv1', 2, { ageDays: 150, records })
        .hasPeriodEnded,
    ).toBe(true);
  });

  test('is not remindable for a date after an unrecorded first dose closes', () => {
    const options = { ageDays: 60, exemptVaccineIds: ['rotavirus_rv1'] };
    expect(getScheduledDose('rotavirus_rv5', 3, options).isRemindable).toBe(
      false,
    );
  });
});

describe('an alternative group', () => {
  function getIsCountedById(options: Omit<ScheduleOptions, 'ageDays'>) {
    return Object.fromEntries(
      buildSchedule({ ageDays: 95, ...options })
        .filter(({ vaccine }) => vaccine.alternativeGroup === 'rotavirus')
        .map(({ vaccine, isCounted }) => [vaccine.id, isCounted]),
    );
  }

  test('counts only its first vaccine while it has no record', () => {
    expect(getIsCountedById({})).toEqual({
      rotavirus_rv1: true,
      rotavirus_rv5: false,
    });
  });

  test('hides the other vaccines once one has a record', () => {
    const records = [buildDoseRecord('rotavirus_rv5', 1, 62)];
    expect(getIsCountedById({ records })).toEqual({ rotavirus_rv5: true });
  });

  test('counts the next vaccine when the first is exempt', () => {
    expect(getIsCountedById({ exemptVaccineIds: ['rotavirus_rv1'] })).toEqual({
      rotavirus_rv1: false,
      rotavirus_rv5: true,
    });
  });

  test('counts the vaccine given last when both have a record', () => {
    const records = [
      buildDoseRecord('rotavirus_rv1', 1, 62),
      buildDoseRecord('rotavirus_rv5', 2, 90),
    ];
    expect(getIsCountedById({ records })).toEqual({
      rotavirus_rv1: false,
      rotavirus_rv5: true,
    });
  });
});

describe('a seasonal vaccine', () => {
  test.each([
    [1, '2026-10-01'],
    [2, '2026-10-15'],
  ])('moves dose %i from the summer to %s', (doseIndex, expectedDate) => {
    expect(
      getScheduledDose('influenza_injected', doseIndex, { ageDays: 0 })
        .targetDate,
    ).toBe(expectedDate);
  });

  test.each([
    ['2026-09-30', '2026-10-01'],
    ['2026-12-31', '2026-12-31'],
    ['2027-01-31', '2027-10-01'],
  ])('is next in season from %s on %s', (date, expectedDate) => {
    const { vaccine } = getScheduledDose('influenza_injected', 1, {
      ageDays: 0,
    });
    expect(getNextSeasonDate(vaccine, date)).toBe(expectedDate);
  });
});
