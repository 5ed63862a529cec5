export interface NumberRange {
  min: number;
  max: number;
}

export const MEASUREMENT_RANGES = {
  childHeightCm: { min: 30, max: 130 },
  childWeightKg: { min: 0.5, max: 40 },
  motherHeightCm: { min: 100, max: 220 },
  motherWeightKg: { min: 30, max: 150 },
} satisfies Record<string, NumberRange>;

export type MeasurementKind = keyof typeof MEASUREMENT_RANGES;

export type ParsedMeasurement =
  | { status: 'valid'; value: number | undefined }
  | { status: 'malformed' | 'tooPrecise' | 'outOfRange' };

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const SECOND_DECIMAL_PATTERN = /\.\d+[1-9]/;

/**
 * Parses a typed number with at most one decimal. Accepts full-width digits and
 * a decimal comma, which some keypads force. Empty text is an absent value.
 */
export function parseMeasurement(
  text: string,
  kind: MeasurementKind,
): ParsedMeasurement {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  if (normalizedText === '') {
    return { status: 'valid', value: undefined };
  }
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return { status: 'malformed' };
  }
  if (SECOND_DECIMAL_PATTERN.test(normalizedText)) {
    return { status: 'tooPrecise' };
  }
  const value = Number(normalizedText);
  const { min, max } = MEASUREMENT_RANGES[kind];
  return value >= min && value <= max
    ? { status: 'valid', value }
    : { status: 'outOfRange' };
}
