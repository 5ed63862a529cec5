import fc from 'fast-check';

import { REFERENCE_CONTENT } from '../../dev/sampleContent/referenceContent';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getMonth,
  toLocalDate,
} from '../../src/domain/calendarDate';
import { createEmptyCollections } from '../../src/domain/records';
import {
  buildReminders,
  type ReminderInput,
} from '../../src/domain/reminders/buildReminders';
import { groupReminders } from '../../src/domain/reminders/reminderGroups';
import type { Vaccine } from '../../src/types/feed';
import type {
  RecordCollections,
  VaccinationRecord,
} from '../../src/types/records';
import type { Reminder } from '../../src/types/reminders';
import {
  buildChild,
  buildEvent,
  buildPregnancy,
  buildVaccinationRecord,
} from '../support/factories';
import { buildSavedRecord } from '../support/notifications';

const { vaccines, checkups } = REFERENCE_CONTENT;
const child = buildChild({ birthDate: '2027-01-01' });

function getTime(date: string, hour: number) {
  return toLocalDate(date, hour).getTime();
}

function buildFamilyReminders(
  records: Partial<RecordCollections> = {},
  overrides: Partial<ReminderInput> = {},
) {
  return buildReminders({
    records: { ...createEmptyCollections(), profile: [child], ...records },
    feed: { vaccines, checkups, events: [] },
    settings: { remindersOn: true, reminderHour: 9 },
    language: 'en',
    cityUtcOffsetMinutes: 540,
    now: getTime('2027-01-12', 12),
    previousReminders: [],
    ...overrides,
  });
}

function getFireDates(reminders: Reminder[], itemId: string, index?: number) {
  return reminders
    .filter(reminder => reminder.itemId === itemId)
    .filter(({ doseIndex }) => index === undefined || doseIndex === index)
    .map(({ fireDate }) => fireDate);
}

function recordDose(vaccineId: string, doseIndex: number, date: string) {
  return {
    vaccinationRecord: [
      buildVaccinationRecord(child.id, { vaccineId, doseIndex, date }),
    ],
  };
}

describe('vaccines', () => {
  test('a dose fires 7 days before its recommended age and on the day', () => {
    expect(getFireDates(buildFamilyReminders(), 'bcg')).toEqual([
      '2027-05-27',
      '2027-06-03',
    ]);
  });

  test('a recorded dose has no reminder', () => {
    const reminders = buildFamilyReminders(recordDose('bcg', 1, '2027-01-10'));
    expect(getFireDates(reminders, 'bcg')).toEqual([]);
  });

  test('a vaccine marked "Not needed" has no reminder', () => {
    const reminders = buildFamilyReminders({
      vaccineExemption: [{ id: 'exempt', childId: child.id, vaccineId: 'bcg' }],
    });
    expect(getFireDates(reminders, 'bcg')).toEqual([]);
  });

  test.each([
    ['rotavirus_rv1', {}],
    ['rotavirus_rv5', recordDose('rotavirus_rv5', 1, '2027-03-04')],
  ])('of the alternatives only %s reminds', (expectedId, records) => {
    const ids = buildFamilyReminders(records)
      .map(({ itemId }) => itemId)
      .filter(id => id.startsWith('rotavirus'));
    expect(new Set(ids)).toEqual(new Set([expectedId]));
  });

  test('a late dose postpones the reminders of the next one', () => {
    const reminders = buildFamilyReminders(
      recordDose('pneumococcal', 1, '2027-03-30'),
    );
    expect(getFireDates(reminders, 'pneumococcal', 2)).toEqual([
      '2027-04-20',
      '2027-04-27',
    ]);
  });

  test('a seasonal vaccine first reminds when its season opens', () => {
    expect(
      getFireDates(buildFamilyReminders(), 'influenza_injected', 1),
    ).toEqual(['2027-10-01']);
  });
});

describe('safe dates', () => {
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
            buildVaccinationRecord(child.id, {
              ...doseReference,
              date: addDays(today, -Math.min(daysAgo, ageDays)),
            }),
          );
          const reminders = buildFamilyReminders(
            { profile: [{ ...child, birthDate }], vaccinationRecord: records },
            { now: getTime(today, 8) },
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
});

