import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { setPlatform } from '../adapters/setPlatform';
import {
  createLocatedPhone,
  deferNextResult,
  launchMap,
  setOnline,
} from '../support/mapActions';
import { flushUpdates, waitForRequests } from '../support/renderApp';
import {
  facilities,
  renderHome,
  WALK_TO_PLAZA,
} from '../support/routeFixtures';
import { pressButton, pressRadio, pressTab } from '../support/userActions';

const DRIVE_TO_PLAZA = '1 min · 620 m';
const START_PROMPT = 'Tap the map to pick a start point';

async function renderPlazaCard() {
  const phone = await renderHome();
  await pressTab('Map');
  await pressButton('Nursing room: Civic Plaza');
  return phone;
}

afterEach(() => setPlatform('ios'));

describe('a route', () => {
  test('sends one request, with the origin rounded', async () => {
    const phone = await renderPlazaCard();

    await pressButton('Route');

    expect(phone.router.requests).toStrictEqual([
      {
        origin: { lat: 43.0569, lon: 141.3504 },
        destination: { lat: 43.0625, lon: 141.35043 },
        mode: 'walking',
      },
    ]);
    expect(screen.getByText(/go to the city’s server/)).toBeOnTheScreen();
  });

  test('is not replaced by the late response to an earlier request', async () => {
    const phone = await renderPlazaCard();
    const releaseWalkingRoute = deferNextResult(phone.router, 'getRoute');
    await pressButton('Route');
    await pressRadio('Drive');

    await releaseWalkingRoute();

    expect(screen.getByText(DRIVE_TO_PLAZA)).toBeOnTheScreen();
  });

  test('is not drawn when it arrives after another place was selected', async () => {
    const phone = await renderPlazaCard();
    const releaseRoute = deferNextResult(phone.router, 'getRoute');
    await pressButton('Route');
    await pressButton('Nursing room: North Hall');

    await releaseRoute();

    expect(screen.queryByTestId('route-line')).toBeNull();
  });

  test('is not requested when the position arrives after it was closed', async () => {
    const phone = await renderPlazaCard();
    const releasePosition = deferNextResult(
      phone.geolocation,
      'getCurrentPosition',
    );
    await pressButton('Route');
    await pressButton('Close');

    await releasePosition();

    expect(phone.router.requests).toEqual([]);
  });

  test.each([
    ['disabled', 'Location is switched off on this phone.'],
    ['timeout', 'Couldn’t find your location.'],
  ] as const)(
    'asks for a start point after the position failure %s',
    async (status, expectedMessage) => {
      const phone = await renderPlazaCard();
      phone.geolocation.result = { status };

      await pressButton('Route');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText(START_PROMPT)).toBeOnTheScreen();
    },
  );

  test('continues when the user returns from allowing location', async () => {
    const phone = await renderPlazaCard();
    phone.permissions.denied.add('location');
    await pressButton('Route');

    phone.permissions.denied.delete('location');
    phone.appLifecycle.enterForeground();
    await waitForRequests();

    expect(screen.getByText(WALK_TO_PLAZA)).toBeOnTheScreen();
  });

  test.each([
    ['noRoute', 'No route was found from this start point.'],
    ['rateLimited', 'Too many route requests just now.'],
    ['unavailable', 'The city’s route service is unavailable.'],
    ['unreachable', 'Couldn’t reach the city’s server.'],
  ] as const)(
    'that fails with %s says why, and offers device maps',
    async (failure, expectedMessage) => {
      const phone = await renderPlazaCard();
      phone.router.failure = failure;

      await pressButton('Route');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText('Open in device maps')).toBeOnTheScreen();
    },
  );

  test('can be retried after a failure', async () => {
    const phone = await renderPlazaCard();
    phone.router.failure = 'unavailable';
    await pressButton('Route');
    phone.router.failure = null;

    await pressButton('Retry');

    expect(screen.getByText(WALK_TO_PLAZA)).toBeOnTheScreen();
  });

  test('is requested when the connection returns', async () => {
    const phone = await renderPlazaCard();
    await setOnline(phone, false);
    await pressButton('Route');
    expect(phone.router.requests).toEqual([]);

    await setOnline(phone, true);

    expect(screen.getByText(WALK_TO_PLAZA)).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  test('device maps open through a geo URL', async () => {
    const phone = await renderPlazaCard();
    await pressButton('Route');
    setPlatform('android');

    await pressButton('Open in device maps');

    expect(phone.linkOpener.openedUrls).toEqual([
      'geo:43.0625,141.35043?q=43.0625,141.35043(Civic%20Plaza)',
    ]);
  });

  test('the back button steps from a route to its place', async () => {
    await launchMap(await createLocatedPhone({ feed: { facilities } }));
    setPlatform('android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Nursing room: Civic Plaza');
    await pressButton('Route');

    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
    await flushUpdates();

    expect(screen.getByText('Route')).toBeOnTheScreen();
  });
});
