import fc from 'fast-check';

import {
  searchFacilities,
  searchPlaces,
  searchSystems,
} from '../../src/domain/feedSearch';
import { splitByMatches } from '../../src/domain/search';
import { buildFacility, buildSystem } from '../support/factories';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const characterLists = fc.array(
  fc.constantFrom(...'ぱパはｻ児童aＡ1 .*(\\[😀', 'ﾊﾟ'),
  { maxLength: 12 },
);

function isFound(title: string, keyword: string) {
  return (
    searchSystems([buildSystem({ title, summary: '' })], keyword).length === 1
  );
}

describe('keyword search', () => {
  test.each([
    ['Child Allowance', 'aLLOW'],
    ['ＢＣＧ接種', 'bcg'],
    ['パパ教室', 'ぱぱ'],
    ['どんぐり', 'ﾄﾞﾝｸﾞﾘ'],
    ['児童手当の申請', '申請\u3000児童'],
    ['Any title', '  '],
  ])('finds %j by %j', (title, keyword) => {
    expect(isFound(title, keyword)).toBe(true);
  });

  test.each([
    ['パパ教室', 'ハハ'],
    ['ハハの会', 'パパ'],
    ['児童手当', '児童 医療'],
    ['abc', 'a.c'],
  ])('does not find %j by %j', (title, keyword) => {
    expect(isFound(title, keyword)).toBe(false);
  });

  test('searches the base text and its translation together', () => {
    const system = buildSystem({
      title: '児童手当',
      translations: { en: { title: 'Child allowance' } },
    });
    expect(searchSystems([system], '手当 allowance')).toEqual([system]);
  });

  test('finds a text by any of its substrings', () => {
    fc.assert(
      fc.property(
        characterLists,
        fc.nat(12),
        fc.nat(12),
        (characters, start, length) => {
          expect(
            isFound(
              characters.join(''),
              characters.slice(start, start + length).join(''),
            ),
          ).toBe(true);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitByMatches', () => {
  test('marks a match in the text as it was written', () => {
    expect(splitByMatches('新米ﾊﾟﾊﾟ教室', 'ぱぱ')).toEqual([
      { text: '新米', isMatch: false },
      { text: 'ﾊﾟﾊﾟ', isMatch: true },
      { text: '教室', isMatch: false },
    ]);
  });

  test('never changes the text', () => {
    fc.assert(
      fc.property(characterLists, characterLists, (characters, keyword) => {
        const segments = splitByMatches(
          characters.join(''),
          keyword.slice(0, 2).join(''),
        );
        expect(segments.map(({ text }) => text).join('')).toBe(
          characters.join(''),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('facilities', () => {
  const FACILITIES = [
    buildFacility({
      name: 'Library',
      category: 'public',
      amenities: ['nursing'],
    }),
    buildFacility({
      name: 'Station',
      category: 'public',
      amenities: ['diaper'],
    }),
    buildFacility({ name: 'Sakura', category: 'kindergarten', amenities: [] }),
  ];

  test.each([
    ['授乳室', 'Library'],
    ['nursing room', 'Library'],
    ['オムツ', 'Station'],
    ['nappy', 'Station'],
    ['幼稚園', 'Sakura'],
  ])('%j finds %s by its category or amenity', (keyword, expectedName) => {
    expect(searchFacilities(FACILITIES, keyword)).toMatchObject([
      { name: expectedName },
    ]);
  });

  test('the map’s search also matches an amenity', () => {
    const places = FACILITIES.map(item => ({
      dataset: 'facilities' as const,
      item,
    }));
    expect(searchPlaces(places, '授乳')).toMatchObject([
      { item: { name: 'Library' } },
    ]);
  });
});
