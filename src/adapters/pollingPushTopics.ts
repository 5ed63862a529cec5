import { MINUTE_MS } from '../domain/calendarDate';
import { getNoticeTopics } from '../domain/notices';
import type { AppDependencies } from '../ports/dependencies';
import type { PushMessage } from '../ports/notifications';

const POLL_INTERVAL_MINUTES = 5;

/** Topics without a push vendor: the topic set never leaves this process. */
export function createPollingPushTopics({
  appLifecycle,
  clock,
}: Pick<AppDependencies, 'appLifecycle' | 'clock'>): Pick<
  AppDependencies,
  'noticePoller' | 'pushTopics'
> {
  const topics = new Set<string>();
  const messageHandlers = new Set<(message: PushMessage) => void>();
  let pollListener: (() => void) | null = null;
  let lastPollMinute = 0;

  function getCurrentMinute(): number {
    return Math.floor(clock.getNow() / MINUTE_MS);
  }

  function requestPoll(): void {
    if (topics.size > 0) {
      lastPollMinute = getCurrentMinute();
      pollListener?.();
    }
  }

  function requestPollIfDue(): void {
    // The absolute value keeps polling after the clock was set back.
    const elapsedMinutes = Math.abs(getCurrentMinute() - lastPollMinute);
    if (elapsedMinutes >= POLL_INTERVAL_MINUTES) {
      requestPoll();
    }
  }

  return {
    pushTopics: {
      async subscribe(topic) {
        const isFirstTopic = topics.size === 0;
        topics.add(topic);
        if (isFirstTopic) {
          requestPoll();
        }
      },
      async unsubscribe(topic) {
        topics.delete(topic);
      },
      onMessage(handler) {
        messageHandlers.add(handler);
        return () => messageHandlers.delete(handler);
      },
    },

    noticePoller: {
      onPollDue(listener) {
        pollListener = listener;
        const subscriptions = [
          appLifecycle.onForeground(requestPoll),
          clock.onMinute(requestPollIfDue),
        ];
        return () => {
          pollListener = null;
          subscriptions.forEach(unsubscribe => unsubscribe());
        };
      },
      deliverNotice(notice) {
        const topic = getNoticeTopics(notice).find(name => topics.has(name));
        if (topic !== undefined) {
          messageHandlers.forEach(handler => handler({ topic, notice }));
        }
      },
    },
  };
}
