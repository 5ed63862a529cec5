import type {
  Event,
  Facility,
  Salon,
  SupportSystem,
  Vaccine,
} from '../types/feed';
import type { Place } from '../types/map';
import type { Translatable } from './localization';
import { createSearch } from './search';

type FacilityFeature = Facility['category'] | Facility['amenities'][number];

/** The words that parents type for a category or an amenity, which the feed holds as a code. */
const FEATURE_KEYWORDS: Record<FacilityFeature, string> = {
  nursery: '保育園 保育所 nursery',
  kindergarten: '幼稚園 kindergarten',
  public: '公共施設 public facility',
  nursing: '授乳室 nursing room breastfeeding',
  diaper: 'おむつ替え おむつ交換 diaper nappy changing',
};

function getTextsInAllLanguages<Field extends string>(
  item: Translatable & Partial<Record<Field, string>>,
  fields: Field[],
): (string | undefined)[] {
  // The first keystroke runs this for every item, and `flatMap` is much slower.
  const texts: (string | undefined)[] = [];
  for (const field of fields) {
    texts.push(item[field], item.translations?.en?.[field]);
  }
  return texts;
}

export const searchSystems = createSearch<SupportSystem>(system =>
  getTextsInAllLanguages(system, ['title', 'summary']),
);

export const searchEvents = createSearch<Event>(event =>
  getTextsInAllLanguages(event, ['title', 'venueName', 'description']),
);

export const searchSalons = createSearch<Salon>(salon =>
  getTextsInAllLanguages(salon, ['name', 'address']),
);

function getFacilityTexts(facility: Facility): (string | undefined)[] {
  return getTextsInAllLanguages(facility, ['name', 'address']).concat(
    FEATURE_KEYWORDS[facility.category],
    facility.amenities.map(amenity => FEATURE_KEYWORDS[amenity]),
  );
}

export const searchFacilities = createSearch(getFacilityTexts);

export const searchPlaces = createSearch<Place>(({ dataset, item }) => {
  switch (dataset) {
    case 'events':
      return getTextsInAllLanguages(item, ['title', 'venueName']);
    case 'salons':
      return getTextsInAllLanguages(item, ['name', 'address']);
    case 'facilities':
      return getFacilityTexts(item);
  }
});

export const searchVaccines = createSearch<Vaccine>(vaccine =>
  getTextsInAllLanguages(vaccine, ['name', 'overview']),
);
