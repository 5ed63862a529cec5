import { screen } from '@testing-library/react-native';

import { buildSampleCity } from '../../dev/sampleContent/city/buildSampleCity';
import { CITY_TODAY } from '../support/factories';
import {
  createLocatedPhone,
  getCoordinateNorth,
  launchMap,
  setOnline,
} from '../support/mapActions';
import { feed, getCardTitle, library, renderMap } from '../support/mapFixtures';
import { createPhone, waitForRequests } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

describe('the list', () => {
  test('is sorted nearest first', async () => {
    await renderMap();

    await pressButton('Show list');

    const [first, second] = screen.getAllByText(/^Central/);
    expect(first).toHaveTextContent('Central Nursery');
    expect(second).toHaveTextContent('Central Library');
  });

  test('shows only the matches of a search', async () => {
    await renderMap();

    await enterText('Search places', 'library');

    expect(screen.getByText('Central Library')).toBeOnTheScreen();
    expect(screen.getByText('1 place · Nearest first')).toBeOnTheScreen();
  });

  test('moves the map to the matches of a search', async () => {
    await renderMap({
      facilities: [{ ...library, ...getCoordinateNorth(9000) }],
    });
    await enterText('Search places', 'library');

    await pressButton('Show map');

    expect(
      screen.getByLabelText('Nursing room: Central Library'),
    ).toBeOnTheScreen();
  });

  test('returns to the map when a search without matches is cleared', async () => {
    await renderMap();
    await enterText('Search places', 'zeppelin');

    await pressButton('Clear filters');

    expect(screen.getByLabelText('Nursery: Central Nursery')).toBeOnTheScreen();
  });

  test('replaces the map offline, and stays usable', async () => {
    const phone = await renderMap();

    await setOnline(phone, false);
    await pressButton(/^Central Library/);

    expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
    expect(getCardTitle('Central Library')).toBeOnTheScreen();
  });

  test('replaces the map in a build without one', async () => {
    const phone = await createLocatedPhone({ feed });

    await launchMap({ ...phone, MapView: null });

    expect(screen.getByText('Central Library')).toBeOnTheScreen();
    expect(screen.queryByText('Show map')).toBeNull();
  });

  test('mounts one screen of rows at ten times the city', async () => {
    const { facilities } = buildSampleCity(CITY_TODAY, 10);
    await renderMap({ facilities });

    await pressButton('Show list');

    expect(screen.getAllByLabelText(/^Save/).length).toBeLessThan(30);
  });
});

describe('location', () => {
  test('opening the map shows no permission prompt', async () => {
    const phone = await createPhone({ feed });

    await launchMap(phone);

    expect(phone.permissions.requested).not.toContain('location');
  });

  test('"Locate me" moves the map to the user', async () => {
    const coordinate = getCoordinateNorth(9000);
    const phone = await createPhone({
      feed: { facilities: [{ ...library, ...coordinate }] },
    });
    phone.geolocation.result = { status: 'success', coordinate };
    await launchMap(phone);

    await pressButton('Locate me');

    expect(
      screen.getByLabelText('Nursing room: Central Library'),
    ).toBeOnTheScreen();
  });

  test('"Locate me" offers the settings when location is denied', async () => {
    const phone = await renderMap();
    phone.permissions.denied.add('location');

    await pressButton('Locate me');
    await pressButton('Open settings');

    expect(phone.permissions.openSettingsCount).toBe(1);
  });

  test('distances follow the position on foreground', async () => {
    const phone = await renderMap();
    await pressButton('Show list');

    phone.geolocation.result = {
      status: 'success',
      coordinate: getCoordinateNorth(250),
    };
    phone.appLifecycle.enterForeground();
    await waitForRequests();

    expect(screen.getByText('Chuo · 50 m')).toBeOnTheScreen();
  });

  test('distances disappear once the permission is revoked', async () => {
    const phone = await renderMap();
    await pressButton('Show list');

    phone.permissions.denied.add('location');
    phone.appLifecycle.enterForeground();
    await waitForRequests();

    expect(screen.queryAllByText(/\d m$/)).toEqual([]);
  });
});
