import type { PushMessage } from '../../ports/notifications';
import { updateSubscriptions } from '../../services/topicSubscriptions';
import type { Unsubscribe } from '../../types/common';
import { selectNotices } from '../selectors/feedSelectors';
import { selectTopics } from '../selectors/noticeSelectors';
import {
  acceptNotice,
  deliverNewNotices,
  showNoticeAlert,
} from '../thunks/noticeThunks';
import { syncFeed } from '../thunks/syncThunks';
import type { RootState } from '../types';
import { observeState, type ListenerContext } from './observeState';

/** Turns true at the end of each successful request, whoever made it. */
function selectAreNoticesSynced({ syncRequests }: RootState): boolean {
  const request = syncRequests.notices;
  return request !== undefined && !request.isPending && !request.hasFailed;
}

/** Keeps the subscriptions current, and alerts once for each new notice. */
export function startNoticeListener({
  store,
  dependencies,
  queue,
}: ListenerContext): Unsubscribe[] {
  const { dispatch, getState } = store;

  function enqueueSubscriptionUpdate(): void {
    queue.enqueueTask('update the subscriptions', () =>
      updateSubscriptions(dependencies, selectTopics(getState())),
    );
  }

  function syncNotices(): void {
    dispatch(syncFeed(['notices']));
  }

  function handleMessage({ notice }: PushMessage): void {
    if (!dispatch(acceptNotice(notice))) {
      return;
    }
    queue.enqueueTask('show a notice', () => dispatch(showNoticeAlert(notice)));
    // The inbox and the detail screen read the cache.
    if (!selectNotices(getState()).some(({ id }) => id === notice.id)) {
      syncNotices();
    }
  }

  enqueueSubscriptionUpdate();
  return [
    observeState(store, selectTopics, enqueueSubscriptionUpdate),
    observeState(store, selectAreNoticesSynced, areNoticesSynced => {
      // Enqueued, so that a subscription change in flight applies first.
      if (areNoticesSynced) {
        queue.enqueueTask('deliver new notices', () =>
          dispatch(deliverNewNotices()),
        );
      }
    }),
    dependencies.noticePoller.onPollDue(syncNotices),
    dependencies.pushTopics.onMessage(handleMessage),
  ];
}

/** Polls once unless notices are off, and resolves when the queue is idle. */
export async function pollNotices({
  store,
  queue,
}: ListenerContext): Promise<void> {
  await queue.waitUntilIdle();
  if (selectTopics(store.getState()).length > 0) {
    await store.dispatch(syncFeed(['notices']));
    await queue.waitUntilIdle();
  }
}
