import type { FeedItem } from '../../schemas/datasets.js';

type Facility = FeedItem<'facilities'>;

function mergeFacilities(first: Facility, second: Facility): Facility {
  const isPhoneHidden = second.phone !== undefined && !second.phoneVisible;
  return {
    ...first,
    category: first.category === 'public' ? second.category : first.category,
    amenities: [...new Set([...first.amenities, ...second.amenities])],
    hours: first.hours || second.hours,
    phoneVisible: first.phoneVisible && !isPhoneHidden,
  };
}

/** Merges a facility that several sources list, and omits hidden phones. */
export function buildFeedFacilities(facilities: Facility[]): Facility[] {
  const facilitiesById = new Map<string, Facility>();
  for (const facility of facilities) {
    const first = facilitiesById.get(facility.id);
    facilitiesById.set(
      facility.id,
      first ? mergeFacilities(first, facility) : facility,
    );
  }
  return [...facilitiesById.values()].map(facility =>
    facility.phoneVisible ? facility : { ...facility, phone: undefined },
  );
}
