import { describe, expect, test } from 'vitest';

import { useDatabase } from '../support/database.js';
import {
  buildEvent,
  buildFacility,
  buildSystem,
  buildVaccine,
} from '../support/factories.js';
import { listStoredItems, publishItems } from '../support/publishing.js';

useDatabase();

describe.each([undefined, null])('a field that is %s', value => {
  test.each([
    ['systems', 'eligibility', '', buildSystem],
    ['systems', 'howToApply', '', buildSystem],
    ['systems', 'url', undefined, buildSystem],
    ['events', 'description', '', buildEvent],
    ['events', 'ageBands', [], buildEvent],
    ['events', 'isAllDay', false, buildEvent],
    ['events', 'capacity', undefined, buildEvent],
    ['facilities', 'phoneVisible', false, buildFacility],
  ] as const)(
    'in %s, %s is %j',
    async (dataset, field, expected, buildItem) => {
      await publishItems(dataset, [buildItem({ [field]: value })]);
      expect(await listStoredItems(dataset)).toEqual([
        buildItem({ [field]: expected }),
      ]);
    },
  );
});

test('a null field of a dose is absent', async () => {
  const dose = { index: 1, minAgeDays: 0, recAgeDays: 153 };
  await publishItems('vaccines', [
    buildVaccine({ doses: [{ ...dose, maxAgeDays: null }] }),
  ]);
  expect((await listStoredItems('vaccines'))[0]?.doses).toEqual([dose]);
});

test('a repeated value in a list is stored once', async () => {
  await publishItems('facilities', [
    buildFacility({ amenities: ['diaper', 'diaper'] }),
  ]);
  expect(await listStoredItems('facilities')).toMatchObject([
    { amenities: ['diaper'] },
  ]);
});

test.each([
  ['the address', '札幌市北区北1条', 'kita'],
  ['--ward', '本町1', 'chuo'],
])('a missing ward comes from %s', async (_title, address, ward) => {
  await publishItems(
    'facilities',
    [buildFacility({ ward: undefined, address })],
    { ward: 'chuo' },
  );
  expect(await listStoredItems('facilities')).toMatchObject([{ ward }]);
});
