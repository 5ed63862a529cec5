import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  MEASUREMENT_RANGES,
  parseMeasurement,
  type MeasurementKind,
} from '../../domain/measurements';

/** Builds the schema of an optional height or weight field. */
export function buildMeasurementSchema(
  t: TFunction,
  kind: MeasurementKind,
): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    const result = parseMeasurement(text, kind);
    if (result.status === 'valid') {
      return result.value;
    }
    const messageKey = result.status === 'outOfRange' ? kind : result.status;
    context.addIssue(
      t(`common.measurementErrors.${messageKey}`, MEASUREMENT_RANGES[kind]),
    );
    return z.NEVER;
  });
}

/** Builds the schema of a text or date field. `getError` receives the trimmed text. */
export function buildTextSchema(
  getError: (text: string) => string | undefined,
): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getError(text);
      if (message) {
        context.addIssue(message);
      }
    });
}

/** A form holds null for "not set", because it cannot hold undefined; a record omits the field. */
export function buildOptionalSchema<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value | undefined, Value | null> {
  return schema.nullable().transform(value => value ?? undefined);
}
