import type { Amenity, FacilityCategory } from '../../../src/types/feed';
import type { Neighborhood } from './neighborhoods';
import type { LocalizedText } from './sampleFields';
import { getCyclicItem } from './sequences';

interface FacilityTemplate {
  nameSuffix: LocalizedText;
  category: FacilityCategory;
  amenities: Amenity[];
  hours: LocalizedText;
}

export const FACILITY_TEMPLATES = {
  childrenHall: {
    nameSuffix: { ja: 'こども館', en: 'Children’s Hall' },
    category: 'public',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '毎日 8:45〜18:00', en: 'Daily 8:45–18:00' },
  },
  communityCenter: {
    nameSuffix: { ja: 'ふれあいセンター', en: 'Community Centre' },
    category: 'public',
    amenities: ['diaper'],
    hours: { ja: '毎日 9:00〜21:00', en: 'Daily 9:00–21:00' },
  },
  familyCenter: {
    nameSuffix: { ja: '子育てひろば館', en: 'Family Centre' },
    category: 'public',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '毎日 9:00〜17:00', en: 'Daily 9:00–17:00' },
  },
  healthCenter: {
    nameSuffix: { ja: 'すこやかセンター', en: 'Health Centre' },
    category: 'public',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '毎日 8:45〜20:00', en: 'Daily 8:45–20:00' },
  },
  library: {
    nameSuffix: { ja: 'まちの図書室', en: 'Library' },
    category: 'public',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '毎日 9:30〜19:00', en: 'Daily 9:30–19:00' },
  },
  mall: {
    nameSuffix: { ja: 'こみちモール', en: 'Komichi Mall' },
    category: 'public',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '毎日 10:00〜21:00', en: 'Daily 10:00–21:00' },
  },
  sportsHall: {
    nameSuffix: { ja: 'スポーツ館', en: 'Sports Hall' },
    category: 'public',
    amenities: ['diaper'],
    hours: { ja: '毎日 9:00〜21:00', en: 'Daily 9:00–21:00' },
  },
  civicPlaza: {
    nameSuffix: { ja: '市民プラザ', en: 'Civic Plaza' },
    category: 'public',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '毎日 9:00〜22:00', en: 'Daily 9:00–22:00' },
  },
  parkHouse: {
    nameSuffix: { ja: 'みどりの休憩所', en: 'Park House' },
    category: 'public',
    amenities: ['diaper'],
    hours: { ja: '毎日 9:00〜17:00', en: 'Daily 9:00–17:00' },
  },
  nursery: {
    nameSuffix: { ja: '保育園', en: 'Nursery' },
    category: 'nursery',
    amenities: [],
    hours: { ja: '月〜土 7:00〜19:00', en: 'Mon–Sat 7:00–19:00' },
  },
  infantNursery: {
    nameSuffix: { ja: '乳児保育園', en: 'Baby Nursery' },
    category: 'nursery',
    amenities: [],
    hours: { ja: '月〜土 7:30〜18:30', en: 'Mon–Sat 7:30–18:30' },
  },
  communityNursery: {
    nameSuffix: { ja: 'こども園', en: 'Kodomo-en' },
    category: 'nursery',
    amenities: ['diaper', 'nursing'],
    hours: { ja: '月〜土 7:00〜20:00', en: 'Mon–Sat 7:00–20:00' },
  },
  kindergarten: {
    nameSuffix: { ja: '幼稚園', en: 'Kindergarten' },
    category: 'kindergarten',
    amenities: [],
    hours: { ja: '月〜金 8:30〜14:00', en: 'Mon–Fri 8:30–14:00' },
  },
  extendedKindergarten: {
    nameSuffix: { ja: 'の森幼稚園', en: 'Forest Kindergarten' },
    category: 'kindergarten',
    amenities: [],
    hours: { ja: '月〜金 8:00〜18:00', en: 'Mon–Fri 8:00–18:00' },
  },
} satisfies Record<string, FacilityTemplate>;

export type FacilityKind = keyof typeof FACILITY_TEMPLATES;

/** Every ward has at least five neighborhoods, and so one of each kind. */
const ROTATING_KINDS: FacilityKind[][] = [
  ['familyCenter', 'healthCenter'],
  ['library', 'mall'],
  ['civicPlaza', 'sportsHall'],
  ['library', 'parkHouse'],
  ['mall', 'parkHouse'],
];

/** The kind at each index occupies the site at that index of `neighborhood.sites`. */
export function getFacilityKinds(neighborhood: Neighborhood): FacilityKind[] {
  return [
    ...getCyclicItem(ROTATING_KINDS, neighborhood.indexInWard),
    'nursery',
    'childrenHall',
    'kindergarten',
    'infantNursery',
    'communityCenter',
    'nursery',
    'extendedKindergarten',
    'communityNursery',
  ];
}
