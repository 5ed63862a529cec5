import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FeedItem } from '../../schemas/datasets.js';

/** The default of 11 takes seconds on a large dataset and delays publication. */
const BROTLI_QUALITY = 6;
/** 1 MiB. The default of 4 MiB takes more memory and compresses no better. */
const BROTLI_WINDOW_BITS = 20;
const HASH_LENGTH = 27;

const compressWithGzip = promisify(gzip);
const compressWithBrotli = promisify(brotliCompress);

export interface EncodedFeed {
  contentHash: string;
  bodies: Record<'identity' | 'gzip' | 'br', Buffer>;
}

function* generateJsonChunks(items: FeedItem[]): Generator<string> {
  yield '{"items":[';
  for (const [index, item] of items.entries()) {
    yield (index > 0 ? ',' : '') + JSON.stringify(item);
  }
  yield ']}';
}

/** Measures, then writes: a second copy of a dataset raises the peak memory. */
function serializeFeed(items: FeedItem[]): Buffer {
  let byteCount = 0;
  for (const chunk of generateJsonChunks(items)) {
    byteCount += Buffer.byteLength(chunk);
  }
  const body = Buffer.alloc(byteCount);
  let offset = 0;
  for (const chunk of generateJsonChunks(items)) {
    offset += body.write(chunk, offset);
  }
  return body;
}

export async function encodeFeed(items: FeedItem[]): Promise<EncodedFeed> {
  const identity = serializeFeed(items);
  const [gzipBody, brotliBody] = await Promise.all([
    compressWithGzip(identity, { level: constants.Z_BEST_COMPRESSION }),
    compressWithBrotli(identity, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY,
        [constants.BROTLI_PARAM_LGWIN]: BROTLI_WINDOW_BITS,
      },
    }),
  ]);
  const digest = createHash('sha256').update(identity).digest('base64url');
  return {
    contentHash: digest.slice(0, HASH_LENGTH),
    bodies: { identity, gzip: gzipBody, br: brotliBody },
  };
}
