import { setTimeout } from 'node:timers/promises';

import type { Logger } from 'pino';

import { getErrorMessage } from '../../errors.js';
import type { Database } from '../../repositories/database.js';
import { getRevisions } from '../../repositories/revisionRepository.js';
import { DATASETS, type Dataset } from '../../schemas/datasets.js';
import { encodeFeed, type EncodedFeed } from './encodeFeed.js';
import { loadViewBuilder, type ViewBuilder } from './feedViews.js';

const POLL_INTERVAL_MS = 500;

interface DatasetContent {
  revision?: string;
  buildView: ViewBuilder;
}

interface CacheEntry {
  content: DatasetContent;
  encodedFeed: EncodedFeed;
  validFrom: number;
  validUntil: number;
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
    for (const [dataset, { content, validFrom, validUntil }] of this.entries) {
      if (now < validFrom || now >= validUntil) {
        await this.buildEntry(dataset, content);
      }
    }
  }

  private async reloadChangedDatasets(): Promise<void> {
    // Read before the content: a publication in between causes one more reload.
    const revisions = await getRevisions(this.database);
    for (const dataset of DATASETS) {
      const revision = revisions.get(dataset);
      const entry = this.entries.get(dataset);
      if (!entry || entry.content.revision !== revision) {
        const buildView = await loadViewBuilder(this.database, dataset);
        await this.buildEntry(dataset, { revision, buildView });
      }
    }
  }

  private async buildEntry(
    dataset: Dataset,
    content: DatasetContent,
  ): Promise<void> {
    const now = Date.now();
    const { utcOffsetMinutes } = this;
    const { items, validUntil } = content.buildView({ now, utcOffsetMinutes });
    const encodedFeed = await encodeFeed(items);
    this.entries.set(dataset, {
      content,
      encodedFeed,
      validFrom: now,
      validUntil,
    });
    this.logger.debug({ dataset, itemCount: items.length }, 'dataset encoded');
  }
}
