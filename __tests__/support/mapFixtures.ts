import { screen } from '@testing-library/react-native';

import { buildEvent, buildFacility, buildSalon } from './factories';
import {
  createLocatedPhone,
  getCoordinateNorth,
  launchMap,
} from './mapActions';

export const library = buildFacility({
  name: 'Central Library',
  phone: '011-000-1234',
  phoneVisible: true,
  ...getCoordinateNorth(900),
});
export const nursery = buildFacility({
  name: 'Central Nursery',
  category: 'nursery',
  amenities: [],
  phone: '011-000-9999',
  ...getCoordinateNorth(300),
});
const salon = buildSalon(getCoordinateNorth(-600));
export const event = buildEvent(getCoordinateNorth(-600));
export const feed = {
  facilities: [library, nursery],
  salons: [salon],
  events: [event],
};

export async function renderMap(overrides?: Partial<typeof feed>) {
  const phone = await createLocatedPhone({ feed: { ...feed, ...overrides } });
  await launchMap(phone);
  return phone;
}

export function getCardTitle(name: string) {
  return screen.getByRole('heading', { name });
}
