import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n/LocaleProvider';
import type { FeedStatus } from '../types/feedStatus';
import { Banner } from './Banner';

/** Renders nothing while the content is current. */
export function OfflineBanner({
  status,
}: {
  status: FeedStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  if (!status.isStale) {
    return null;
  }
  if (status.isRefreshing) {
    return (
      <Banner
        tone="info"
        icon="refresh"
        message={t('common.feed.refreshing')}
      />
    );
  }
  // A dataset is stored before its sync time, and the app can be killed in between.
  const isCached = status.availability === 'ready';
  const message =
    status.lastSyncedAt === undefined
      ? t(isCached ? 'common.feed.syncTimeUnknown' : 'common.feed.neverSynced')
      : t('common.feed.lastSynced', {
          time: formatTimestamp(status.lastSyncedAt),
        });
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={message}
      action={{ label: t('common.retry'), onPress: status.refreshFeed }}
    />
  );
}
