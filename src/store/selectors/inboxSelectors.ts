import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getCancelledSessions } from '../../domain/cancellations';
import { sortBy } from '../../domain/collections';
import {
  buildCancellationItems,
  buildNoticeItem,
  buildReminderItems,
} from '../../domain/inbox';
import { filterNotices, isNoticeForFamily } from '../../domain/notices';
import { groupReminders } from '../../domain/reminders/reminderGroups';
import { selectCityTime, selectNow } from '../slices/clockSlice';
import { selectReminders } from '../slices/remindersSlice';
import type { RootState } from '../types';
import { selectNotices, selectSalons } from './feedSelectors';
import { selectAlertAudience } from './noticeSelectors';
import { selectFamily } from './profileSelectors';
import { selectSavedItems } from './savedSelectors';

const LATEST_NOTICE_COUNT = 3;

/** Keeps the previous array when a clock tick changes none of its items. */
const STABLE_ARRAY_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export const selectSavedSalons = createSelector(
  [selectSalons, selectSavedItems],
  (salons, savedItems) =>
    savedItems
      .filter(({ dataset }) => dataset === 'salons')
      .flatMap(({ itemId }) => salons.find(({ id }) => id === itemId) ?? []),
);

const selectFamilyNotices = createSelector(
  [selectNotices, selectFamily, selectNow],
  filterNotices,
  STABLE_ARRAY_OPTIONS,
);

const selectNoticeItems = createSelector([selectFamilyNotices], notices =>
  notices.map(buildNoticeItem),
);

const selectReminderItems = createSelector(
  [selectReminders, selectNow],
  buildReminderItems,
  STABLE_ARRAY_OPTIONS,
);

const selectCancellationItems = createSelector(
  [
    selectSavedSalons,
    (state: RootState) => state.inbox.cancellations,
    selectCityTime,
  ],
  (salons, cancellations, cityTime) =>
    buildCancellationItems(
      getCancelledSessions(salons),
      cancellations,
      cityTime,
    ),
  STABLE_ARRAY_OPTIONS,
);

/** Newest first. */
export const selectInboxItems = createSelector(
  [
    selectNoticeItems,
    selectReminderItems,
    selectCancellationItems,
    (state: RootState) => state.inbox.dismissedIds,
  ],
  (notices, reminders, cancellations, dismissedIds) =>
    sortBy(
      [...notices, ...reminders, ...cancellations].filter(
        ({ id }) => !dismissedIds.includes(id),
      ),
      item => item.receivedAt,
      'descending',
    ),
);

/** A notice that the user has switched off stays readable, but is never unread. */
export const selectUnreadIds = createSelector(
  [
    selectInboxItems,
    selectAlertAudience,
    (state: RootState) => state.inbox.readIds,
  ],
  (items, audience, readIds) =>
    items
      .filter(
        item =>
          item.kind !== 'notice' ||
          (audience !== null && isNoticeForFamily(item.notice, audience)),
      )
      .map(({ id }) => id)
      .filter(id => !readIds.includes(id)),
  STABLE_ARRAY_OPTIONS,
);

export const selectLatestNotices = createSelector(
  [selectInboxItems],
  items =>
    items.filter(item => item.kind === 'notice').slice(0, LATEST_NOTICE_COUNT),
  STABLE_ARRAY_OPTIONS,
);

/** In order of the session's date. */
export const selectUnreadCancellations = createSelector(
  [selectCancellationItems, selectUnreadIds],
  (items, unreadIds) =>
    sortBy(
      items.filter(({ id }) => unreadIds.includes(id)),
      ({ session }) => session.date,
    ),
);

export const selectUpcomingGroups = createSelector(
  [selectReminders],
  reminders =>
    groupReminders(reminders.filter(({ state }) => state === 'scheduled')),
);
