import {
  buildValueAxis,
  createScale,
  type Axis,
  type Band,
  type Bounds,
  type Point,
} from '../../../domain/chart';

export const CHART_HEIGHT = 250;

/** The space around the plot, which holds the tick labels. */
const PLOT_INSETS = { left: 34, top: 20, right: 12, bottom: 26 };

export interface ChartData<DataPoint extends Point = Point> {
  xAxis: Axis;
  /** In descending order of `x`. */
  points: DataPoint[];
  /** From the widest to the narrowest; overlapping bands add up to a darker colour. */
  bands: Band[];
  /** Names the edges of the widest band, at its left or right end. */
  bandLabels?: Record<keyof Band, string> & { anchor: 'start' | 'end' };
  /** Drawn dashed. */
  referenceLine: Point[];
  formatXTick: (x: number) => string;
}

export interface ChartLayout {
  width: number;
  plot: Bounds;
  yAxis: Axis;
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
}

/** The y-axis grows to hold every point, also one outside the bands. */
export function buildChartLayout(data: ChartData, width: number): ChartLayout {
  const plot = {
    left: PLOT_INSETS.left,
    top: PLOT_INSETS.top,
    right: width - PLOT_INSETS.right,
    bottom: CHART_HEIGHT - PLOT_INSETS.bottom,
  };
  const yAxis = buildValueAxis(
    [
      ...data.points,
      ...data.referenceLine,
      ...data.bands.flatMap(band => [...band.lower, ...band.upper]),
    ].map(point => point.y),
  );
  return {
    width,
    plot,
    yAxis,
    scaleX: createScale(data.xAxis, plot.left, plot.right),
    scaleY: createScale(yAxis, plot.bottom, plot.top),
  };
}
