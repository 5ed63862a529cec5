import type { CalendarDate } from '../types/common';
import type { AgeBand } from '../types/feed';
import type { ChildProfile } from '../types/records';
import { getAgeInMonths } from './age';

/** In order of age. */
export const AGE_BANDS: readonly AgeBand[] = ['pregnancy', '0', '1-2', '3-5'];

/** The wards and age bands by which city content is matched to a family. */
export interface Family {
  wards: string[];
  ageBands: AgeBand[];
}

/** A child of six or older stays in the band 3-5. */
export function getAgeBand(
  profile: ChildProfile,
  today: CalendarDate,
): AgeBand {
  if (profile.kind === 'pregnancy') {
    return 'pregnancy';
  }
  const ageMonths = getAgeInMonths(profile.birthDate, today);
  if (ageMonths < 12) {
    return '0';
  }
  return ageMonths < 36 ? '1-2' : '3-5';
}

export function buildFamily(
  profiles: readonly ChildProfile[],
  homeWard: string | undefined,
  today: CalendarDate,
): Family {
  const wards = [homeWard, ...profiles.map(profile => profile.ward)];
  const ageBands = profiles.map(profile => getAgeBand(profile, today));
  return {
    wards: [...new Set(wards.filter(ward => ward !== undefined))],
    ageBands: AGE_BANDS.filter(ageBand => ageBands.includes(ageBand)),
  };
}
