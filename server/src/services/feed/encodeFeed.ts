import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FeedItem } from '../../schemas/datasets.js';

/** The default of 11 takes seconds on a large dataset and delays publication. */
const BROTLI_QUALITY = 6;
const HASH_LENGTH = 27;

const compressWithGzip = promisify(gzip);
const compressWithBrotli = promisify(brotliCompress);

export interface EncodedFeed {
  contentHash: string;
  bodies: Record<'identity' | 'gzip' | 'br', Buffer>;
}

/** Item by item: one string of a whole dataset raises the peak memory. */
function serializeFeed(items: FeedItem[]): Buffer {
  const itemBuffers = items.map((item, index) =>
    Buffer.from((index > 0 ? ',' : '') + JSON.stringify(item)),
  );
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...itemBuffers,
    Buffer.from(']}'),
  ]);
}

export async function encodeFeed(items: FeedItem[]): Promise<EncodedFeed> {
  const identity = serializeFeed(items);
  const [gzipBody, brotliBody] = await Promise.all([
    compressWithGzip(identity, { level: constants.Z_BEST_COMPRESSION }),
    compressWithBrotli(identity, {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    }),
  ]);
  const digest = createHash('sha256').update(identity).digest('base64url');
  return {
    contentHash: digest.slice(0, HASH_LENGTH),
    bodies: { identity, gzip: gzipBody, br: brotliBody },
  };
}
