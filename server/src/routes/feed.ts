import type { RequestHandler } from 'express';

import { sendProblem } from '../middleware/problemDetails.js';
import { DATASETS, isDataset } from '../schemas/datasets.js';
import type { FeedCache } from '../services/feed/feedCache.js';

/** Phones always revalidate; a reverse proxy may reuse a response for 5 s. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=5';

/** Smallest output first. */
const ENCODINGS = ['br', 'gzip'] as const;

export function createFeedHandler(
  feedCache: FeedCache,
): RequestHandler<{ dataset: string }> {
  return (request, response) => {
    const { dataset } = request.params;
    if (!isDataset(dataset)) {
      const detail = `unknown dataset; expected one of ${DATASETS.join(', ')}`;
      sendProblem(response, 404, detail);
      return;
    }

    const { contentHash, bodies } = feedCache.getEncodedFeed(dataset);
    // The tag is weak because the three encodings share it.
    response.setHeader('ETag', `W/"${contentHash}"`);
    response.setHeader('Cache-Control', CACHE_CONTROL);
    response.setHeader('Vary', 'Accept-Encoding');

    // Not `request.fresh`: it is false under `Cache-Control: no-cache`, which
    // some clients add to every conditional request.
    const ifNoneMatch = request.headers['if-none-match'];
    if (ifNoneMatch === '*' || ifNoneMatch?.includes(`"${contentHash}"`)) {
      response.status(304).end();
      return;
    }

    const acceptedEncodings = request.acceptsEncodings();
    const encoding = ENCODINGS.find(name => acceptedEncodings.includes(name));
    const body = bodies[encoding ?? 'identity'];
    if (encoding) {
      response.setHeader('Content-Encoding', encoding);
    }
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.setHeader('Content-Length', body.length);
    response.end(body);
  };
}
