import type { CalendarDate, Language } from '../../../src/types/common';
import type { RecordCollections } from '../../../src/types/records';
import { buildSampleProfiles } from './sampleProfiles';
import { buildSampleVaccinations } from './sampleVaccinations';

export const SCENARIOS = ['family', 'pregnancy', 'large'] as const;

export type Scenario = (typeof SCENARIOS)[number];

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
    return { profile: [pregnancy] };
  }
  const children =
    scenario === 'large' ? [baby, preschooler, toddler] : [baby, preschooler];
  return {
    profile: children,
    ...buildSampleVaccinations(children, today, language),
  };
}
