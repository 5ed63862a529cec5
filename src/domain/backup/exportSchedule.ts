import type { Timestamp } from '../../types/common';
import type { RecordCollections } from '../../types/records';
import { DAY_MS } from '../calendarDate';

const EXPORT_INTERVAL_MS = 90 * DAY_MS;

/** True once records have gone 90 days without an export. */
export function isExportDue(
  records: Pick<RecordCollections, 'profile' | 'savedItem'>,
  lastExportedAt: Timestamp | null,
  now: Timestamp,
): boolean {
  // Every other kind belongs to a profile. With no record, this is Infinity.
  const firstRecordedAt = Math.min(
    ...records.profile.map(({ createdAt }) => Date.parse(createdAt)),
    ...records.savedItem.map(({ savedAt }) => Date.parse(savedAt)),
  );
  return (
    now - Math.max(firstRecordedAt, lastExportedAt ?? 0) >= EXPORT_INTERVAL_MS
  );
}
