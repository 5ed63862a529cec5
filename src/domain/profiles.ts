import type { CalendarDate } from '../types/common';
import {
  AVATARS,
  type Avatar,
  type ChildProfile,
  type RecordCollections,
} from '../types/records';
import { addDays, addMonths, type DateRange } from './calendarDate';
import { countContents, getOwnedRecords, type ContentCount } from './records';

export const MAX_NAME_LENGTH = 20;

export function getBirthDateRange(today: CalendarDate): DateRange {
  return { from: addMonths(today, -7 * 12), to: today };
}

export function getDueDateRange(today: CalendarDate): DateRange {
  return { from: addDays(today, -14), to: addDays(today, 300) };
}

/** Returns the avatars that none of `siblings` has; all of them once each is taken. */
export function getAvailableAvatars(
  siblings: readonly Pick<ChildProfile, 'avatar'>[],
): readonly [Avatar, ...Avatar[]] {
  const [first, ...rest] = AVATARS.filter(
    avatar => !siblings.some(sibling => sibling.avatar === avatar),
  );
  return first ? [first, ...rest] : AVATARS;
}

/** Returns the date of the child's first record; a birth date cannot move past it. */
export function getFirstRecordDate(
  collections: RecordCollections,
  childId: string,
): CalendarDate | undefined {
  return [
    ...collections.diaryEntry,
    ...collections.vaccinationRecord,
    ...collections.checkupRecord,
  ]
    .filter(record => record.childId === childId)
    .map(record => record.date)
    .sort()[0];
}

/** Counts what is removed together with `profile`. */
export function countProfileContents(
  collections: RecordCollections,
  profile: ChildProfile,
): ContentCount[] {
  return countContents([
    ...getOwnedRecords(collections, profile.id),
    { kind: 'profile', record: profile },
  ]);
}
