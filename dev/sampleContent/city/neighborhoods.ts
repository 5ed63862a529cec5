import wards from '../../../server/content/wards.json';
import type { Coordinate } from '../../../src/types/feed';
import { buildSiteCoordinates } from './buildSiteCoordinates';
import neighborhoods from './data/neighborhoods.json';
import type { LocalizedText } from './sampleFields';

/** A building. Facilities, salons and events at one site share its coordinate. */
export interface Site {
  coordinate: Coordinate;
  address: LocalizedText;
}

export interface Neighborhood {
  id: string;
  name: LocalizedText;
  wardId: string;
  /** The neighborhood at index 0 has the ward's family and health centers. */
  indexInWard: number;
  sites: Site[];
}

function buildAddress(
  wardName: LocalizedText,
  name: LocalizedText,
  seed: number,
): LocalizedText {
  const jo = (seed % 7) + 1;
  const chome = (seed % 9) + 1;
  const lot = `${(seed % 4) + 1}-${(seed % 23) + 1}`;
  return {
    ja: `${wardName.ja}${name.ja}${jo}条${chome}丁目${lot}`,
    en: `${name.en} ${jo}-jo ${chome}-chome ${lot}, ${wardName.en}`,
  };
}

export const NEIGHBORHOODS: Neighborhood[] = wards.items.flatMap(
  (ward, wardIndex) => {
    const wardName = { ja: ward.name, en: ward.translations.en.name };
    return neighborhoods
      .filter(({ wardId }) => wardId === ward.id)
      .map(({ wardId, name, ...center }, indexInWard) => {
        const seed = wardIndex * 10 + indexInWard;
        const sites = buildSiteCoordinates(center, seed).map(
          (coordinate, siteIndex) => ({
            coordinate,
            address: buildAddress(wardName, name, seed + (siteIndex + 1) * 11),
          }),
        );
        return { id: name.en.toLowerCase(), name, wardId, indexInWard, sites };
      });
  },
);
