import type { Timestamp } from './common';

/** What a screen can show of the datasets that it needs. */
export interface FeedStatus {
  /** `offline` and `error` mean that there is no cache to show. */
  availability: 'ready' | 'loading' | 'offline' | 'error';
  /** True when the phone is offline or the last sync failed. */
  isStale: boolean;
  /** Set only while `isStale`. */
  lastSyncedAt: Timestamp | undefined;
  isRefreshing: boolean;
  refreshFeed: () => void;
}
