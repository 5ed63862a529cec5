import { setTimeout } from 'node:timers/promises';

import type { Logger } from 'pino';

import { getErrorMessage } from '../../errors.js';
import type { Database } from '../../repositories/database.js';
import { getRevisions } from '../../repositories/revisionRepository.js';
import { DATASETS, type Dataset } from '../../schemas/datasets.js';
import { encodeFeed, type EncodedFeed } from './encodeFeed.js';
import { loadViewBuilder, type ViewBuilder } from './feedViews.js';

const POLL_INTERVAL_MS = 500;

interface CacheEntry {
  revision?: string;
  encodedFeed: EncodedFeed;
  /** Only a dataset that depends on time keeps its items, in `buildView`. */
  expiry?: { validFrom: number; validUntil: number; buildView: ViewBuilder };
}

/**
 * Keeps each dataset's encoded response in memory. It polls instead of using
 * LISTEN, which loses notifications on a reconnect and behind a pooler.
 */
export class FeedCache {
  /** Whether the last refresh failed, so that newer content may exist. */
  isStale = false;

  private readonly entries = new Map<Dataset, CacheEntry>();
  private readonly abortController = new AbortController();
  private pollLoop?: Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly utcOffsetMinutes: number,
    private readonly logger: Logger,
  ) {}

  /** Resolves when every dataset is loaded. */
  async startPolling(): Promise<void> {
    await this.reloadChangedDatasets();
    this.pollLoop = this.runPollLoop();
  }

  async stopPolling(): Promise<void> {
    this.abortController.abort();
    await this.pollLoop;
  }

  getEncodedFeed(dataset: Dataset): EncodedFeed {
    const entry = this.entries.get(dataset);
    if (!entry) {
      throw new Error(`dataset ${dataset} was read before startPolling`);
    }
    return entry.encodedFeed;
  }

  private async runPollLoop(): Promise<void> {
    const { signal } = this.abortController;
    while (!signal.aborted) {
      await this.refreshEntries();
      // The timer rejects only on abort, which also ends the loop.
      await setTimeout(POLL_INTERVAL_MS, null, { signal }).catch(() => null);
    }
  }

  private async refreshEntries(): Promise<void> {
    try {
      await this.rebuildExpiredEntries();
      await this.reloadChangedDatasets();
      if (this.isStale) {
        this.logger.info('content refresh recovered');
      }
      this.isStale = false;
    } catch (error) {
      if (!this.isStale) {
        this.logger.error(
          { reason: getErrorMessage(error) },
          'content refresh failed; serving the last content',
        );
      }
      this.isStale = true;
    }
  }

  private async rebuildExpiredEntries(): Promise<void> {
    const now = Date.now();
    for (const [dataset, { revision, expiry }] of this.entries) {
      if (expiry && (now < expiry.validFrom || now >= expiry.validUntil)) {
        await this.buildEntry(dataset, revision, expiry.buildView);
      }
    }
  }

  private async reloadChangedDatasets(): Promise<void> {
    // Read before the content: a publication in between causes one more reload.
    const revisions = await getRevisions(this.database);
    for (const dataset of DATASETS) {
      const revision = revisions.get(dataset);
      const entry = this.entries.get(dataset);
      if (!entry || entry.revision !== revision) {
        const buildView = await loadViewBuilder(this.database, dataset);
        await this.buildEntry(dataset, revision, buildView);
      }
    }
  }

  private async buildEntry(
    dataset: Dataset,
    revision: string | undefined,
    buildView: ViewBuilder,
  ): Promise<void> {
    const now = Date.now();
    const { utcOffsetMinutes } = this;
    const { items, validUntil } = buildView({ now, utcOffsetMinutes });
    const encodedFeed = await encodeFeed(items);
    this.entries.set(dataset, {
      revision,
      encodedFeed,
      expiry:
        validUntil === undefined
          ? undefined
          : { validFrom: now, validUntil, buildView },
    });
    this.logger.debug({ dataset, itemCount: items.length }, 'dataset encoded');
  }
}
