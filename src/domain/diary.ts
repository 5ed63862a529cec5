import type { DiaryEntry, DiaryEntryType } from '../types/records';
import { createSearch } from './search';

export const MAX_ENTRY_TEXT_LENGTH = 1000;
export const MAX_ENTRY_PHOTO_COUNT = 4;

interface EntryFilters {
  keyword: string;
  /** Null keeps every type. */
  type: DiaryEntryType | null;
}

export const DEFAULT_ENTRY_FILTERS: EntryFilters = { keyword: '', type: null };

const searchEntries = createSearch<DiaryEntry>(entry => [entry.text]);

export function filterEntries(
  entries: readonly DiaryEntry[],
  { keyword, type }: EntryFilters,
): readonly DiaryEntry[] {
  return searchEntries(
    type ? entries.filter(entry => entry.type === type) : entries,
    keyword,
  );
}

/** Ids sort by creation time, so an edit does not reorder the records of one date. */
export function sortNewestFirst<Item extends Pick<DiaryEntry, 'id' | 'date'>>(
  records: readonly Item[],
): Item[] {
  // `sortBy` would build a key for each of thousands of entries after each save.
  return [...records].sort((first, second) => {
    const field = first.date === second.date ? 'id' : 'date';
    return first[field] < second[field] ? 1 : -1;
  });
}

/** True when `entry` is in another month than the entry listed before it. */
export function isMonthGroupStart(
  entry: DiaryEntry,
  precedingEntry: DiaryEntry | undefined,
): boolean {
  return entry.date.slice(0, 7) !== precedingEntry?.date.slice(0, 7);
}

export function hasEntryContent(
  entry: Pick<DiaryEntry, 'text' | 'photoUris' | 'heightCm' | 'weightKg'>,
): boolean {
  return (
    entry.text !== '' ||
    entry.photoUris.length > 0 ||
    entry.heightCm !== undefined ||
    entry.weightKg !== undefined
  );
}
