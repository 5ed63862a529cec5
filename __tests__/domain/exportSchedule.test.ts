import { isExportDue } from '../../src/domain/backup/exportSchedule';
import { DAY_MS } from '../../src/domain/calendarDate';
import { buildChild, NOW } from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';

test.each([
  [89, null, false],
  [90, null, true],
  [400, 89, false],
  [400, 90, true],
  [10, 400, false],
])(
  'with a profile %i days old and an export %p days ago, isExportDue is %p',
  (profileAgeDays, exportAgeDays, expectedResult) => {
    const createdAt = new Date(NOW - profileAgeDays * DAY_MS).toISOString();
    const records = { profile: [buildChild({ createdAt })], savedItem: [] };
    const lastExportedAt = exportAgeDays && NOW - exportAgeDays * DAY_MS;
    expect(isExportDue(records, lastExportedAt, NOW)).toBe(expectedResult);
  },
);

test('no export is due without records', () => {
  expect(isExportDue({ profile: [], savedItem: [] }, null, NOW)).toBe(false);
});

test('saved items alone make an export due', () => {
  const records = { profile: [], savedItem: FULL_FAMILY.savedItem };
  expect(isExportDue(records, null, NOW + 90 * DAY_MS)).toBe(true);
});
