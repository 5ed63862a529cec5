import type {
  NoticePoller,
  PushMessage,
  PushTopics,
} from '../../src/ports/notifications';
import { createEmitter } from './createEmitter';

export interface FakePushTopics extends PushTopics {
  topics: Set<string>;
  /** Delivers `message` only if its topic is in `topics`. */
  injectMessage(message: PushMessage): void;
}

export function createFakePushTopics(): FakePushTopics {
  const topics = new Set<string>();
  const messages = createEmitter<PushMessage>();
  return {
    topics,
    async subscribe(topic) {
      topics.add(topic);
    },
    async unsubscribe(topic) {
      topics.delete(topic);
    },
    onMessage: messages.addListener,
    injectMessage(message) {
      if (topics.has(message.topic)) {
        messages.emitValue(message);
      }
    },
  };
}

/** The messages of `FakePushTopics` are injected, so nothing is polled. */
export const idleNoticePoller: NoticePoller = {
  onPollDue: () => () => undefined,
  deliverNotice: () => undefined,
};
