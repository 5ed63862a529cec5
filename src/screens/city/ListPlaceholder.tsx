import type { ReactElement } from 'react';

import {
  EmptyState,
  NoMatchState,
  type EmptyStateProps,
} from '../../components/EmptyState';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import type { SkeletonShape } from '../../components/Skeleton';
import type { FeedStatus } from '../../types/feedStatus';

interface ListPlaceholderProps {
  feedStatus: FeedStatus;
  skeletonShape?: SkeletonShape;
  isDatasetEmpty: boolean;
  /** Shown when the city has published nothing. */
  emptyState: EmptyStateProps;
  onClearFilters: () => void;
}

/** Says why a City list has no rows. */
export function ListPlaceholder({
  feedStatus,
  skeletonShape,
  isDatasetEmpty,
  emptyState,
  onClearFilters,
}: ListPlaceholderProps): ReactElement {
  if (feedStatus.availability !== 'ready') {
    return (
      <FeedPlaceholder status={feedStatus} skeletonShape={skeletonShape} />
    );
  }
  return isDatasetEmpty ? (
    <EmptyState {...emptyState} />
  ) : (
    <NoMatchState onClearFilters={onClearFilters} />
  );
}
