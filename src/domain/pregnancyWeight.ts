import type { CalendarDate } from '../types/common';
import type { ChildProfile } from '../types/records';
import { addDays, type DateRange } from './calendarDate';
import type { Axis } from './chart';
import { GESTATION_DAYS, getGestation } from './gestation';

/** A pregnancy, or the child that it was converted to. */
export type ProfileWithDueDate = ChildProfile & { dueDate: CalendarDate };

/** The total gain over a pregnancy. Without `minKg`, advice is individual. */
interface GainGuideline {
  minKg?: number;
  maxKg: number;
}

/** By pre-pregnancy BMI. Source: Japan Society of Obstetrics and Gynecology, 2021. */
const GAIN_GUIDELINES: { bmiBelow: number; guideline: GainGuideline }[] = [
  { bmiBelow: 18.5, guideline: { minKg: 12, maxKg: 15 } },
  { bmiBelow: 25, guideline: { minKg: 10, maxKg: 13 } },
  { bmiBelow: 30, guideline: { minKg: 7, maxKg: 10 } },
  { bmiBelow: Infinity, guideline: { maxKg: 5 } },
];

const WEEK_TICK_STEP = 8;

export function hasDueDate(
  profile: ChildProfile,
): profile is ProfileWithDueDate {
  return profile.dueDate !== undefined;
}

export function getGainGuideline({
  prePregWeightKg,
  motherHeightCm,
}: ChildProfile): GainGuideline | undefined {
  if (prePregWeightKg === undefined || motherHeightCm === undefined) {
    return undefined;
  }
  // Converting to metres first would put 64 kg at 160 cm just below 25.
  const bmi = (prePregWeightKg * 10_000) / motherHeightCm ** 2;
  return GAIN_GUIDELINES.find(({ bmiBelow }) => bmi < bmiBelow)?.guideline;
}

export function getWeightGain(
  { prePregWeightKg }: ChildProfile,
  latestWeightKg: number,
): number | undefined {
  return prePregWeightKg === undefined
    ? undefined
    : latestWeightKg - prePregWeightKg;
}

/** From week 0 until today, or until the birth. Never empty, although week 0 may be ahead. */
export function getWeightDateRange(
  profile: ProfileWithDueDate,
  today: CalendarDate,
): DateRange {
  const to = profile.kind === 'child' ? profile.birthDate : today;
  const startDate = addDays(profile.dueDate, -GESTATION_DAYS);
  return { from: startDate < to ? startDate : to, to };
}

/** The gestation week with its days as a fraction. */
export function getGraphWeek(
  dueDate: CalendarDate,
  date: CalendarDate,
): number {
  const { week, day } = getGestation(dueDate, date);
  return week + day / 7;
}

/** Ends at the due date, unless one of `weeks` is later. */
export function buildWeekAxis(weeks: readonly number[]): Axis {
  return {
    min: 0,
    max: Math.ceil(Math.max(GESTATION_DAYS / 7, ...weeks)),
    step: WEEK_TICK_STEP,
  };
}
