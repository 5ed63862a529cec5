import * as z from 'zod';

import type { AppDependencies } from '../ports/dependencies';

/** `PushTopics` cannot list its subscriptions, so the preferences database does. */
const TOPICS_KEY = 'subscribedTopics';

const storedTopicsSchema = z.array(z.string());

type TopicDependencies = Pick<
  AppDependencies,
  'databases' | 'logger' | 'pushTopics'
>;

async function readTopics({
  databases,
  logger,
}: TopicDependencies): Promise<string[]> {
  try {
    const text = await databases.preferences.getItem(TOPICS_KEY);
    return storedTopicsSchema.parse(JSON.parse(text ?? '[]'));
  } catch (error) {
    logger.logError(`failed to read ${TOPICS_KEY}`, error);
    return [];
  }
}

/**
 * Subscribes to `topics` and ends every other subscription. Never rejects: a
 * failed subscribe or unsubscribe is logged, and repeated by the next call.
 */
export async function updateSubscriptions(
  dependencies: TopicDependencies,
  topics: readonly string[],
): Promise<void> {
  const { databases, logger, pushTopics } = dependencies;
  const storedTopics = await readTopics(dependencies);
  const remainingTopics = [...topics];

  for (const topic of storedTopics.filter(name => !topics.includes(name))) {
    await pushTopics.unsubscribe(topic).catch(error => {
      logger.logError('failed to unsubscribe from a topic', error);
      remainingTopics.push(topic);
    });
  }
  // Written first, so that no subscription exists that the list lacks.
  const text = JSON.stringify(remainingTopics);
  if (text !== JSON.stringify(storedTopics)) {
    await databases.preferences
      .setItem(TOPICS_KEY, text)
      .catch(error => logger.logError(`failed to write ${TOPICS_KEY}`, error));
  }
  for (const topic of topics) {
    await pushTopics
      .subscribe(topic)
      .catch(error => logger.logError('failed to subscribe to a topic', error));
  }
}

/** Call before clearing the preferences database, which lists the topics. */
export function unsubscribeAllTopics(
  dependencies: TopicDependencies,
): Promise<void> {
  return updateSubscriptions(dependencies, []);
}
