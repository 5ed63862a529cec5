import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import type { SkeletonShape } from '../../components/Skeleton';
import type { IllustrationName } from '../../theme/illustrations';
import type { FeedStatus } from '../../types/feedStatus';

interface ListPlaceholderProps {
  feedStatus: FeedStatus;
  skeletonShape?: SkeletonShape;
  isDatasetEmpty: boolean;
  emptyIllustration: IllustrationName;
  emptyTitle: string;
  onClearFilters: () => void;
}

/** Says why a City list has no rows. */
export function ListPlaceholder({
  feedStatus,
  skeletonShape,
  isDatasetEmpty,
  emptyIllustration,
  emptyTitle,
  onClearFilters,
}: ListPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (feedStatus.availability !== 'ready') {
    return (
      <FeedPlaceholder status={feedStatus} skeletonShape={skeletonShape} />
    );
  }
  return isDatasetEmpty ? (
    <EmptyState
      illustration={emptyIllustration}
      title={emptyTitle}
      message={t('city.notPublished')}
    />
  ) : (
    <NoMatchState onClearFilters={onClearFilters} />
  );
}
