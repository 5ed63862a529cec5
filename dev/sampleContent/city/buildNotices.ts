import { zNotice } from '../../../src/api/generated/zod.gen';
import { addDays } from '../../../src/domain/calendarDate';
import type { CalendarDate } from '../../../src/types/common';
import type { Notice } from '../../../src/types/feed';
import notices from './data/notices.json';
import { buildSampleUrl, toDateTime } from './sampleFields';

export function buildNotices(today: CalendarDate): Notice[] {
  return notices.map(({ daysSincePublication, ...notice }) => {
    // Midnight keeps today's publishedAt in the past at any time of day.
    const time = daysSincePublication === 0 ? '00:00' : '09:00';
    return zNotice.parse({
      ...notice,
      url: buildSampleUrl('notices', notice.id),
      publishedAt: toDateTime(addDays(today, -daysSincePublication), time),
    });
  });
}
