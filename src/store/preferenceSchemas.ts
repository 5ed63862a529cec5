import * as z from 'zod';

import { zAgeBand, zEventType, zPurpose } from '../api/generated/zod.gen';
import { DATE_PRESETS } from '../domain/dateFilter';
import { SYSTEM_SORT_ORDERS } from '../domain/systems';
import { MAP_LAYERS } from '../types/map';
import { settingsSchema } from '../types/settings';
import type { PreferenceKey, RootState } from './rootReducer';

const stringsSchema = z.array(z.string());
const dateSchema = z.iso.date();

const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(['vaccine', 'checkup', 'event']),
  childId: z.string().optional(),
  itemId: z.string(),
  title: z.string(),
  doseIndex: z.int().optional(),
  targetDate: dateSchema,
  targetTime: z.string().optional(),
  fireDate: dateSchema,
  fireAt: z.number(),
  state: z.enum(['scheduled', 'delivered', 'dismissed']),
});

/** The stored shape of each preference slice. The compiler reports a field that is missing here. */
export const PREFERENCE_SCHEMAS = {
  backup: z.object({
    lastExportedAt: z.number().nullable(),
    needsBackupNote: z.boolean(),
    chosenSettingNames: stringsSchema,
  }),
  filters: z.object({
    systems: z.object({
      purposes: z.array(zPurpose),
      ageBands: z.array(zAgeBand),
      wards: stringsSchema,
      isForMyChildren: z.boolean(),
    }),
    systemSortOrder: z.enum(SYSTEM_SORT_ORDERS),
    mapLayers: z.array(z.enum(MAP_LAYERS)),
    events: z.object({
      dates: z.union([
        z.enum(DATE_PRESETS),
        z.object({ from: dateSchema, to: dateSchema }),
      ]),
      types: z.array(zEventType),
      wards: stringsSchema,
      isForMyChildren: z.boolean(),
    }),
    eventView: z.enum(['list', 'calendar']),
    salons: z.object({
      wards: stringsSchema,
      date: dateSchema.nullable(),
      isOpenToday: z.boolean(),
    }),
    replacementCount: z.int(),
  }),
  inbox: z.object({
    readIds: stringsSchema,
    dismissedIds: stringsSchema,
    seenNoticeIds: stringsSchema,
    needsNoticeBaseline: z.boolean(),
    cancellations: z.array(
      z.object({ id: z.string(), detectedAt: z.number() }),
    ),
    permissionPrompt: z.enum(['unanswered', 'postponed', 'requested']),
  }),
  reminders: z.object({ items: z.array(reminderSchema) }),
  settings: settingsSchema,
  usage: z.object({
    isFirstLaunch: z.boolean(),
    selectedProfileId: z.string().nullable(),
  }),
} satisfies { [Key in PreferenceKey]: z.ZodType<RootState[Key]> };
