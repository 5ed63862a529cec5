import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { OUTER_BAND_OPACITY } from './ChartCanvas';

interface LegendItemProps {
  symbol: 'band' | 'dashedLine';
  label: string;
}

export function LegendItem({ symbol, label }: LegendItemProps): ReactElement {
  const fill = { backgroundColor: useTheme().colors.decorative };
  return (
    <View style={styles.item}>
      <View style={styles.symbol}>
        {symbol === 'band' ? (
          <View style={[styles.band, fill]} />
        ) : (
          <>
            <View style={[styles.dash, fill]} />
            <View style={[styles.dash, fill]} />
          </>
        )}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  symbol: { flexDirection: 'row', gap: SPACING.xs, width: 16 },
  band: { flex: 1, height: 12, borderRadius: 3, opacity: OUTER_BAND_OPACITY },
  dash: { flex: 1, height: 2 },
  label: { flex: 1 },
});
