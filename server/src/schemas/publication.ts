import { z } from 'zod';

import { parseClosures, parseSchedule } from '../domain/scheduleText.js';
import { getSessionKey, sortSessions } from '../domain/sessionOrder.js';
import {
  amenitySchema,
  eventSchema,
  facilitySchema,
  noticeSchema,
  purposeSchema,
  salonSchema,
  sessionSchema,
  supportSystemSchema,
} from './cityContent.js';
import type { Dataset } from './datasets.js';
import {
  ageBandSchema,
  calendarDateSchema,
  coordinateFields,
  dateTimeSchema,
  idSchema,
  timeOfDaySchema,
} from './fields.js';
import {
  checkDoses,
  checkEventPeriod,
  checkNoticePeriod,
  checkPercentileOrder,
  checkScheduleFields,
  checkTimeOrder,
} from './publicationRules.js';
import {
  checkupSchema,
  growthPercentileSchema,
  vaccineSchema,
  wardSchema,
} from './referenceContent.js';

const yearCheck = z.regex(/^(19|2\d)\d\d/, 'expected a year from 1900 to 2999');

/** Normalized to UTC, as PostgreSQL returns it, so that items compare equal. */
const instantSchema = dateTimeSchema
  .check(yearCheck)
  .transform(text => new Date(text).toISOString());

const textSchema = z.string().default('');
const flagSchema = z.boolean().default(false);

/** An array that drops repeated values. */
function buildSetSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value[]> {
  return z.array(valueSchema).transform(values => [...new Set(values)]);
}

const wardIdsSchema = buildSetSchema(idSchema);
const ageBandsSchema = buildSetSchema(ageBandSchema);

/** Rejects 0, which spreadsheets hold in place of a missing coordinate. */
function buildCoordinateSchema(range: z.ZodNumber, error: string): z.ZodNumber {
  return z
    .number(error)
    .refine(value => value !== 0 && range.safeParse(value).success, error);
}

const locationFields = {
  lat: buildCoordinateSchema(
    coordinateFields.lat,
    'expected a latitude from -90 to 90 such as 43.0621, not 0 and not swapped with the longitude',
  ),
  lon: buildCoordinateSchema(
    coordinateFields.lon,
    'expected a longitude from -180 to 180 such as 141.3544, not 0',
  ),
};

const sessionsSchema = z
  .array(
    sessionSchema
      .extend({ date: calendarDateSchema.check(yearCheck) })
      .superRefine(checkTimeOrder),
  )
  .refine(
    sessions => new Set(sessions.map(getSessionKey)).size === sessions.length,
    'expected one session per date and startTime',
  )
  .transform(sortSessions);

const scheduleFields = {
  schedule: z
    .string()
    .refine(
      parseSchedule,
      'expected a schedule such as 毎週月曜, 第2・第4火曜日, 月曜～金曜, 月・水・金, or dates with a year',
    )
    .optional(),
  startTime: timeOfDaySchema.optional(),
  endTime: timeOfDaySchema.optional(),
  closedOn: z
    .string()
    .refine(
      parseClosures,
      'expected 祝日, 年末年始, dates with a year, or ranges such as 2027/8/13～2027/8/16',
    )
    .optional(),
};

const SCHEMAS = {
  wards: wardSchema.extend({
    id: idSchema.regex(/^\w[\w-]*$/, 'expected ASCII letters, digits, _ or -'),
    ...locationFields,
  }),
  systems: supportSystemSchema.extend({
    summary: textSchema,
    body: textSchema,
    eligibility: textSchema,
    howToApply: textSchema,
    contact: textSchema,
    purposes: buildSetSchema(purposeSchema),
    ageBands: ageBandsSchema,
    wards: wardIdsSchema,
    updatedAt: instantSchema,
  }),
  events: eventSchema
    .extend({
      ...locationFields,
      description: textSchema,
      venueName: textSchema,
      start: instantSchema,
      end: instantSchema,
      isAllDay: flagSchema,
      ageTarget: textSchema,
      ageBands: ageBandsSchema.default([]),
    })
    .superRefine(checkEventPeriod),
  salons: salonSchema
    .extend({
      ...locationFields,
      ...scheduleFields,
      notes: textSchema,
      sessions: sessionsSchema.default([]),
    })
    .superRefine(checkScheduleFields)
    .superRefine(checkTimeOrder),
  facilities: facilitySchema.extend({
    ...locationFields,
    amenities: buildSetSchema(amenitySchema),
    hours: textSchema,
    phoneVisible: flagSchema,
  }),
  vaccines: vaccineSchema
    .extend({
      overview: textSchema,
      seasonMonths: vaccineSchema.shape.seasonMonths.unwrap().min(1).optional(),
    })
    .superRefine(checkDoses),
  notices: noticeSchema
    .extend({
      body: textSchema,
      targetAgeBands: ageBandsSchema,
      wards: wardIdsSchema,
      publishedAt: instantSchema,
      expiresAt: instantSchema.optional(),
    })
    .superRefine(checkNoticePeriod),
  checkups: checkupSchema.extend({ description: textSchema }),
  'growth-percentiles':
    growthPercentileSchema.superRefine(checkPercentileOrder),
};

type ContentItems = { [D in Dataset]: z.infer<(typeof SCHEMAS)[D]> };

/** An item as editors publish it. The feed's items are computed from these. */
export type ContentItem<D extends Dataset = Dataset> = ContentItems[D];

/** The feed's item schemas, plus defaults, salon schedules and cross-field rules. */
export const PUBLICATION_SCHEMAS: Record<
  Dataset,
  z.ZodType<ContentItem> & { shape: Record<string, z.ZodType> }
> = SCHEMAS;
