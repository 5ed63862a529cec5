import type { UnknownAction } from '@reduxjs/toolkit';

import type { InboxItem } from '../../domain/inbox';
import { inboxItemDismissed, inboxItemRestored } from './inboxSlice';
import { reminderStatesChanged } from './remindersSlice';

export function dismissInboxItem(item: InboxItem): UnknownAction {
  return item.kind === 'reminder'
    ? reminderStatesChanged({
        ids: item.group.map(({ id }) => id),
        state: 'dismissed',
      })
    : inboxItemDismissed(item.id);
}

export function restoreInboxItem(item: InboxItem): UnknownAction {
  return item.kind === 'reminder'
    ? reminderStatesChanged({
        ids: item.group.map(({ id }) => id),
        state: 'delivered',
      })
    : inboxItemRestored(item.id);
}
