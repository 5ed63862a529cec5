import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';

import { getTicks, type Point } from '../../../domain/chart';
import { useTheme } from '../../../theme/theme';
import { FONTS, TYPOGRAPHY } from '../../../theme/typography';
import { CHART_HEIGHT, type ChartData, type ChartLayout } from './chartLayout';

export const OUTER_BAND_OPACITY = 0.2;
const INNER_BAND_OPACITY = 0.1;

interface LabelProps extends Point {
  text: string;
  textAnchor: 'start' | 'middle' | 'end';
}

function Label({ text, ...position }: LabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...position}
      fill={colors.textSecondary}
      fontFamily={FONTS.medium}
      fontSize={TYPOGRAPHY.badge.fontSize}
    >
      {text}
    </Text>
  );
}

interface ChartCanvasProps {
  data: ChartData;
  layout: ChartLayout;
  /** In pixels, newest first. */
  markers: Point[];
}

export function ChartCanvas({
  data,
  layout: { width, plot, yAxis, scaleX, scaleY },
  markers,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const labelIndex = data.bandLabels?.anchor === 'start' ? 0 : -1;
  const upperEnd = data.bands[0]?.upper.at(labelIndex);
  const lowerEnd = data.bands[0]?.lower.at(labelIndex);

  function formatPoints(line: Point[]): string {
    return line.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {getTicks(yAxis).map(tick => (
        <Line
          key={tick}
          x1={plot.left}
          x2={plot.right}
          y1={scaleY(tick)}
          y2={scaleY(tick)}
          stroke={colors.divider}
        />
      ))}
      {getTicks(yAxis).map(tick => (
        <Label
          key={tick}
          x={plot.left - 10}
          y={scaleY(tick) + 4}
          textAnchor="end"
          text={String(tick)}
        />
      ))}
      {getTicks(data.xAxis).map(tick => (
        <Label
          key={tick}
          x={scaleX(tick)}
          y={plot.bottom + 20}
          textAnchor="middle"
          text={data.formatXTick(tick)}
        />
      ))}
      {data.bands.map(({ lower, upper }, index) => (
        <Polygon
          key={index}
          points={formatPoints([...upper, ...[...lower].reverse()])}
          fill={colors.decorative}
          fillOpacity={index === 0 ? OUTER_BAND_OPACITY : INNER_BAND_OPACITY}
        />
      ))}
      {data.bandLabels && upperEnd && lowerEnd && (
        <>
          <Label
            x={scaleX(upperEnd.x)}
            y={scaleY(upperEnd.y) - 5}
            textAnchor={data.bandLabels.anchor}
            text={data.bandLabels.upper}
          />
          <Label
            x={scaleX(lowerEnd.x)}
            y={scaleY(lowerEnd.y) + 17}
            textAnchor={data.bandLabels.anchor}
            text={data.bandLabels.lower}
          />
        </>
      )}
      {data.referenceLine.length > 1 && (
        <Polyline
          points={formatPoints(data.referenceLine)}
          fill="none"
          stroke={colors.decorative}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      {data.points.length > 1 && (
        <Polyline
          points={formatPoints(data.points)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
      {markers.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === 0 ? 7 : 5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
