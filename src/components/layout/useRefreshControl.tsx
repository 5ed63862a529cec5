import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme/theme';
import type { FeedStatus } from '../../types/feedStatus';

/** Returns the element itself, because a scroll view clones it on Android. */
export function useRefreshControl(
  feedStatus: FeedStatus | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    feedStatus && (
      <RefreshControl
        refreshing={feedStatus.isRefreshing}
        onRefresh={feedStatus.refreshFeed}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
