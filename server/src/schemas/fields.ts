import { z } from 'zod';

export const idSchema = z.string().min(1).max(100);

export const requiredTextSchema = z.string().min(1);

export const webUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an http or https URL',
});

export const calendarDateSchema = z.iso.date('expected a date as YYYY-MM-DD');

export const dateTimeSchema = z.iso.datetime({
  offset: true,
  error: 'expected a date and time such as 2027-04-02T10:00:00+09:00',
});

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected a time as HH:MM');

export const coordinateFields = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};

export const ageBandSchema = z
  .enum(['pregnancy', '0', '1-2', '3-5'])
  .meta({ id: 'AgeBand' });

type TranslationsSchema<Field extends string> = z.ZodOptional<
  z.ZodObject<{
    en: z.ZodOptional<z.ZodObject<Record<Field, z.ZodOptional<z.ZodString>>>>;
  }>
>;

/** Builds the optional `translations.en` object for an item's `textFields`. */
export function buildTranslationsSchema<Field extends string>(
  textFields: readonly Field[],
): TranslationsSchema<Field> {
  const shape = Object.fromEntries(
    textFields.map(field => [field, z.string().optional()]),
  ) as Record<Field, z.ZodOptional<z.ZodString>>;
  return z.object({ en: z.object(shape).optional() }).optional();
}
