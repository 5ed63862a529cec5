import * as z from 'zod';

import { zSex } from '../api/generated/zod.gen';

// These schemas define the stored format and check shape only. Input limits
// belong to the forms, so that tightening a limit never hides a stored record.

const idSchema = z.string().min(1);
const calendarDateSchema = z.iso.date();
const dateTimeSchema = z.iso.datetime();

/** A file name in the photo directory, whose path changes on an iOS update. */
const photoFileNameSchema = z.string().regex(/^[\w-]+\.jpg$/);

export const AVATARS = [
  'rabbit',
  'bear',
  'cat',
  'panda',
  'fox',
  'koala',
  'penguin',
  'dog',
  'lion',
  'hamster',
] as const;

export const DIARY_ENTRY_TYPES = ['note', 'milestone', 'illness'] as const;

export const SAVABLE_DATASETS = [
  'systems',
  'events',
  'salons',
  'facilities',
] as const;

const profileFields = {
  id: idSchema,
  name: z.string(),
  avatar: z.enum(AVATARS),
  sex: zSex.optional(),
  ward: z.string().optional(),
  photoUri: photoFileNameSchema.optional(),
  prePregWeightKg: z.number().optional(),
  motherHeightCm: z.number().optional(),
  createdAt: dateTimeSchema,
};

const childSchema = z.object({
  ...profileFields,
  kind: z.literal('child'),
  birthDate: calendarDateSchema,
  /** Present when the profile was converted from a pregnancy. */
  dueDate: calendarDateSchema.optional(),
});

const pregnancySchema = z.object({
  ...profileFields,
  kind: z.literal('pregnancy'),
  dueDate: calendarDateSchema,
});

export const RECORD_SCHEMAS = {
  profile: z.discriminatedUnion('kind', [childSchema, pregnancySchema]),
  // Compiled, because each launch validates thousands of entries.
  diaryEntry: z.compile(
    z.object({
      id: idSchema,
      childId: idSchema,
      date: calendarDateSchema,
      type: z.enum(DIARY_ENTRY_TYPES),
      text: z.string(),
      heightCm: z.number().optional(),
      weightKg: z.number().optional(),
      photoUris: z.array(photoFileNameSchema),
      updatedAt: dateTimeSchema,
    }),
  ),
  pregWeight: z.object({
    id: idSchema,
    profileId: idSchema,
    date: calendarDateSchema,
    weightKg: z.number(),
  }),
  /** `vaccineId` and `doseIndex` are absent for a vaccination entered by name. */
  vaccinationRecord: z.object({
    id: idSchema,
    childId: idSchema,
    vaccineId: idSchema.optional(),
    doseIndex: z.int().optional(),
    vaccineName: z.string(),
    date: calendarDateSchema,
    note: z.string().optional(),
  }),
  /** A vaccine that the parent marked "Not needed" for a child. */
  vaccineExemption: z.object({
    id: idSchema,
    childId: idSchema,
    vaccineId: idSchema,
  }),
  checkupRecord: z.object({
    id: idSchema,
    childId: idSchema,
    checkupId: idSchema,
    checkupName: z.string(),
    date: calendarDateSchema,
  }),
  /** `title` names the item after it has left the feed. */
  savedItem: z.object({
    id: idSchema,
    dataset: z.enum(SAVABLE_DATASETS),
    itemId: idSchema,
    title: z.string(),
    savedAt: dateTimeSchema,
  }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordByKind = {
  [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
};

/** A record together with its kind. */
export type TaggedRecord<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: { kind: K; record: RecordByKind[K] };
}[Kind];

/** All records of a family, by kind, in no particular order. */
export type RecordCollections = {
  [Kind in RecordKind]: RecordByKind[Kind][];
};

export type Avatar = (typeof AVATARS)[number];
export type Child = z.infer<typeof childSchema>;
export type Pregnancy = z.infer<typeof pregnancySchema>;
export type ChildProfile = RecordByKind['profile'];
export type DiaryEntry = RecordByKind['diaryEntry'];
export type DiaryEntryType = DiaryEntry['type'];
export type PregWeight = RecordByKind['pregWeight'];
export type VaccinationRecord = RecordByKind['vaccinationRecord'];
export type VaccineExemption = RecordByKind['vaccineExemption'];
export type CheckupRecord = RecordByKind['checkupRecord'];
export type SavedItem = RecordByKind['savedItem'];
export type SavableDataset = SavedItem['dataset'];
