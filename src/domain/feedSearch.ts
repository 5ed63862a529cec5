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

export const searchFacilities = createSearch<Facility>(facility =>
  getTextsInAllLanguages(facility, ['name', 'address']),
);

export const searchPlaces = createSearch<Place>(({ dataset, item }) =>
  dataset === 'events'
    ? getTextsInAllLanguages(item, ['title', 'venueName'])
    : getTextsInAllLanguages(item, ['name', 'address']),
);

export const searchVaccines = createSearch<Vaccine>(vaccine =>
  getTextsInAllLanguages(vaccine, ['name', 'overview']),
);
