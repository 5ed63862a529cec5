import { REFERENCE_CONTENT } from '../../dev/sampleContent/referenceContent';
import { buildCheckupSchedule } from '../../src/domain/checkups';
import {
  getCheckupStatus,
  getDueNotices,
  getOlderDoses,
  type ChildSchedule,
} from '../../src/domain/dueNotices';
import { buildChild } from '../support/factories';
import {
  buildDoseRecord,
  buildSchedule,
  CHILD,
  getDateAtAge,
  type ScheduleOptions,
} from '../support/vaccineFixtures';

const { checkups: CHECKUPS } = REFERENCE_CONTENT;

function buildChildSchedule(options: ScheduleOptions): ChildSchedule {
  return {
    child: CHILD,
    vaccines: buildSchedule(options),
    checkups: buildCheckupSchedule(CHILD, CHECKUPS, []),
  };
}

function getNoticeIds(schedules: ChildSchedule[], ageDays: number) {
  return getDueNotices(schedules, getDateAtAge(ageDays)).map(notice =>
    notice.kind === 'vaccine'
      ? `${notice.vaccine.id}/${notice.dose.index}`
      : notice.checkup.id,
  );
}

function getChildNoticeIds(options: ScheduleOptions) {
  return getNoticeIds([buildChildSchedule(options)], options.ageDays);
}

describe('getDueNotices', () => {
  test('returns the three soonest, with one vaccine of a group', () => {
    expect(getChildNoticeIds({ ageDays: 0 })).toEqual([
      'rotavirus_rv1/1',
      'hepatitis_b/1',
      'pneumococcal/1',
    ]);
  });

  test('keeps a dose that is 30 days past', () => {
    expect(getChildNoticeIds({ ageDays: 92 })).toContain('hepatitis_b/1');
  });

  test('leaves out a dose that is 31 days past, and the doses after it', () => {
    expect(getChildNoticeIds({ ageDays: 93 })).toEqual([
      'checkup_4m',
      'bcg/1',
      'influenza_injected/1',
    ]);
  });

  test('keeps a dose that a late previous dose postponed', () => {
    const records = [buildDoseRecord('dpt_ipv_hib', 1, 190)];
    expect(getChildNoticeIds({ ageDays: 190, records })[0]).toBe(
      'dpt_ipv_hib/2',
    );
  });

  test('leaves out a dose before a recorded one', () => {
    const records = [buildDoseRecord('rotavirus_rv1', 2, 90)];
    expect(getChildNoticeIds({ ageDays: 90, records })).not.toContain(
      'rotavirus_rv1/1',
    );
  });

  test('leaves out an exempt vaccine', () => {
    expect(
      getChildNoticeIds({ ageDays: 150, exemptVaccineIds: ['bcg'] }),
    ).not.toContain('bcg/1');
  });

  test('merges siblings by date', () => {
    const sibling = buildChild({ birthDate: '2023-05-20' });
    const siblingSchedule = {
      child: sibling,
      vaccines: [],
      checkups: buildCheckupSchedule(sibling, CHECKUPS, []),
    };
    expect(
      getNoticeIds(
        [buildChildSchedule({ ageDays: 100 }), siblingSchedule],
        100,
      ),
    ).toEqual(['checkup_4m', 'checkup_36m', 'bcg/1']);
  });
});

describe('getOlderDoses', () => {
  test.each([
    ['nothing at 30 days past', 92, 0],
    ['the first doses at 31 days past', 93, 4],
    ['no dose whose period has ended', 105, 3],
    ['no voluntary dose', 400, 14],
  ])('counts %s', (_description, ageDays, expectedCount) => {
    expect(
      getOlderDoses([buildChildSchedule({ ageDays })], getDateAtAge(ageDays))
        .doseCount,
    ).toBe(expectedCount);
  });

  test('counts a dose before a recorded one', () => {
    const records = [buildDoseRecord('rotavirus_rv1', 2, 90)];
    const schedule = buildChildSchedule({ ageDays: 90, records });
    expect(getOlderDoses([schedule], getDateAtAge(90)).doseCount).toBe(1);
  });
});

describe('a checkup', () => {
  const child = buildChild({ birthDate: '2026-10-31' });
  const schedule = buildCheckupSchedule(child, CHECKUPS.slice(0, 1), []);

  test('falls on the last day of a month that lacks the birth day', () => {
    expect(schedule).toMatchObject([{ targetDate: '2027-02-28' }]);
  });

  test.each([
    ['2027-02-27', 'upcoming'],
    ['2027-02-28', 'now'],
    ['2027-03-30', 'now'],
    ['2027-03-31', 'unrecorded'],
  ])('on %s is %s', (today, expectedStatus) => {
    expect(schedule.map(checkup => getCheckupStatus(checkup, today))).toEqual([
      expectedStatus,
    ]);
  });
});
