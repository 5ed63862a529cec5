import { screen } from '@testing-library/react-native';

import { buildFacility } from '../support/factories';
import { getCoordinateNorth, launchMap, pressMap } from '../support/mapActions';
import { createPhone } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const feed = {
  facilities: [
    buildFacility({ name: 'Civic Plaza', ...getCoordinateNorth(620) }),
  ],
};

test('acceptance 9: with location allowed, Route on a nursing-room pin shows a line, a distance and a time', async () => {
  await launchMap(await createPhone({ feed }));

  await pressButton('Nursing room: Civic Plaza');
  await pressButton('Route');

  expect(await screen.findByText('8 min · 620 m')).toBeOnTheScreen();
  expect(screen.getByTestId('route-line')).toBeOnTheScreen();
});

test('acceptance 10: with location denied, Route asks for a start point on the map and routes from it', async () => {
  const phone = await createPhone({ feed });
  phone.permissions.denied.add('location');
  await launchMap(phone);

  await pressButton('Nursing room: Civic Plaza');
  await pressButton('Route');
  expect(
    screen.getByText('Tap the map to pick a start point'),
  ).toBeOnTheScreen();

  await pressMap(getCoordinateNorth(220));
  expect(await screen.findByText('5 min · 400 m')).toBeOnTheScreen();
});
