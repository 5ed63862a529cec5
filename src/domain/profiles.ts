import type { CalendarDate } from '../types/common';
import {
  AVATARS,
  type Avatar,
  type ChildProfile,
  type RecordCollections,
} from '../types/records';
import { addDays, addMonths, type DateRange } from './calendarDate';
import { getOwnedRecords, getPhotoFileNames, groupRecords } from './records';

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

export interface ContentCount {
  content:
    | 'diaryEntry'
    | 'photo'
    | 'vaccinationRecord'
    | 'checkupRecord'
    | 'pregWeight';
  count: number;
}

/** Counts what is removed together with `profile`, leaving out zero counts. */
export function countProfileContents(
  collections: RecordCollections,
  profile: ChildProfile,
): ContentCount[] {
  const ownedRecords = getOwnedRecords(collections, profile.id);
  const owned = groupRecords(ownedRecords);
  const photoCount =
    ownedRecords.flatMap(getPhotoFileNames).length + (profile.photoUri ? 1 : 0);
  const counts: ContentCount[] = [
    { content: 'diaryEntry', count: owned.diaryEntry.length },
    { content: 'photo', count: photoCount },
    { content: 'vaccinationRecord', count: owned.vaccinationRecord.length },
    { content: 'checkupRecord', count: owned.checkupRecord.length },
    { content: 'pregWeight', count: owned.pregWeight.length },
  ];
  return counts.filter(({ count }) => count > 0);
}
