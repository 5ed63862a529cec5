import type { Timestamp } from '../types/common';
import type { Notice } from '../types/feed';
import { sortBy } from './collections';
import type { Family } from './family';
import { isTargetedAt } from './targeting';

const CITYWIDE_TOPIC = 'all';

export function getFamilyTopics({ wards, ageBands }: Family): string[] {
  return [CITYWIDE_TOPIC, ...wards, ...ageBands];
}

export function getNoticeTopics({ wards, targetAgeBands }: Notice): string[] {
  const topics = [...wards, ...targetAgeBands];
  return topics.length > 0 ? topics : [CITYWIDE_TOPIC];
}

/** A topic names one ward or one age band, whereas a notice must fit in both. */
export function isNoticeForFamily(notice: Notice, family: Family): boolean {
  return (
    isTargetedAt(notice.wards, family.wards) &&
    isTargetedAt(notice.targetAgeBands, family.ageBands)
  );
}

/** Returns the unexpired notices for `family`, newest first. */
export function filterNotices(
  notices: readonly Notice[],
  family: Family,
  now: Timestamp,
): Notice[] {
  return sortBy(
    notices.filter(
      notice =>
        isNoticeForFamily(notice, family) &&
        (!notice.expiresAt || Date.parse(notice.expiresAt) > now),
    ),
    notice => Date.parse(notice.publishedAt),
    'descending',
  );
}
