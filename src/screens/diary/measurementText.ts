import type { Measure } from '../../types/feed';

export const UNITS: Record<Measure, string> = { height: 'cm', weight: 'kg' };

/** "63.0". */
export function formatValue(value: number): string {
  return value.toFixed(1);
}

/** "63.0 cm". */
export function formatMeasurement(value: number, measure: Measure): string {
  return `${formatValue(value)} ${UNITS[measure]}`;
}

/** "+2.8", "−0.4" or "±0.0". */
export function formatChange(change: number): string {
  const magnitude = formatValue(Math.abs(change));
  if (change === 0) {
    return `±${magnitude}`;
  }
  return change > 0 ? `+${magnitude}` : `−${magnitude}`;
}
