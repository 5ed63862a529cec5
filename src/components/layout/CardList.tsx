import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { FeedStatus } from '../../types/feedStatus';
import { useRefreshControl } from './useRefreshControl';

interface CardListProps<Item> extends FlashListProps<Item> {
  /** Enables pull to refresh. */
  feedStatus?: FeedStatus;
  /** Identifies the keyword and filters; the list returns to its top on a change. */
  queryKey?: string;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list inside the screen margins. Rows are recycled, so they hold no state. */
export function CardList<Item>({
  feedStatus,
  queryKey,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(feedStatus)}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  separator: { height: SPACING.md },
});
