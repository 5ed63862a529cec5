import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { FeedStatus } from '../../types/feedStatus';
import { NotificationsOffBanner } from './NotificationsOffBanner';

interface EmptyListProps extends EmptyStateProps {
  feedStatus: FeedStatus;
}

/** Says that a list is empty only once its datasets have loaded. */
export function EmptyList({
  feedStatus,
  ...emptyStateProps
}: EmptyListProps): ReactElement {
  return (
    <ScrollContent feedStatus={feedStatus}>
      <NotificationsOffBanner />
      {feedStatus.availability === 'ready' ? (
        <>
          <OfflineBanner status={feedStatus} />
          <EmptyState {...emptyStateProps} />
        </>
      ) : (
        <FeedPlaceholder status={feedStatus} />
      )}
    </ScrollContent>
  );
}
