import { z } from 'zod';

import {
  ageBandSchema,
  buildTranslationsSchema,
  calendarDateSchema,
  coordinateFields,
  dateTimeSchema,
  idSchema,
  requiredTextSchema,
  timeOfDaySchema,
  webUrlSchema,
} from './fields.js';

export const purposeSchema = z
  .enum(['money', 'health', 'childcare', 'consultation', 'pregnancy'])
  .meta({ id: 'Purpose' });

export const supportSystemSchema = z
  .object({
    id: idSchema,
    title: requiredTextSchema,
    summary: z.string(),
    body: z.string(),
    eligibility: z.string(),
    howToApply: z.string(),
    purposes: z.array(purposeSchema),
    ageBands: z.array(ageBandSchema),
    wards: z.array(idSchema).describe('Ward ids; empty means citywide.'),
    contact: z.string(),
    phone: z.string().optional(),
    url: webUrlSchema.optional(),
    isEmergency: z.boolean().optional().describe('Listed under urgent help.'),
    updatedAt: dateTimeSchema,
    translations: buildTranslationsSchema([
      'title',
      'summary',
      'body',
      'eligibility',
      'howToApply',
      'contact',
    ]),
  })
  .meta({ id: 'SupportSystem' });

const eventTypeSchema = z
  .enum([
    'workshop',
    'class',
    'play',
    'storytime',
    'consultation',
    'festival',
    'other',
  ])
  .meta({ id: 'EventType' });

export const eventSchema = z
  .object({
    id: idSchema,
    title: requiredTextSchema,
    description: z.string(),
    type: eventTypeSchema,
    ward: idSchema,
    venueName: z.string(),
    ...coordinateFields,
    start: dateTimeSchema,
    end: dateTimeSchema,
    isAllDay: z
      .boolean()
      .describe('Runs from 00:00 on its first day to 23:59 on its last day.'),
    ageTarget: z.string(),
    ageBands: z.array(ageBandSchema).describe('Empty means all ages.'),
    bookingRequired: z.boolean(),
    capacity: z.int32().positive().optional(),
    url: webUrlSchema.optional(),
    translations: buildTranslationsSchema([
      'title',
      'description',
      'venueName',
      'ageTarget',
    ]),
  })
  .meta({ id: 'Event' });

const sessionStatusSchema = z
  .enum(['scheduled', 'cancelled', 'finished'])
  .meta({ id: 'SessionStatus' });

export const sessionSchema = z
  .object({
    date: calendarDateSchema,
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    status: sessionStatusSchema,
  })
  .meta({ id: 'Session', description: 'The date and times are city time.' });

export const salonSchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema,
    ward: idSchema,
    address: z.string().optional(),
    ...coordinateFields,
    notes: z.string(),
    sessions: z.array(sessionSchema).describe('Ordered by date and startTime.'),
    translations: buildTranslationsSchema(['name', 'address', 'notes']),
  })
  .meta({ id: 'Salon' });

const facilityCategorySchema = z
  .enum(['nursery', 'kindergarten', 'public'])
  .meta({ id: 'FacilityCategory' });

export const amenitySchema = z
  .enum(['diaper', 'nursing'])
  .meta({ id: 'Amenity' });

export const facilitySchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema,
    category: facilityCategorySchema,
    amenities: z.array(amenitySchema),
    ward: idSchema,
    address: z.string().optional(),
    ...coordinateFields,
    hours: z.string(),
    phone: z.string().optional().describe('Served only when phoneVisible.'),
    phoneVisible: z.boolean(),
    translations: buildTranslationsSchema(['name', 'address', 'hours']),
  })
  .meta({ id: 'Facility' });

export const noticeSchema = z
  .object({
    id: idSchema,
    title: requiredTextSchema,
    body: z.string(),
    targetAgeBands: z.array(ageBandSchema).describe('Empty means all ages.'),
    wards: z.array(idSchema).describe('Ward ids; empty means citywide.'),
    url: webUrlSchema.optional(),
    publishedAt: dateTimeSchema,
    expiresAt: dateTimeSchema.optional(),
    translations: buildTranslationsSchema(['title', 'body']),
  })
  .meta({ id: 'Notice' });
