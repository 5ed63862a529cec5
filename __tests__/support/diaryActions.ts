import type { DiaryEntry } from '../../src/types/records';
import { buildChild, buildDiaryEntry } from './factories';
import { renderApp, type PhoneOptions, type TestPhone } from './renderApp';
import { readStoredRecords } from './storedData';
import { pressButton, pressTab } from './userActions';

export const DIARY_CHILD = buildChild({
  birthDate: '2026-08-01',
  sex: 'female',
});

export async function openDiaryTab(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressTab('Diary');
  return phone;
}

/** Opens the timeline of `child`, with one entry for each item of `entries`. */
export function openTimeline(
  entries: Partial<DiaryEntry>[] = [],
  child = DIARY_CHILD,
) {
  return openDiaryTab({
    records: {
      profile: [child],
      diaryEntry: entries.map(entry => buildDiaryEntry(child.id, entry)),
    },
  });
}

export async function openNewEntry(existingEntries?: Partial<DiaryEntry>[]) {
  const phone = await openTimeline(existingEntries);
  await pressButton('Add entry');
  return phone;
}

export async function openSavedEntry(entry: Partial<DiaryEntry> = {}) {
  const phone = await openTimeline([{ ...entry, text: 'Saved text' }]);
  await pressButton('Saved text');
  return phone;
}

export async function readStoredEntries(phone: TestPhone) {
  return (await readStoredRecords(phone)).diaryEntry;
}

/** Returns the name of every file on the phone, temporary files included. */
export function getFileNames({ fileSystem }: TestPhone) {
  return [...fileSystem.files.keys()].map(path => path.replace(/.*\//, ''));
}
