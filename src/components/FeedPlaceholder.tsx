import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedStatus } from '../types/feedStatus';
import { EmptyState } from './EmptyState';
import { SkeletonCards, type SkeletonShape } from './Skeleton';

interface FeedPlaceholderProps {
  status: FeedStatus;
  skeletonShape?: SkeletonShape;
}

/** Stands in for content whose `status.availability` is not `ready`. */
export function FeedPlaceholder({
  status,
  skeletonShape = 'thumbnail',
}: FeedPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (status.availability === 'loading' || status.isRefreshing) {
    return <SkeletonCards shape={skeletonShape} />;
  }
  const failure = status.availability === 'offline' ? 'offline' : 'error';
  return (
    <EmptyState
      illustration={failure === 'offline' ? 'cloud' : 'adhesiveBandage'}
      title={t(`common.feed.${failure}.title`)}
      message={t(`common.feed.${failure}.message`)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: status.refreshFeed,
      }}
    />
  );
}
