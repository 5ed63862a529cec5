import type { Logger } from 'pino';

import { getErrorMessage } from '../../errors.js';
import { createQueuedPlanner } from './queuedPlanner.js';
import type { RoutePlanner } from './routePlanner.js';
import { getGraphPath } from './valhallaConfig.js';
import { createValhallaPlanner, loadActor } from './valhallaPlanner.js';

function disableRouting(reason: string, logger: Logger): RoutePlanner {
  logger.warn({ reason }, 'routing is disabled');
  return { planRoute: async () => ({ failure: 'unavailable' }) };
}

/** Never rejects: the server serves the feed even when it cannot route. */
export async function loadRoutePlanner(
  dataDirectory: string | undefined,
  logger: Logger,
): Promise<RoutePlanner> {
  if (!dataDirectory) {
    return disableRouting('ROUTING_DATA_DIRECTORY is not set', logger);
  }
  try {
    const actor = await loadActor(getGraphPath(dataDirectory));
    return createQueuedPlanner(createValhallaPlanner(actor));
  } catch (error) {
    return disableRouting(getErrorMessage(error), logger);
  }
}
