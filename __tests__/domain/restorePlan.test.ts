import fc from 'fast-check';

import { planRecordRestore } from '../../src/domain/backup/restorePlan';
import { addDays } from '../../src/domain/calendarDate';
import { flattenRecords, groupRecords } from '../../src/domain/records';
import type { RecordCollections } from '../../src/types/records';
import {
  buildChild,
  buildDiaryEntry,
  buildPregnancy,
  buildPregWeight,
  buildVaccinationRecord,
} from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';

type Records = Partial<RecordCollections>;

const child = buildChild();

function planRestore(
  backup: Records,
  phone: Records,
  unreadableKeys: string[] = [],
) {
  const plan = planRecordRestore(
    flattenRecords(backup),
    flattenRecords(phone),
    unreadableKeys,
  );
  return {
    added: groupRecords(plan.addedRecords),
    skipCounts: plan.skipCounts,
  };
}

test('an empty phone gets every record', () => {
  expect(planRestore(FULL_FAMILY, {})).toEqual({
    added: FULL_FAMILY,
    skipCounts: {},
  });
});

test('profiles precede their records, whatever the file’s order', () => {
  const records = flattenRecords({
    profile: [child],
    diaryEntry: [buildDiaryEntry(child.id)],
  });
  expect(
    planRecordRestore([...records].reverse(), [], []).addedRecords,
  ).toEqual(records);
});

test('a record with its fields in another order is identical', () => {
  const { id, ...fields } = child;
  const { skipCounts } = planRestore(
    { profile: [child] },
    { profile: [{ ...fields, id }] },
  );
  expect(skipCounts).toEqual({ identical: 1 });
});

test('a record that was edited on the phone is skipped', () => {
  const { skipCounts } = planRestore(
    { profile: [child] },
    { profile: [{ ...child, name: 'Hanako' }] },
  );
  expect(skipCounts).toEqual({ edited: 1 });
});

test.each(['vaccinationRecord', 'vaccineExemption', 'checkupRecord'] as const)(
  'a second %s for the same item is skipped',
  kind => {
    const backup = { [kind]: [{ ...FULL_FAMILY[kind][0], id: 'other-id' }] };
    expect(planRestore(backup, FULL_FAMILY).skipCounts).toEqual({
      alreadyRecorded: 1,
    });
  },
);

test.each([
  ['another dose of a recorded vaccine', { doseIndex: 2 }],
  [
    'a second vaccination entered by name',
    { vaccineId: undefined, doseIndex: undefined },
  ],
])('%s is added', (_description, fields) => {
  const vaccinationRecord = [buildVaccinationRecord('hana', fields)];
  expect(planRestore({ vaccinationRecord }, FULL_FAMILY).added).toMatchObject({
    vaccinationRecord,
  });
});

describe('a pregnancy in the backup', () => {
  const pregnancy = buildPregnancy();
  const backup = {
    profile: [pregnancy],
    pregWeight: [buildPregWeight(pregnancy.id)],
  };

  test('is skipped with its weights when the phone has another', () => {
    const { skipCounts } = planRestore(backup, { profile: [buildPregnancy()] });
    expect(skipCounts).toEqual({ secondPregnancy: 1, noProfile: 1 });
  });

  test('adds its weights to the child that it became on the phone', () => {
    const { added } = planRestore(backup, {
      profile: [buildChild({ id: pregnancy.id })],
    });
    expect(added).toMatchObject({ profile: [], pregWeight: backup.pregWeight });
  });
});

test('a child’s entry is skipped while the phone has the child as a pregnancy', () => {
  const { skipCounts } = planRestore(
    { profile: [child], diaryEntry: [buildDiaryEntry(child.id)] },
    { profile: [buildPregnancy({ id: child.id })] },
  );
  expect(skipCounts).toEqual({ edited: 1, notBorn: 1 });
});

test.each([
  [-1, { beforeBirth: 1 }],
  [0, {}],
])(
  'an entry %i days from the phone’s birth date gives the skip counts %j',
  (dayCount, expectedCounts) => {
    const entry = buildDiaryEntry(child.id, {
      date: addDays(child.birthDate, dayCount),
    });
    expect(
      planRestore({ diaryEntry: [entry] }, { profile: [child] }).skipCounts,
    ).toEqual(expectedCounts);
  },
);

test('a record whose stored value is unreadable is skipped', () => {
  const { skipCounts } = planRestore({ profile: [child] }, {}, [
    `profile:${child.id}`,
  ]);
  expect(skipCounts).toEqual({ unreadableOnPhone: 1 });
});

test('a restored child gets an avatar that no sibling has', () => {
  const { added } = planRestore(
    {
      profile: [
        buildChild({ avatar: 'rabbit' }),
        buildChild({ avatar: 'bear' }),
      ],
    },
    { profile: [buildChild({ avatar: 'rabbit' })] },
  );
  expect(added.profile.map(({ avatar }) => avatar)).toEqual(['cat', 'bear']);
});

test('a second restore adds nothing, whatever the phone and the backup hold', () => {
  const records = flattenRecords({
    ...FULL_FAMILY,
    profile: [...FULL_FAMILY.profile, child, buildPregnancy()],
  });
  const recordSubset = fc.shuffledSubarray(records);
  fc.assert(
    fc.property(recordSubset, recordSubset, (backup, phone) => {
      const { addedRecords } = planRecordRestore(backup, phone, []);
      expect(
        planRecordRestore(backup, [...phone, ...addedRecords], []).addedRecords,
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});
