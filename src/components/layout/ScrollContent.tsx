import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { FeedStatus } from '../../types/feedStatus';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** Enables pull to refresh. */
  feedStatus?: FeedStatus;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling column inside the screen margins. Long lists use `CardList`. */
export function ScrollContent({
  ref,
  children,
  feedStatus,
  contentStyle,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      // A keyboard can then scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(feedStatus)}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