describe('checkups', () => {
  test('a checkup fires on the day that the child reaches its age', () => {
    expect(getFireDates(buildFamilyReminders(), 'checkup_4m')).toEqual([
      '2027-05-01',
    ]);
  });

  test('a recorded checkup has no reminder', () => {
    const record = {
      id: 'checkup',
      childId: child.id,
      checkupId: 'checkup_4m',
      checkupName: '4-month checkup',
      date: '2027-01-10',
    };
    const reminders = buildFamilyReminders({ checkupRecord: [record] });
    expect(getFireDates(reminders, 'checkup_4m')).toEqual([]);
  });
});

test('only a saved event reminds, on the day before', () => {
  const start = new Date(getTime('2027-01-20', 10)).toISOString();
  const savedEvent = buildEvent({ start });
  const reminders = buildFamilyReminders(
    { profile: [], savedItem: [buildSavedRecord('events', savedEvent.id)] },
    {
      feed: { vaccines, checkups, events: [savedEvent, buildEvent({ start })] },
    },
  );
  expect(reminders).toMatchObject([
    { itemId: savedEvent.id, fireAt: getTime('2027-01-19', 9) },
  ]);
});

test('a pregnancy has no reminder', () => {
  expect(buildFamilyReminders({ profile: [buildPregnancy()] })).toEqual([]);
});

test('twins get one group each for the doses of one day', () => {
  const twin = buildChild({ birthDate: child.birthDate });
  const groups = groupReminders(
    buildFamilyReminders({ profile: [child, twin] }).filter(
      ({ fireDate }) => fireDate === '2027-03-04',
    ),
  );
  expect(groups.map(group => [group[0].childId, group.length])).toEqual([
    [child.id, 4],
    [twin.id, 4],
  ]);
});

describe('the state of a reminder on 1 May', () => {
  const fireAt = getTime('2027-05-01', 9);
  const noon = getTime('2027-05-01', 12);

  function rebuildAt(
    now: number,
    previousReminders: Reminder[],
    settings = { remindersOn: true, reminderHour: 9 },
  ) {
    return buildFamilyReminders(
      {},
      { now, previousReminders, settings },
    ).filter(({ itemId }) => itemId === 'checkup_4m');
  }

  const scheduled = rebuildAt(fireAt - DAY_MS, []);
  const delivered = rebuildAt(noon, scheduled);
  const eveningSettings = { remindersOn: true, reminderHour: 18 };
  const offSettings = { remindersOn: false, reminderHour: 9 };

  test('it fires at reminderHour', () => {
    expect(
      rebuildAt(fireAt - DAY_MS, scheduled, eveningSettings),
    ).toMatchObject([
      { state: 'scheduled', fireAt: getTime('2027-05-01', 18) },
    ]);
  });

  test('it is skipped when its time passed before it was scheduled', () => {
    expect(rebuildAt(fireAt, [])).toEqual([]);
  });

  test('it is delivered once its time has passed', () => {
    expect(delivered).toMatchObject([{ state: 'delivered', fireAt }]);
  });

  test.each(['delivered', 'dismissed'] as const)(
    '%s survives a rebuild',
    state => {
      const previous = delivered.map(reminder => ({ ...reminder, state }));
      expect(rebuildAt(noon + DAY_MS, previous)).toEqual(previous);
    },
  );

  test('a later reminderHour does not repeat it', () => {
    expect(rebuildAt(noon, delivered, eveningSettings)).toEqual(delivered);
  });

  test('an earlier reminderHour that has passed delivers it', () => {
    const evening = rebuildAt(noon, [], eveningSettings);
    expect(rebuildAt(noon, evening)).toEqual(delivered);
  });

  test('switching reminders off removes it while scheduled', () => {
    expect(rebuildAt(fireAt - 1, scheduled, offSettings)).toEqual([]);
  });

  test('switching reminders off keeps it once delivered', () => {
    expect(rebuildAt(noon, delivered, offSettings)).toEqual(delivered);
  });

  test('a clock set back by hours does not repeat it', () => {
    expect(rebuildAt(getTime('2027-05-01', 6), delivered)).toEqual(delivered);
  });

  test('a clock set back by weeks schedules it again', () => {
    expect(rebuildAt(fireAt - 21 * DAY_MS, delivered)).toEqual(scheduled);
  });
});
