import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionCancellation } from '../../domain/cancellations';
import { profileDeleted } from './recordsSlice';
import { settingsChanged } from './settingsSlice';

/** Bounds each list; far more than a feed holds at one time. */
const MAX_HISTORY_LENGTH = 1000;

/** How the user answered the app's own explanation of the permission. */
type PermissionPromptState = 'unanswered' | 'postponed' | 'requested';

interface InboxState {
  readIds: string[];
  /** Notices and cancellations; a reminder holds its own state. */
  dismissedIds: string[];
  /** Notices that have had their one chance to alert. */
  seenNoticeIds: string[];
  /** Until the next sync, which marks the existing notices as seen without alerts. */
  needsNoticeBaseline: boolean;
  cancellations: SessionCancellation[];
  permissionPrompt: PermissionPromptState;
}

const initialState: InboxState = {
  readIds: [],
  dismissedIds: [],
  seenNoticeIds: [],
  needsNoticeBaseline: true,
  cancellations: [],
  permissionPrompt: 'unanswered',
};

function appendIds(ids: string[], addedIds: string[]): string[] {
  const olderIds = ids.filter(id => !addedIds.includes(id));
  return [...olderIds.slice(-MAX_HISTORY_LENGTH), ...addedIds];
}

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    inboxItemsRead(state, { payload: ids }: PayloadAction<string[]>) {
      state.readIds = appendIds(state.readIds, ids);
    },
    inboxItemDismissed(state, { payload: id }: PayloadAction<string>) {
      state.dismissedIds = appendIds(state.dismissedIds, [id]);
    },
    inboxItemRestored(state, { payload: id }: PayloadAction<string>) {
      state.dismissedIds = state.dismissedIds.filter(other => other !== id);
    },
    noticesSeen(state, { payload: ids }: PayloadAction<string[]>) {
      state.seenNoticeIds = appendIds(state.seenNoticeIds, ids);
    },
    noticeBaselineSet(state) {
      state.needsNoticeBaseline = false;
    },
    sessionsCancelled(
      state,
      { payload }: PayloadAction<SessionCancellation[]>,
    ) {
      // A session that was restored and cancelled again is unread again.
      const ids = new Set(payload.map(({ id }) => id));
      state.readIds = state.readIds.filter(id => !ids.has(id));
      state.dismissedIds = state.dismissedIds.filter(id => !ids.has(id));
      state.cancellations = state.cancellations
        .filter(({ id }) => !ids.has(id))
        .concat(payload)
        .slice(-MAX_HISTORY_LENGTH);
    },
    permissionPromptAnswered(
      state,
      action: PayloadAction<PermissionPromptState>,
    ) {
      state.permissionPrompt = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(settingsChanged, (state, { payload }) => {
      // Nothing is polled while notices are off, so the cache may be behind.
      if (payload.cityNoticesOn) {
        state.needsNoticeBaseline = true;
      }
    });
    // A reminder's id holds a date, from which the birth date follows.
    builder.addCase(profileDeleted, (state, { payload: profileId }) => {
      state.readIds = state.readIds.filter(id => !id.includes(profileId));
    });
  },
  selectors: {
    selectPermissionPrompt: state => state.permissionPrompt,
  },
});

export const {
  inboxItemsRead,
  inboxItemDismissed,
  inboxItemRestored,
  noticesSeen,
  noticeBaselineSet,
  sessionsCancelled,
  permissionPromptAnswered,
} = inboxSlice.actions;
export const { selectPermissionPrompt } = inboxSlice.selectors;
