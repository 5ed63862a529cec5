import {
  filterEntries,
  hasEntryContent,
  isMonthGroupStart,
  sortNewestFirst,
} from '../../src/domain/diary';
import {
  getSuggestedMilestones,
  toggleLine,
} from '../../src/domain/milestones';
import type { DiaryEntry } from '../../src/types/records';
import { buildDiaryEntry } from '../support/factories';

function buildEntry(overrides: Partial<DiaryEntry>) {
  return buildDiaryEntry('child', overrides);
}

test('editing an entry does not change its order within a date', () => {
  const entries = [
    buildEntry({ id: '1', updatedAt: '2027-01-09T00:00:00.000Z' }),
    buildEntry({ id: '2', updatedAt: '2027-01-02T00:00:00.000Z' }),
  ];
  expect(sortNewestFirst(entries).map(({ id }) => id)).toEqual(['2', '1']);
});

test('the same month of another year starts a group', () => {
  expect(
    isMonthGroupStart(
      buildEntry({ date: '2025-03-01' }),
      buildEntry({ date: '2026-03-01' }),
    ),
  ).toBe(true);
});

test('an entry must match both the keyword and the type', () => {
  const entries = [
    buildEntry({ type: 'milestone', text: 'ハイハイした' }),
    buildEntry({ type: 'note', text: 'ハイハイの練習' }),
    buildEntry({ type: 'milestone', text: '寝返りした' }),
  ];
  expect(
    filterEntries(entries, { keyword: 'はいはい', type: 'milestone' }),
  ).toEqual([entries[0]]);
});

test.each([
  [{}, false],
  [{ text: 'a' }, true],
  [{ photoUris: ['a.jpg'] }, true],
  [{ heightCm: 60 }, true],
  [{ weightKg: 6 }, true],
])('hasEntryContent with only %j is %s', (fields, expected) => {
  expect(hasEntryContent(buildEntry({ text: '', ...fields }))).toBe(expected);
});

describe('milestone suggestions', () => {
  test('every age up to eight years has between 3 and 8', () => {
    const counts = Array.from(
      { length: 97 },
      (_, ageMonths) => getSuggestedMilestones(ageMonths).length,
    );
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
    expect(Math.max(...counts)).toBeLessThanOrEqual(8);
  });

  test.each([
    ['', 'Sat up'],
    ['At home', 'At home\nSat up'],
    ['Sat up\nAt home', 'At home'],
    ['Sat up at home', 'Sat up at home\nSat up'],
  ])('toggling "Sat up" in %j gives %j', (text, expectedText) => {
    expect(toggleLine(text, 'Sat up')).toBe(expectedText);
  });
});
