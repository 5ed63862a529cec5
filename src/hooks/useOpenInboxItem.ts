import { getInboxItemTarget, type InboxItem } from '../domain/inbox';
import { useAppDispatch } from '../store/hooks';
import { inboxItemsRead } from '../store/slices/inboxSlice';
import { useOpenTarget } from './useOpenTarget';

/** Returns a function that marks an item as read and opens its screen. */
export function useOpenInboxItem(): (item: InboxItem) => void {
  const dispatch = useAppDispatch();
  const openTarget = useOpenTarget();
  return item => {
    dispatch(inboxItemsRead([item.id]));
    openTarget(getInboxItemTarget(item));
  };
}
