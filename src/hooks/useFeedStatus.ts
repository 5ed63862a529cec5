import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useToast } from '../components/feedback/ToastProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectAvailability,
  selectIsStale,
  selectLastSyncedAt,
} from '../store/selectors/feedSelectors';
import { syncFeed } from '../store/thunks/syncThunks';
import type { RootState } from '../store/types';
import type { Dataset } from '../types/feed';
import type { FeedStatus } from '../types/feedStatus';

/** A background sync that changes nothing does not re-render the caller. */
export function useFeedStatus(datasets: readonly Dataset[]): FeedStatus {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const availability = useAppSelector(state =>
    selectAvailability(state, datasets),
  );
  const isStale = useAppSelector(state => selectIsStale(state, datasets));
  const lastSyncedAt = useAppSelector(state =>
    isStale ? selectLastSyncedAt(state, datasets) : undefined,
  );

  async function refreshFeed(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncFeed());
    setIsRefreshing(false);
    if (selectIsStale(store.getState(), datasets)) {
      showToast({ tone: 'error', message: t('common.feed.refreshFailed') });
    }
  }

  return { availability, isStale, lastSyncedAt, isRefreshing, refreshFeed };
}
