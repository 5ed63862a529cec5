import type { Facility } from '../../../src/types/feed';
import nicknames from './data/nicknames.json';
import {
  FACILITY_TEMPLATES,
  getFacilityKinds,
  type FacilityKind,
} from './facilityKinds';
import { NEIGHBORHOODS, type Neighborhood, type Site } from './neighborhoods';
import { joinWords, type LocalizedText } from './sampleFields';
import { getCyclicItem } from './sequences';

export interface FacilitySite extends Site {
  id: string;
  kind: FacilityKind;
  name: LocalizedText;
  wardId: string;
}

const FIRST_PHONE_SUFFIX = 2000;
const HIDDEN_PHONE_INTERVAL = 7;
/** Coprime with nicknames.length, so nicknames differ within a neighborhood. */
const NICKNAME_STRIDE = 7;

function buildName(
  neighborhood: Neighborhood,
  kind: FacilityKind,
  nicknameIndex: number,
): LocalizedText {
  const { category, nameSuffix } = FACILITY_TEMPLATES[kind];
  const nickname = getCyclicItem(nicknames, nicknameIndex);
  return category === 'public'
    ? joinWords(neighborhood.name, nameSuffix)
    : joinWords(neighborhood.name, nickname, nameSuffix);
}

export const FACILITY_SITES: FacilitySite[] = NEIGHBORHOODS.flatMap(
  (neighborhood, neighborhoodIndex) =>
    getFacilityKinds(neighborhood).map((kind, siteIndex) => ({
      ...getCyclicItem(neighborhood.sites, siteIndex),
      id: `facility-${neighborhood.id}-${siteIndex + 1}`,
      kind,
      name: buildName(
        neighborhood,
        kind,
        neighborhoodIndex + siteIndex * NICKNAME_STRIDE,
      ),
      wardId: neighborhood.wardId,
    })),
);

export function buildFacilities(): Facility[] {
  return FACILITY_SITES.map(
    ({ id, kind, name, wardId, address, coordinate }, index) => {
      const { category, amenities, hours } = FACILITY_TEMPLATES[kind];
      const phoneVisible = (index + 1) % HIDDEN_PHONE_INTERVAL !== 0;
      return {
        id,
        name: name.ja,
        category,
        amenities: [...amenities],
        ward: wardId,
        address: address.ja,
        ...coordinate,
        hours: hours.ja,
        ...(phoneVisible && { phone: `011-000-${FIRST_PHONE_SUFFIX + index}` }),
        phoneVisible,
        translations: {
          en: { name: name.en, address: address.en, hours: hours.en },
        },
      };
    },
  );
}
