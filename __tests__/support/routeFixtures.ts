import { buildFacility } from './factories';
import { createLocatedPhone, getCoordinateNorth } from './mapActions';
import { launchApp } from './renderApp';

export const facilities = [
  buildFacility({ name: 'North Hall', ...getCoordinateNorth(1500) }),
  buildFacility({ name: 'Civic Plaza', lat: 43.0625, lon: 141.35043 }),
  buildFacility({
    name: 'Corner Shop',
    amenities: ['diaper'],
    ...getCoordinateNorth(50),
  }),
];
export const WALK_TO_PLAZA = '8 min · 620 m';

export async function renderHome() {
  const phone = await createLocatedPhone({ feed: { facilities } });
  await launchApp(phone);
  return phone;
}
