import { REFERENCE_CONTENT } from '../../../dev/sampleContent/referenceContent';
import { groupReminders } from '../../../src/domain/reminders/reminderGroups';
import type { Reminder } from '../../../src/types/reminders';
import {
  buildChild,
  buildEvent,
  buildPregnancy,
  buildVaccinationRecord,
} from '../../support/factories';
import { buildSavedRecord } from '../../support/notifications';
import {
  buildFamilyReminders,
  getLocalTimestamp,
  NEWBORN,
} from '../../support/reminderFixtures';

const { vaccines, checkups } = REFERENCE_CONTENT;

function getFireDates(reminders: Reminder[], itemId: string, index?: number) {
  return reminders
    .filter(reminder => reminder.itemId === itemId)
    .filter(({ doseIndex }) => index === undefined || doseIndex === index)
    .map(({ fireDate }) => fireDate);
}

function buildDoseRecords(vaccineId: string, doseIndex: number, date: string) {
  return {
    vaccinationRecord: [
      buildVaccinationRecord(NEWBORN.id, { vaccineId, doseIndex, date }),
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
    const reminders = buildFamilyReminders(
      buildDoseRecords('bcg', 1, '2027-01-10'),
    );
    expect(getFireDates(reminders, 'bcg')).toEqual([]);
  });

  test('a vaccine marked "Not needed" has no reminder', () => {
    const reminders = buildFamilyReminders({
      vaccineExemption: [
        { id: 'exempt', childId: NEWBORN.id, vaccineId: 'bcg' },
      ],
    });
    expect(getFireDates(reminders, 'bcg')).toEqual([]);
  });

  test.each([
    ['rotavirus_rv1', {}],
    ['rotavirus_rv5', buildDoseRecords('rotavirus_rv5', 1, '2027-03-04')],
  ])('of the alternatives only %s reminds', (expectedId, records) => {
    const ids = buildFamilyReminders(records)
      .map(({ itemId }) => itemId)
      .filter(id => id.startsWith('rotavirus'));
    expect(new Set(ids)).toEqual(new Set([expectedId]));
  });

  test('a late dose postpones the reminders of the next one', () => {
    const reminders = buildFamilyReminders(
      buildDoseRecords('pneumococcal', 1, '2027-03-30'),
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

describe('checkups', () => {
  test('a checkup fires on the day that the child reaches its age', () => {
    expect(getFireDates(buildFamilyReminders(), 'checkup_4m')).toEqual([
      '2027-05-01',
    ]);
  });

  test('a recorded checkup has no reminder', () => {
    const record = {
      id: 'checkup',
      childId: NEWBORN.id,
      checkupId: 'checkup_4m',
      checkupName: '4-month checkup',
      date: '2027-01-10',
    };
    const reminders = buildFamilyReminders({ checkupRecord: [record] });
    expect(getFireDates(reminders, 'checkup_4m')).toEqual([]);
  });
});

test('only a saved event reminds, on the day before', () => {
  const start = new Date(getLocalTimestamp('2027-01-20', 10)).toISOString();
  const savedEvent = buildEvent({ start });
  const reminders = buildFamilyReminders(
    { profile: [], savedItem: [buildSavedRecord('events', savedEvent.id)] },
    {
      feed: { vaccines, checkups, events: [savedEvent, buildEvent({ start })] },
    },
  );
  expect(reminders).toMatchObject([
    { itemId: savedEvent.id, fireAt: getLocalTimestamp('2027-01-19', 9) },
  ]);
});

test('a pregnancy has no reminder', () => {
  expect(buildFamilyReminders({ profile: [buildPregnancy()] })).toEqual([]);
});

test('twins get one group each for the doses of one day', () => {
  const twin = buildChild({ birthDate: NEWBORN.birthDate });
  const groups = groupReminders(
    buildFamilyReminders({ profile: [NEWBORN, twin] }).filter(
      ({ fireDate }) => fireDate === '2027-03-04',
    ),
  );
  expect(groups.map(group => [group[0].childId, group.length])).toEqual([
    [NEWBORN.id, 4],
    [twin.id, 4],
  ]);
});
