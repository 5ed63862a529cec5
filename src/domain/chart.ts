export interface Point {
  x: number;
  y: number;
}

/** The area between two lines, each in ascending order of `x`. */
export interface Band {
  lower: Point[];
  upper: Point[];
}

export interface Axis {
  min: number;
  max: number;
  /** The distance between two ticks. */
  step: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const EMPTY_AXIS: Axis = { min: 0, max: 100, step: 20 };
const TICK_STEPS = [1, 2, 5, 10, 20];
const WIDEST_TICK_STEP = 50;
const MAX_INTERVAL_COUNT = 7;
/** Keeps a value off the edge of the plot, and gives a single value a range. */
const VALUE_PADDING = 0.1;

/** Builds an axis with round ticks that holds all of `values`. */
export function buildValueAxis(values: readonly number[]): Axis {
  if (values.length === 0) {
    return EMPTY_AXIS;
  }
  const min = Math.min(...values) - VALUE_PADDING;
  const max = Math.max(...values) + VALUE_PADDING;
  const step =
    TICK_STEPS.find(size => size * MAX_INTERVAL_COUNT >= max - min) ??
    WIDEST_TICK_STEP;
  return {
    min: Math.floor(min / step) * step,
    max: Math.ceil(max / step) * step,
    step,
  };
}

export function getTicks({ min, max, step }: Axis): number[] {
  const tickCount = Math.floor((max - min) / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => min + index * step);
}

/** Creates a linear map from the ends of `axis` to the positions `start` and `end`. */
export function createScale(
  { min, max }: Pick<Axis, 'min' | 'max'>,
  start: number,
  end: number,
): (value: number) => number {
  return value => start + ((value - min) / (max - min)) * (end - start);
}

/** Returns the `y` of `line` at `x`, or undefined beyond the ends of `line`. */
export function interpolateLine(
  line: readonly Point[],
  x: number,
): number | undefined {
  const nextIndex = line.findIndex(point => point.x >= x);
  const next = line[nextIndex];
  const previous = line[nextIndex - 1];
  if (next?.x === x) {
    return next.y;
  }
  return next && previous
    ? createScale({ min: previous.x, max: next.x }, previous.y, next.y)(x)
    : undefined;
}

/** Drops each point that is within `minDistance` of an earlier one that was kept. */
export function omitOverlappingPoints<Item extends Point>(
  points: readonly Item[],
  minDistance: number,
): Item[] {
  const distinctPoints: Item[] = [];
  for (const point of points) {
    const isOverlapping = distinctPoints.some(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) < minDistance,
    );
    if (!isOverlapping) {
      distinctPoints.push(point);
    }
  }
  return distinctPoints;
}

/**
 * Returns a square of `size` around `point`, cut off halfway to each nearby one
 * of `allPoints`, so that no touch target covers another.
 */
export function getTouchBounds(
  point: Point,
  allPoints: readonly Point[],
  size: number,
): Bounds {
  const extents = { left: size, top: size, right: size, bottom: size };
  for (const other of allPoints.filter(candidate => candidate !== point)) {
    const distanceX = Math.abs(other.x - point.x);
    const distanceY = Math.abs(other.y - point.y);
    const horizontalSide = other.x < point.x ? 'left' : 'right';
    const verticalSide = other.y < point.y ? 'top' : 'bottom';
    const side = distanceX >= distanceY ? horizontalSide : verticalSide;
    extents[side] = Math.min(extents[side], Math.max(distanceX, distanceY));
  }
  return {
    left: point.x - extents.left / 2,
    top: point.y - extents.top / 2,
    right: point.x + extents.right / 2,
    bottom: point.y + extents.bottom / 2,
  };
}
