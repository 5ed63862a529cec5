import type { CalendarDate } from '../../../src/types/common';
import type { Salon } from '../../../src/types/feed';
import nicknames from './data/nicknames.json';
import salonNotes from './data/salonNotes.json';
import { getFacilityKinds } from './facilityKinds';
import { NEIGHBORHOODS, type Neighborhood, type Site } from './neighborhoods';
import { buildCalendarDays, buildSessions } from './salonSessions';
import { getSalonTemplates, type SalonTemplate } from './salonTemplates';
import { getCyclicItem } from './sequences';

/** Separates the nicknames, notes and cancellations of neighboring salons. */
const SEED_STRIDE = 8;

function getSalonSite(
  neighborhood: Neighborhood,
  { hostKind }: SalonTemplate,
  templateIndex: number,
): Site {
  const facilityKinds = getFacilityKinds(neighborhood);
  const siteIndex = hostKind
    ? facilityKinds.indexOf(hostKind)
    : facilityKinds.length + templateIndex;
  return getCyclicItem(neighborhood.sites, siteIndex);
}

export function buildSalons(today: CalendarDate): Salon[] {
  const days = buildCalendarDays(today);
  return NEIGHBORHOODS.flatMap((neighborhood, neighborhoodIndex) =>
    getSalonTemplates(neighborhood).map((template, templateIndex) => {
      const seed = neighborhoodIndex + templateIndex * SEED_STRIDE;
      const name = template.buildName(
        neighborhood.name,
        getCyclicItem(nicknames, seed),
      );
      const { address, coordinate } = getSalonSite(
        neighborhood,
        template,
        templateIndex,
      );
      const notes = getCyclicItem(salonNotes, seed);
      const schedule = getCyclicItem(template.schedules, neighborhoodIndex);
      return {
        id: `salon-${neighborhood.id}-${templateIndex + 1}`,
        name: name.ja,
        ward: neighborhood.wardId,
        address: address.ja,
        ...coordinate,
        notes: notes.ja,
        sessions: buildSessions(schedule, days, seed),
        translations: {
          en: { name: name.en, address: address.en, notes: notes.en },
        },
      };
    }),
  );
}
