import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SHADOWS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** Scales with the text size, so large text stacks the tiles. */
const MIN_TILE_WIDTH = 120;

interface StatTileProps {
  label: string;
  value: string;
  unit: string;
  caption: string;
  isSelected?: boolean;
  /** Makes the tile one of a set of radio buttons. */
  onSelect?: () => void;
}

export function StatTile({
  label,
  value,
  unit,
  caption,
  isSelected = false,
  onSelect,
}: StatTileProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const style = [
    styles.tile,
    {
      flexBasis: MIN_TILE_WIDTH * fontScale,
      backgroundColor: colors.surface,
      borderColor: isSelected ? colors.primary : colors.surface,
    },
  ];
  const content = (
    <>
      <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="title">{value}</AppText>
        <AppText variant="label">{unit}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </>
  );
  return onSelect ? (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

export function StatTileRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 10,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
