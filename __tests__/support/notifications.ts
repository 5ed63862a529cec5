import { createPollingPushTopics } from '../../src/adapters/pollingPushTopics';
import { buildSavedItem } from '../../src/domain/savedItems';
import type { Notice } from '../../src/types/feed';
import type { SavableDataset, SavedItem } from '../../src/types/records';
import { buildNotice, NOW } from './factories';
import type { TestPhone } from './renderApp';

export function buildSavedRecord(
  dataset: SavableDataset,
  itemId: string,
): SavedItem {
  return buildSavedItem({ dataset, itemId, title: 'Saved item' }, NOW);
}

/** Replaces the fake `PushTopics` with the adapter that phones use. */
export function enablePolling(phone: TestPhone) {
  Object.assign(phone, createPollingPushTopics(phone));
}

export function publishNotice(
  { feedServer: { feed } }: TestPhone,
  overrides: Partial<Notice>,
) {
  feed.notices = [...(feed.notices ?? []), buildNotice(overrides)];
}

export function getNoticeAlertTitles({ scheduler }: TestPhone) {
  return scheduler.shown
    .filter(({ channel }) => channel.id === 'notices')
    .map(({ title }) => title);
}

/** In order of `fireAt`. */
export function getPendingNotifications({ scheduler }: TestPhone) {
  return [...scheduler.pending.values()].sort(
    (first, second) => first.fireAt - second.fireAt,
  );
}

/** Returns the soonest pending notification whose title and body contain `texts`. */
export function findPendingNotification(phone: TestPhone, ...texts: string[]) {
  const notification = getPendingNotifications(phone).find(({ title, body }) =>
    texts.every(text => `${title} ${body}`.includes(text)),
  );
  if (!notification) {
    throw new Error(`no pending notification contains ${texts.join(' and ')}`);
  }
  return notification;
}
