import type { RequestHandler } from 'express';

import type { Health } from '../schemas/health.js';
import type { FeedCache } from '../services/feed/feedCache.js';

/**
 * Responds 200 also when degraded: the instance still serves its last content,
 * and a load balancer must not drop every instance during a database outage.
 */
export function createHealthHandler(feedCache: FeedCache): RequestHandler {
  return (_request, response) => {
    const health: Health = { status: feedCache.isStale ? 'degraded' : 'ok' };
    response.set('Cache-Control', 'no-store').json(health);
  };
}
