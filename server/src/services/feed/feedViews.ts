import { addDays, toCityTime, toTimestamp } from '../../domain/cityTime.js';
import {
  getSessionWindow,
  listSessions,
  type ScheduleCache,
} from '../../domain/salonSessions.js';
import { getCancelledDatesBySalonId } from '../../repositories/cancellationRepository.js';
import { listItems } from '../../repositories/contentRepository.js';
import type { Database } from '../../repositories/database.js';
import type { Dataset, FeedItem } from '../../schemas/datasets.js';
import type { ContentItem } from '../../schemas/publication.js';
import { buildFeedFacilities } from './feedFacilities.js';

/** The items that the feed serves at one time. */
interface FeedView {
  items: FeedItem[];
  /** When time alone next changes `items`; absent if they never depend on it. */
  validUntil?: number;
}

interface ViewTime {
  now: number;
  utcOffsetMinutes: number;
}

/** Holds a dataset's content, so that its view follows time with no database. */
export type ViewBuilder = (time: ViewTime) => FeedView;

function getDayStart(date: string, utcOffsetMinutes: number): number {
  return toTimestamp({ date, time: '00:00' }, utcOffsetMinutes);
}

function buildEventsView(
  events: ContentItem<'events'>[],
  { now, utcOffsetMinutes }: ViewTime,
): FeedView {
  const today = toCityTime(now, utcOffsetMinutes).date;
  const todayStart = getDayStart(today, utcOffsetMinutes);
  return {
    items: events.filter(({ end }) => Date.parse(end) >= todayStart),
    validUntil: getDayStart(addDays(today, 1), utcOffsetMinutes),
  };
}

function buildNoticesView(
  notices: ContentItem<'notices'>[],
  { now }: ViewTime,
): FeedView {
  const view: Required<FeedView> = { items: [], validUntil: Infinity };
  for (const notice of notices) {
    const start = Date.parse(notice.publishedAt);
    const end = notice.expiresAt ? Date.parse(notice.expiresAt) : Infinity;
    if (now < start) {
      view.validUntil = Math.min(view.validUntil, start);
    } else if (now < end) {
      view.items.push(notice);
      view.validUntil = Math.min(view.validUntil, end);
    }
  }
  return view;
}

function buildSalonsView(
  salons: ContentItem<'salons'>[],
  cancelledDatesBySalonId: Map<string, string[]>,
  { now, utcOffsetMinutes }: ViewTime,
): FeedView {
  const window = getSessionWindow(toCityTime(now, utcOffsetMinutes).date);
  const cache: ScheduleCache = new Map();
  const items = salons.map((salon): FeedItem<'salons'> => {
    const { id, name, ward, address, lat, lon, notes, translations } = salon;
    const cancelledDates = cancelledDatesBySalonId.get(id) ?? [];
    const sessions = listSessions(salon, window, cache).map(session =>
      cancelledDates.includes(session.date)
        ? { ...session, status: 'cancelled' as const }
        : session,
    );
    return { id, name, ward, address, lat, lon, notes, sessions, translations };
  });
  const nextMonday = addDays(window.firstDate, 7);
  return { items, validUntil: getDayStart(nextMonday, utcOffsetMinutes) };
}

export async function loadViewBuilder(
  database: Database,
  dataset: Dataset,
): Promise<ViewBuilder> {
  switch (dataset) {
    case 'events': {
      const events = await listItems(database, dataset);
      return time => buildEventsView(events, time);
    }
    case 'notices': {
      const notices = await listItems(database, dataset);
      return time => buildNoticesView(notices, time);
    }
    case 'salons': {
      const salons = await listItems(database, dataset);
      const cancelledDates = await getCancelledDatesBySalonId(database);
      return time => buildSalonsView(salons, cancelledDates, time);
    }
    case 'facilities': {
      const items = buildFeedFacilities(await listItems(database, dataset));
      return () => ({ items });
    }
    default: {
      const items = await listItems(database, dataset);
      return () => ({ items });
    }
  }
}
