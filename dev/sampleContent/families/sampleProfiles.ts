import { addDays, addMonths } from '../../../src/domain/calendarDate';
import type { CalendarDate, Language } from '../../../src/types/common';
import type { Child, Pregnancy } from '../../../src/types/records';

export interface SampleProfiles {
  baby: Child;
  toddler: Child;
  preschooler: Child;
  pregnancy: Pregnancy;
}

export function buildSampleProfiles(
  today: CalendarDate,
  language: Language,
): SampleProfiles {
  const creationDate = addDays(today, -120);
  return {
    baby: {
      id: 'sample-baby',
      kind: 'child',
      name: { en: 'Hana', ja: 'はな' }[language],
      avatar: 'rabbit',
      sex: 'female',
      birthDate: addMonths(addDays(today, -12), -4),
      createdAt: `${creationDate}T01:00:00.000Z`,
    },
    preschooler: {
      id: 'sample-preschooler',
      kind: 'child',
      name: { en: 'Sota', ja: 'そうた' }[language],
      avatar: 'bear',
      sex: 'male',
      birthDate: addMonths(addDays(today, -5), -50),
      createdAt: `${creationDate}T02:00:00.000Z`,
    },
    toddler: {
      id: 'sample-toddler',
      kind: 'child',
      name: { en: 'Mei', ja: 'めい' }[language],
      avatar: 'cat',
      sex: 'female',
      birthDate: addMonths(addDays(today, -20), -27),
      createdAt: `${creationDate}T03:00:00.000Z`,
    },
    pregnancy: {
      id: 'sample-pregnancy',
      kind: 'pregnancy',
      name: { en: 'Mame', ja: 'まめちゃん' }[language],
      avatar: 'rabbit',
      dueDate: addDays(today, 95),
      prePregWeightKg: 52,
      motherHeightCm: 158,
      createdAt: `${creationDate}T04:00:00.000Z`,
    },
  };
}
