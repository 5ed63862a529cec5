import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { DateRange } from '../../domain/calendarDate';
import {
  convertTypedGrams,
  MEASUREMENT_RANGES,
  parseMeasurement,
  type MeasurementKind,
} from '../../domain/measurements';
import { countCharacters } from '../../domain/text';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { CalendarDate } from '../../types/common';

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
    const message = t(
      `common.measurementErrors.${messageKey}`,
      MEASUREMENT_RANGES[kind],
    );
    const weightKg = kind === 'childWeightKg' && convertTypedGrams(text);
    context.addIssue(
      weightKg
        ? t('common.measurementErrors.grams', {
            rangeMessage: message,
            weightKg,
          })
        : message,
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

export function buildMaxLengthSchema(
  t: TFunction,
  maxLength: number,
): z.ZodString {
  return buildTextSchema(text =>
    countCharacters(text) > maxLength
      ? t('common.textTooLong', { maxLength })
      : undefined,
  );
}

/** An unchanged `savedDate` is accepted outside the range too. */
export function useDateRangeSchema(
  { from, to }: DateRange,
  savedDate: CalendarDate | undefined,
): z.ZodString {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return buildTextSchema(date => {
    if (date === '') {
      return t('common.dateErrors.missing');
    }
    return date !== savedDate && (date < from || date > to)
      ? t('common.dateErrors.outOfRange', {
          from: formatDate(from, 'full'),
          to: formatDate(to, 'full'),
        })
      : undefined;
  });
}

/** A form holds null for "not set", because it cannot hold undefined; a record omits the field. */
export function buildOptionalSchema<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value | undefined, Value | null> {
  return schema.nullable().transform(value => value ?? undefined);
}
