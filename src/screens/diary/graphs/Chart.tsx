import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import {
  getTouchBounds,
  omitOverlappingPoints,
  type Bounds,
  type Point,
} from '../../../domain/chart';
import type { Measurement } from '../../../domain/growth';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { Measure } from '../../../types/feed';
import { formatMeasurement } from '../measurementText';
import { ChartCanvas } from './ChartCanvas';
import { buildChartLayout, type ChartData } from './chartLayout';

/** Used until the chart has been measured. */
const INITIAL_WIDTH = 320;
/** Closer points share a marker; the line and the list still hold all of them. */
const MIN_MARKER_DISTANCE = 10;
const CALLOUT = { width: 80, height: 26, offset: 12 };

interface CalloutProps {
  marker: Point;
  plot: Bounds;
  text: string;
}

/** Sits above `marker`, or below it at the top of the chart. */
function Callout({ marker, plot, text }: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const topAbove = marker.y - CALLOUT.offset - CALLOUT.height;
  const top = topAbove >= 0 ? topAbove : marker.y + CALLOUT.offset;
  const left = Math.min(
    Math.max(marker.x - CALLOUT.width / 2, plot.left),
    plot.right - CALLOUT.width,
  );
  return (
    <View
      aria-hidden
      style={[styles.callout, { top, left, backgroundColor: colors.text }]}
    >
      <AppText
        variant="badge"
        color="surface"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

interface ChartProps {
  data: ChartData<Point & Measurement>;
  measure: Measure;
  xAxisTitle: string;
  accessibilityLabel: string;
  onOpenRecord: (recordId: string) => void;
}

/** Measurements as a line over reference bands. A tap on a marker opens its record. */
export function Chart({
  data,
  measure,
  xAxisTitle,
  accessibilityLabel,
  onOpenRecord,
}: ChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const layout = buildChartLayout(data, width);
  const markers = omitOverlappingPoints(
    data.points.map(point => ({
      ...point,
      x: layout.scaleX(point.x),
      y: layout.scaleY(point.y),
    })),
    MIN_MARKER_DISTANCE,
  );
  const [newestMarker] = markers;

  return (
    <View
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <View accessible role="img" aria-label={accessibilityLabel}>
        <ChartCanvas data={data} layout={layout} markers={markers} />
      </View>
      {newestMarker && (
        <Callout
          marker={newestMarker}
          plot={layout.plot}
          text={formatMeasurement(newestMarker.value, measure)}
        />
      )}
      {markers.map(marker => {
        const { left, top, right, bottom } = getTouchBounds(
          marker,
          markers,
          MIN_TOUCH_SIZE,
        );
        return (
          <Pressable
            key={marker.recordId}
            role="button"
            aria-label={t('diary.graph.point', {
              value: formatMeasurement(marker.value, measure),
              date: formatDate(marker.date, 'full'),
            })}
            onPress={() => onOpenRecord(marker.recordId)}
            style={({ pressed }) => [
              styles.target,
              { left, top, width: right - left, height: bottom - top },
              pressed && { backgroundColor: colors.primary },
            ]}
          />
        );
      })}
      <AppText variant="caption" color="textSecondary" style={styles.axisTitle}>
        {xAxisTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    width: CALLOUT.width,
    height: CALLOUT.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    pointerEvents: 'none',
  },
  target: { position: 'absolute', borderRadius: RADIUS.full, opacity: 0.2 },
  axisTitle: { textAlign: 'center' },
});
