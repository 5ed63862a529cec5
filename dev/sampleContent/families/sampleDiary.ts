import * as z from 'zod';

import { addDays, countDaysBetween } from '../../../src/domain/calendarDate';
import { interpolateLine } from '../../../src/domain/chart';
import { GESTATION_DAYS } from '../../../src/domain/gestation';
import {
  buildGrowthReference,
  getGraphAgeMonths,
  MAX_GRAPH_AGE_MONTHS,
} from '../../../src/domain/growth';
import {
  LANGUAGES,
  type CalendarDate,
  type Language,
} from '../../../src/types/common';
import type { Measure } from '../../../src/types/feed';
import {
  DIARY_ENTRY_TYPES,
  type Child,
  type DiaryEntry,
  type Pregnancy,
  type PregWeight,
} from '../../../src/types/records';
import { buildRange, getCyclicItem } from '../city/sequences';
import { REFERENCE_CONTENT } from '../referenceContent';
import entryData from './data/diaryEntries.json';

const contentSchema = z.object({
  type: z.enum(DIARY_ENTRY_TYPES),
  text: z.record(z.enum(LANGUAGES), z.string()),
  photoCount: z.int().default(0),
  heightCm: z.number().optional(),
  weightKg: z.number().optional(),
});
const templateSchema = contentSchema.extend({ ageDays: z.int() });

const TEMPLATES = z
  .object({
    baby: z.array(templateSchema),
    preschooler: z.array(templateSchema),
    recurring: z.array(contentSchema),
  })
  .parse(entryData);

/** In a generated diary, one in this many entries has photos, or measurements. */
const PHOTO_INTERVAL = 12;
const MEASUREMENT_INTERVAL = 25;

const GAIN_KG_BY_WEEK = [
  [8, 0.2],
  [10, -0.4],
  [12, 0.3],
  [16, 1.6],
  [20, 3.3],
  [22, 4.1],
  [24, 5.2],
  [26, 5.9],
] as const;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function buildEntry(
  child: Child,
  index: number,
  { ageDays, text, photoCount, ...fields }: z.infer<typeof templateSchema>,
  language: Language,
): DiaryEntry {
  // The leading zeros sort this id before the time-ordered id of any new entry.
  const id = `${String(index).padStart(8, '0')}-${child.id}`;
  const date = addDays(child.birthDate, ageDays);
  return {
    ...fields,
    id,
    childId: child.id,
    date,
    text: text[language],
    photoUris: buildRange(1, photoCount).map(number => `${id}-${number}.jpg`),
    updatedAt: `${date}T00:00:00.000Z`,
  };
}

export function buildSampleEntries(
  child: Child,
  templateName: 'baby' | 'preschooler',
  language: Language,
): DiaryEntry[] {
  return TEMPLATES[templateName].map((template, index) =>
    buildEntry(child, index, template, language),
  );
}

function getMedianMeasurement(
  { birthDate, sex = 'female' }: Child,
  measure: Measure,
  ageDays: number,
): number | undefined {
  const { median } = buildGrowthReference(
    REFERENCE_CONTENT['growth-percentiles'],
    measure,
    sex,
    MAX_GRAPH_AGE_MONTHS,
  );
  const ageMonths = getGraphAgeMonths(birthDate, addDays(birthDate, ageDays));
  const value = interpolateLine(median, ageMonths);
  return value && roundToTenth(value);
}

/** Generates `entryCount` entries, shared evenly by `children` and spread from each birth to `today`. */
export function generateDiaryEntries(
  children: readonly Child[],
  entryCount: number,
  today: CalendarDate,
  language: Language,
): DiaryEntry[] {
  const countPerChild = Math.ceil(entryCount / children.length);
  return buildRange(0, entryCount - 1).map(overallIndex => {
    const child = getCyclicItem(children, overallIndex);
    const index = Math.floor(overallIndex / children.length);
    const ageDays = Math.floor(
      (countDaysBetween(child.birthDate, today) * index) / countPerChild,
    );
    const template = { ...getCyclicItem(TEMPLATES.recurring, index), ageDays };
    if (index % PHOTO_INTERVAL === 0) {
      template.photoCount = getCyclicItem([1, 2, 1, 3], index / PHOTO_INTERVAL);
    }
    if (index % MEASUREMENT_INTERVAL === 0) {
      template.heightCm = getMedianMeasurement(child, 'height', ageDays);
      template.weightKg = getMedianMeasurement(child, 'weight', ageDays);
    }
    return buildEntry(child, index, template, language);
  });
}

export function buildSamplePregWeights({
  id,
  dueDate,
  prePregWeightKg = 52,
}: Pregnancy): PregWeight[] {
  return GAIN_KG_BY_WEEK.map(([week, gainKg]) => ({
    id: `${id}-week-${week}`,
    profileId: id,
    date: addDays(dueDate, week * 7 - GESTATION_DAYS),
    weightKg: roundToTenth(prePregWeightKg + gainKg),
  }));
}
