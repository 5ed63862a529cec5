import { Fragment, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

const MAX_CARD_COUNT = 6;
const BASE_CARD_WIDTH = 316;
/** The visible part of the next card, which signals that the row scrolls. */
const NEXT_CARD_VISIBLE_WIDTH = 16;

interface CardCarouselProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item, style: ViewStyle) => ReactElement;
}

/** The first few `items` in a horizontal row that extends into the screen margins. */
export function CardCarousel<Item extends { id: string }>({
  items,
  renderCard,
}: CardCarouselProps<Item>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth =
    items.length === 1
      ? width - 2 * SCREEN_MARGIN
      : Math.min(
          BASE_CARD_WIDTH * Math.max(1, fontScale),
          width - SCREEN_MARGIN - SPACING.md - NEXT_CARD_VISIBLE_WIDTH,
        );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={cardWidth + SPACING.md}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {items.slice(0, MAX_CARD_COUNT).map(item => (
        <Fragment key={item.id}>
          {renderCard(item, { width: cardWidth, flexGrow: 1 })}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -SPACING.sm,
  },
  // The vertical padding keeps the scroll view from clipping the cards' shadows.
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});
