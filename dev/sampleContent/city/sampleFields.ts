import { toTimestamp } from '../../../src/domain/cityTime';
import type {
  CalendarDate,
  Language,
  TimeOfDay,
} from '../../../src/types/common';

export type LocalizedText = Record<Language, string>;

export const CITY_UTC_OFFSET_MINUTES = 9 * 60;

/** Converts `date` and `time` in city time to an ISO date-time in UTC. */
export function toDateTime(date: CalendarDate, time: TimeOfDay): string {
  return new Date(
    toTimestamp({ date, time }, CITY_UTC_OFFSET_MINUTES),
  ).toISOString();
}

export function buildSampleUrl(section: string, id: string): string {
  return `https://example.org/${section}/${id}`;
}

export function joinWords(...words: LocalizedText[]): LocalizedText {
  return {
    ja: words.map(word => word.ja).join(''),
    en: words.map(word => word.en).join(' '),
  };
}
