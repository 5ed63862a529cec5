import { findNewCancellations } from '../../src/domain/cancellations';
import type { Family } from '../../src/domain/family';
import { filterNotices, isNoticeForFamily } from '../../src/domain/notices';
import type { Notice } from '../../src/types/feed';
import {
  buildNotice,
  buildSalon,
  buildSession,
  NOW,
} from '../support/factories';

const family: Family = { wards: ['chuo'], ageBands: ['0'] };

test.each<[Partial<Notice>, boolean]>([
  [{}, true],
  [{ wards: ['kita', 'chuo'] }, true],
  [{ wards: ['kita'] }, false],
  [{ targetAgeBands: ['pregnancy'] }, false],
  [{ wards: ['chuo'], targetAgeBands: ['0'] }, true],
  [{ wards: ['chuo'], targetAgeBands: ['3-5'] }, false],
  [{ wards: ['kita'], targetAgeBands: ['0'] }, false],
])('a notice for %j reaches a baby in Chuo: %s', (targets, expected) => {
  expect(isNoticeForFamily(buildNotice(targets), family)).toBe(expected);
});

test('notices sort newest first, whatever their UTC offsets', () => {
  const older = buildNotice({ publishedAt: '2027-01-10T08:00:00+09:00' });
  const newer = buildNotice({ publishedAt: '2027-01-10T00:00:00Z' });
  expect(filterNotices([older, newer], family, NOW)).toEqual([newer, older]);
});

test('a cached notice is hidden once it has expired', () => {
  const notice = buildNotice({ expiresAt: new Date(NOW).toISOString() });
  expect(filterNotices([notice], family, NOW - 1)).toEqual([notice]);
  expect(filterNotices([notice], family, NOW)).toEqual([]);
});

describe('findNewCancellations', () => {
  const scheduled = buildSalon();
  const cancelled = {
    ...scheduled,
    sessions: [buildSession({ status: 'cancelled' })],
  };

  test.each([
    ['was scheduled before', [scheduled], 1],
    ['was already cancelled', [cancelled], 0],
    ['belongs to a salon that was just saved', [], 0],
  ])('a cancelled session that %s', (_name, previousSalons, expectedCount) => {
    expect(findNewCancellations(previousSalons, [cancelled], NOW)).toHaveLength(
      expectedCount,
    );
  });
});
