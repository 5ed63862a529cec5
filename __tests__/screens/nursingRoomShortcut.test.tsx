import { screen } from '@testing-library/react-native';

import { buildFacility } from '../support/factories';
import {
  createLocatedPhone,
  getCoordinateNorth,
  pressMap,
  setOnline,
} from '../support/mapActions';
import { launchApp } from '../support/renderApp';
import { renderHome, WALK_TO_PLAZA } from '../support/routeFixtures';
import { pressButton, pressCheckbox, pressTab } from '../support/userActions';

const PLAZA_URL = 'https://maps.apple.com/?daddr=43.0625,141.35043&dirflg=w';

test('routes to the nearest room in one tap', async () => {
  await renderHome();

  await pressButton('Nearest nursing room');

  expect(await screen.findByText(WALK_TO_PLAZA)).toBeOnTheScreen();
});

test('with location denied, routes to the room nearest a tap on the map', async () => {
  const phone = await renderHome();
  phone.permissions.denied.add('location');

  await pressButton('Nearest nursing room');
  await pressMap(getCoordinateNorth(1400));

  expect(screen.getByText('North Hall')).toBeOnTheScreen();
  expect(screen.getByTestId('route-line')).toBeOnTheScreen();
});

test('offline, opens the nearest room in device maps in two taps', async () => {
  const phone = await renderHome();
  await setOnline(phone, false);

  await pressButton('Nearest nursing room');
  await pressButton('Open in device maps');

  expect(phone.linkOpener.openedUrls).toEqual([PLAZA_URL]);
});

test('offline with location denied, opens a listed room in device maps in three taps', async () => {
  const phone = await renderHome();
  phone.permissions.denied.add('location');
  await setOnline(phone, false);

  await pressButton('Nearest nursing room');
  await pressButton(/^Civic Plaza/);
  await pressButton('Open in device maps');

  expect(phone.linkOpener.openedUrls).toEqual([PLAZA_URL]);
});

test('works with the nursing layer off, and leaves it off', async () => {
  await renderHome();
  await pressTab('Map');
  await pressCheckbox('Nursing room');
  await pressTab('Home');

  await pressButton('Nearest nursing room');
  await screen.findByText(WALK_TO_PLAZA);
  await pressButton('Close');

  expect(
    screen.getByRole('checkbox', { name: 'Nursing room' }),
  ).not.toBeChecked();
});

test('is not repeated on returning to the tab', async () => {
  await renderHome();
  await pressButton('Nearest nursing room');
  await pressButton('Close');

  await pressTab('Home');
  await pressTab('Map');

  expect(screen.queryByTestId('route-line')).toBeNull();
});

test('says so when the city lists no nursing room', async () => {
  await launchApp(
    await createLocatedPhone({
      feed: { facilities: [buildFacility({ amenities: ['diaper'] })] },
    }),
  );

  await pressButton('Nearest nursing room');

  expect(
    screen.getByText('The city hasn’t listed any nursing rooms yet.'),
  ).toBeOnTheScreen();
});
