import type { CalendarDate, Language } from '../../../src/types/common';
import type { RecordCollections } from '../../../src/types/records';
import {
  buildSampleEntries,
  buildSamplePregWeights,
  generateDiaryEntries,
} from './sampleDiary';
import { buildSampleProfiles } from './sampleProfiles';
import { buildSampleSavedItems } from './sampleSavedItems';
import { buildSampleVaccinations } from './sampleVaccinations';

export const SCENARIOS = ['family', 'pregnancy', 'large'] as const;

type Scenario = (typeof SCENARIOS)[number];

const LARGE_ENTRY_COUNT = 6000;

export function buildScenarioRecords(
  scenario: Scenario,
  today: CalendarDate,
  language: Language,
): Partial<RecordCollections> {
  const { baby, toddler, preschooler, pregnancy } = buildSampleProfiles(
    today,
    language,
  );
  if (scenario === 'pregnancy') {
    return {
      profile: [pregnancy],
      pregWeight: buildSamplePregWeights(pregnancy),
    };
  }
  const children =
    scenario === 'large' ? [baby, preschooler, toddler] : [baby, preschooler];
  const diaryEntry =
    scenario === 'large'
      ? generateDiaryEntries(children, LARGE_ENTRY_COUNT, today, language)
      : [
          ...buildSampleEntries(baby, 'baby', language),
          ...buildSampleEntries(preschooler, 'preschooler', language),
        ];
  return {
    profile: children,
    savedItem: buildSampleSavedItems(today, language),
    diaryEntry,
    ...buildSampleVaccinations(children, today, language),
  };
}
