import { buildSavedItem } from '../../../src/domain/savedItems';
import type { CalendarDate, Language } from '../../../src/types/common';
import type { SavedItem } from '../../../src/types/records';

const SAVED_ITEMS = [
  {
    dataset: 'systems',
    itemId: 'child-allowance',
    en: 'Child allowance',
    ja: '児童手当',
  },
  {
    dataset: 'events',
    itemId: 'baby-massage-1',
    en: 'Baby massage',
    ja: 'ベビーマッサージ',
  },
  {
    dataset: 'salons',
    itemId: 'salon-odori-5',
    en: 'Odori Family Lounge',
    ja: '大通おやこラウンジ',
  },
  {
    dataset: 'facilities',
    itemId: 'facility-odori-2',
    en: 'Odori Health Centre',
    ja: '大通すこやかセンター',
  },
] as const;

export function buildSampleSavedItems(
  today: CalendarDate,
  language: Language,
): SavedItem[] {
  return SAVED_ITEMS.map(item =>
    buildSavedItem({ ...item, title: item[language] }, Date.parse(today)),
  );
}
