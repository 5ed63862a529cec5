import PQueue from 'p-queue';

import type { RoutePlanner } from './routePlanner.js';

/** Routes share libuv's four threads with compression, DNS and file I/O. */
export const MAX_CONCURRENT_ROUTES = 2;
export const MAX_QUEUED_ROUTES = 100;

/** Limits `planner`'s concurrency, and refuses requests beyond the queue. */
export function createQueuedPlanner(planner: RoutePlanner): RoutePlanner {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_ROUTES });
  return {
    async planRoute(request) {
      if (queue.size >= MAX_QUEUED_ROUTES) {
        return { failure: 'queueFull' };
      }
      return queue.add(() => planner.planRoute(request));
    },
  };
}
