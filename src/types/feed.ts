import type * as Api from '../api/generated/types.gen';

export type {
  AgeBand,
  Amenity,
  Checkup,
  Coordinate,
  Dose,
  Event,
  EventType,
  Facility,
  FacilityCategory,
  GrowthPercentile,
  Measure,
  Notice,
  Purpose,
  Route,
  RouteRequest,
  Salon,
  Session,
  SessionStatus,
  Sex,
  SupportSystem,
  TravelMode,
  Vaccine,
  VaccineCategory,
  Ward,
} from '../api/generated/types.gen';

/** The items of each dataset, by dataset name. */
export interface Feed {
  wards: Api.GetFeedWardsResponse['items'];
  systems: Api.GetFeedSystemsResponse['items'];
  events: Api.GetFeedEventsResponse['items'];
  salons: Api.GetFeedSalonsResponse['items'];
  facilities: Api.GetFeedFacilitiesResponse['items'];
  vaccines: Api.GetFeedVaccinesResponse['items'];
  notices: Api.GetFeedNoticesResponse['items'];
  checkups: Api.GetFeedCheckupsResponse['items'];
  'growth-percentiles': Api.GetFeedGrowthPercentilesResponse['items'];
}

export type Dataset = keyof Feed;

export const DATASETS: readonly Dataset[] = [
  'wards',
  'systems',
  'events',
  'salons',
  'facilities',
  'vaccines',
  'notices',
  'checkups',
  'growth-percentiles',
];
