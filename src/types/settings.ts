import * as z from 'zod';

import { LANGUAGES } from './common';

export const settingsSchema = z.object({
  ward: z.string().optional(),
  /** Absent until the user picks one; the phone's language applies meanwhile. */
  language: z.enum(LANGUAGES).optional(),
  remindersOn: z.boolean(),
  cityNoticesOn: z.boolean(),
  wardTopicOn: z.boolean(),
  reminderHour: z.int().min(0).max(23),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  remindersOn: true,
  cityNoticesOn: true,
  wardTopicOn: true,
  reminderHour: 9,
};
