import type { CalendarDate } from '../types/common';
import type { GrowthPercentile, Measure, Sex } from '../types/feed';
import type { DiaryEntry } from '../types/records';
import { AVERAGE_MONTH_DAYS } from './age';
import { countDaysBetween } from './calendarDate';
import { interpolateLine, type Band, type Point } from './chart';
import { sortBy } from './collections';

export const MEASURES: readonly Measure[] = ['height', 'weight'];

export const MAX_GRAPH_AGE_MONTHS = 72;

/** The last age, in months, of each range that the graph can show. */
export const GROWTH_RANGES = [12, 36, MAX_GRAPH_AGE_MONTHS] as const;

export type GrowthRange = (typeof GROWTH_RANGES)[number];

/** A height or a weight, with the id of the record that holds it. */
export interface Measurement {
  recordId: string;
  date: CalendarDate;
  value: number;
}

interface GrowthReference {
  /** From the widest, which is the 3rd to 97th percentile, to the narrowest. */
  bands: Band[];
  median: Point[];
}

type Percentile = Exclude<
  keyof GrowthPercentile,
  'measure' | 'sex' | 'ageMonths'
>;

export function getMeasuredValue(
  entry: DiaryEntry,
  measure: Measure,
): number | undefined {
  return measure === 'height' ? entry.heightCm : entry.weightKg;
}

/** Keeps the order of `entries`. */
export function getMeasurements(
  entries: readonly DiaryEntry[],
  measure: Measure,
): Measurement[] {
  const measurements: Measurement[] = [];
  for (const entry of entries) {
    const value = getMeasuredValue(entry, measure);
    if (value !== undefined) {
      measurements.push({ recordId: entry.id, date: entry.date, value });
    }
  }
  return measurements;
}

/** Finds the latest of the newest-first `measurements` up to `date`, other than the edited record's. */
export function findPreviousMeasurement(
  measurements: readonly Measurement[],
  date: CalendarDate,
  editedRecordId: string | undefined,
): Measurement | undefined {
  return measurements.find(
    measurement =>
      measurement.date <= date && measurement.recordId !== editedRecordId,
  );
}

/** The graph's fractional age. Every age shown as text counts calendar months instead. */
export function getGraphAgeMonths(
  birthDate: CalendarDate,
  date: CalendarDate,
): number {
  return countDaysBetween(birthDate, date) / AVERAGE_MONTH_DAYS;
}

export function getFittingRange(ageMonths: number): GrowthRange {
  return (
    GROWTH_RANGES.find(range => ageMonths <= range) ?? MAX_GRAPH_AGE_MONTHS
  );
}

/** The line ends exactly at `range` when `rows` reach beyond it. */
function buildPercentileLine(
  rows: readonly GrowthPercentile[],
  percentile: Percentile,
  range: GrowthRange,
): Point[] {
  const line = sortBy(rows, row => row.ageMonths).map(row => ({
    x: row.ageMonths,
    y: row[percentile],
  }));
  const visibleLine = line.filter(point => point.x < range);
  const endValue = interpolateLine(line, range);
  return endValue === undefined
    ? visibleLine
    : [...visibleLine, { x: range, y: endValue }];
}

/** Builds the line that follows the lowest or the highest of `lines`. */
function buildEnvelope(
  lines: readonly Point[][],
  pickValue: (...values: number[]) => number,
): Point[] {
  const ages = new Set(lines.flat().map(point => point.x));
  return sortBy([...ages], age => age).map(x => ({
    x,
    y: pickValue(...lines.flatMap(line => interpolateLine(line, x) ?? [])),
  }));
}

/** Without `sex`, one band spans the tables of both sexes and there is no median. */
export function buildGrowthReference(
  percentiles: readonly GrowthPercentile[],
  measure: Measure,
  sex: Sex | undefined,
  range: GrowthRange,
): GrowthReference {
  function buildLine(tableSex: Sex, percentile: Percentile): Point[] {
    const rows = percentiles.filter(
      row => row.measure === measure && row.sex === tableSex,
    );
    return buildPercentileLine(rows, percentile, range);
  }

  function buildBand(lower: Percentile, upper: Percentile): Band {
    const sexes: Sex[] = sex ? [sex] : ['female', 'male'];
    const lowerLines = sexes.map(tableSex => buildLine(tableSex, lower));
    const upperLines = sexes.map(tableSex => buildLine(tableSex, upper));
    return {
      lower: buildEnvelope(lowerLines, Math.min),
      upper: buildEnvelope(upperLines, Math.max),
    };
  }

  const outerBand = buildBand('p3', 'p97');
  if (outerBand.lower.length === 0) {
    return { bands: [], median: [] };
  }
  if (!sex) {
    return { bands: [outerBand], median: [] };
  }
  return {
    bands: [outerBand, buildBand('p10', 'p90'), buildBand('p25', 'p75')],
    median: buildLine(sex, 'p50'),
  };
}
