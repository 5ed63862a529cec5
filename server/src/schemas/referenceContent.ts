import { z } from 'zod';

import {
  buildTranslationsSchema,
  coordinateFields,
  idSchema,
  requiredTextSchema,
} from './fields.js';

const dayCountSchema = z.int32().nonnegative();

export const wardSchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema,
    ...coordinateFields,
    translations: buildTranslationsSchema(['name']),
  })
  .meta({ id: 'Ward' });

const doseSchema = z
  .object({
    index: z.int32().positive().describe('The dose number, from 1.'),
    minAgeDays: dayCountSchema,
    recAgeDays: dayCountSchema,
    maxAgeDays: dayCountSchema.optional(),
    minIntervalDays: dayCountSchema
      .optional()
      .describe('Days after the previous dose.'),
    minDaysAfterFirstDose: dayCountSchema.optional(),
    isPreschoolYear: z
      .boolean()
      .optional()
      .describe('Replaces the three ages with the year before school entry.'),
  })
  .meta({ id: 'Dose' });

const vaccineCategorySchema = z
  .enum(['routine', 'voluntary'])
  .meta({ id: 'VaccineCategory' });

export const vaccineSchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema,
    category: vaccineCategorySchema,
    overview: z.string(),
    doses: z.array(doseSchema).min(1).describe('Ordered by index.'),
    isLiveInjected: z.boolean().optional(),
    alternativeGroup: idSchema
      .optional()
      .describe('Vaccines in one group are alternatives to each other.'),
    allowsCatchUp: z.boolean().optional().describe('Absent means true.'),
    seasonMonths: z
      .array(z.int32().min(1).max(12))
      .optional()
      .describe('Months in which the vaccine is offered; absent means all.'),
    translations: buildTranslationsSchema(['name', 'overview']),
  })
  .meta({ id: 'Vaccine' });

export const checkupSchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema,
    ageMonths: z.int32().nonnegative(),
    description: z.string(),
    translations: buildTranslationsSchema(['name', 'description']),
  })
  .meta({ id: 'Checkup' });

const measureSchema = z.enum(['height', 'weight']).meta({ id: 'Measure' });

const sexSchema = z.enum(['female', 'male']).meta({ id: 'Sex' });

export const growthPercentileSchema = z
  .object({
    measure: measureSchema,
    sex: sexSchema,
    ageMonths: z.number().nonnegative(),
    p3: z.number().positive(),
    p10: z.number().positive(),
    p25: z.number().positive(),
    p50: z.number().positive(),
    p75: z.number().positive(),
    p90: z.number().positive(),
    p97: z.number().positive(),
  })
  .meta({
    id: 'GrowthPercentile',
    description: 'Heights are in cm and weights in kg.',
  });
