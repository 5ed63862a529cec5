import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { STATUS_STYLES, type DisplayStatus } from './DoseStatusBadge';

interface DoseMarkerProps {
  doseIndex: number;
  status: DisplayStatus;
}

/** A dose's number, or a tick once it is recorded. Decorative: text beside it carries the meaning. */
export function DoseMarker({
  doseIndex,
  status,
}: DoseMarkerProps): ReactElement {
  const { tones } = useTheme();
  const { foreground: color, background } =
    tones[status === 'upcoming' ? 'neutral' : STATUS_STYLES[status].tone];
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: background }]}>
      {status === 'done' ? (
        <Icon name="check" size={18} color={color} />
      ) : (
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={{ color }}
        >
          {doseIndex}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
