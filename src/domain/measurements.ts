interface NumberRange {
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

type ParsedMeasurement =
  | { status: 'valid'; value: number | undefined }
  | { status: 'malformed' | 'tooPrecise' | 'outOfRange' };

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const GRAMS_PATTERN = /^\d{4,5}$/;
const SECOND_DECIMAL_PATTERN = /\.\d+[1-9]/;

function normalizeDecimal(text: string): string {
  return text.normalize('NFKC').trim().replace(',', '.');
}

/**
 * Parses a typed number with at most one decimal. Accepts full-width digits and
 * a decimal comma, which some keypads force. Empty text is an absent value.
 */
export function parseMeasurement(
  text: string,
  kind: MeasurementKind,
): ParsedMeasurement {
  const normalizedText = normalizeDecimal(text);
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

/**
 * The paper handbook gives a baby's weight in grams. Returns the kilograms for
 * a `text` that can only be such a weight, rounded to one decimal.
 */
export function convertTypedGrams(text: string): number | undefined {
  const normalizedText = normalizeDecimal(text);
  if (!GRAMS_PATTERN.test(normalizedText)) {
    return undefined;
  }
  const weightKg = Math.round(Number(normalizedText) / 100) / 10;
  const { min, max } = MEASUREMENT_RANGES.childWeightKg;
  return weightKg >= min && weightKg <= max ? weightKg : undefined;
}
