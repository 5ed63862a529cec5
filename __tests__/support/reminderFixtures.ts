import { REFERENCE_CONTENT } from '../../dev/sampleContent/referenceContent';
import { toLocalDate } from '../../src/domain/calendarDate';
import { createEmptyCollections } from '../../src/domain/records';
import {
  buildReminders,
  type ReminderInput,
} from '../../src/domain/reminders/buildReminders';
import type { RecordCollections } from '../../src/types/records';
import { buildChild } from './factories';

const { vaccines, checkups } = REFERENCE_CONTENT;

export const NEWBORN = buildChild({ birthDate: '2027-01-01' });

export function getLocalTimestamp(date: string, hour: number) {
  return toLocalDate(date, hour).getTime();
}

export function buildFamilyReminders(
  records: Partial<RecordCollections> = {},
  overrides: Partial<ReminderInput> = {},
) {
  return buildReminders({
    records: { ...createEmptyCollections(), profile: [NEWBORN], ...records },
    feed: { vaccines, checkups, events: [] },
    settings: { remindersOn: true, reminderHour: 9 },
    language: 'en',
    cityUtcOffsetMinutes: 540,
    now: getLocalTimestamp('2027-01-12', 12),
    previousReminders: [],
    ...overrides,
  });
}
