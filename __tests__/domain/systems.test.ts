import {
  DEFAULT_SYSTEM_FILTERS,
  filterSystems,
  sortSystems,
} from '../../src/domain/systems';
import { buildSystem } from '../support/factories';

const family = { wards: ['kita'], ageBands: ['pregnancy', '3-5'] };
const systems = [
  buildSystem({
    id: 'otherWard',
    purposes: ['pregnancy'],
    ageBands: ['3-5'],
    wards: ['chuo'],
  }),
  buildSystem({ id: 'otherAge', purposes: ['health'], ageBands: ['0'] }),
  buildSystem({
    id: 'citywide',
    purposes: ['childcare'],
    ageBands: ['pregnancy'],
  }),
  buildSystem({
    id: 'local',
    purposes: ['money'],
    ageBands: ['1-2', '3-5'],
    wards: ['kita'],
  }),
];

test('"my children" uses the union of the family’s age bands', () => {
  const matches = filterSystems(
    systems,
    { ...DEFAULT_SYSTEM_FILTERS, isForMyChildren: true },
    family,
  );
  expect(matches.map(({ id }) => id)).toEqual([
    'otherWard',
    'citywide',
    'local',
  ]);
});

test('several purposes match any of them', () => {
  const matches = filterSystems(
    systems,
    { ...DEFAULT_SYSTEM_FILTERS, purposes: ['money', 'health'] },
    family,
  );
  expect(matches.map(({ id }) => id)).toEqual(['otherAge', 'local']);
});

test.each([
  ['bestMatch', ['local', 'citywide', 'otherAge', 'otherWard']],
  ['purpose', ['local', 'otherAge', 'citywide', 'otherWard']],
  ['age', ['citywide', 'otherAge', 'local', 'otherWard']],
  ['ward', ['otherWard', 'local', 'otherAge', 'citywide']],
])('sorts by %s', (sortOrder, expectedIds) => {
  expect(
    sortSystems(systems, sortOrder, family, ['chuo', 'kita']).map(
      ({ id }) => id,
    ),
  ).toEqual(expectedIds);
});
