import { screen } from '@testing-library/react-native';

import {
  createLocatedPhone,
  getCoordinateNorth,
  launchMap,
  pressMap,
  setOnline,
} from '../support/mapActions';
import {
  event,
  feed,
  getCardTitle,
  library,
  nursery,
  renderMap,
} from '../support/mapFixtures';
import { relaunchApp, waitForRequests } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressTab,
} from '../support/userActions';

describe('layers', () => {
  test('switching a layer off removes its markers only', async () => {
    await renderMap();

    await pressCheckbox('Nursery');

    expect(screen.queryByLabelText('Nursery: Central Nursery')).toBeNull();
    expect(
      screen.getByLabelText('Nursing room: Central Library'),
    ).toBeOnTheScreen();
  });

  test('a layer stays off after a relaunch', async () => {
    const phone = await renderMap();
    await pressCheckbox('Nursery');

    await relaunchApp(phone);
    await pressTab('Map');

    expect(screen.getByRole('checkbox', { name: 'Nursery' })).not.toBeChecked();
  });

  test('an event leaves the map when it ends', async () => {
    const phone = await renderMap({ salons: [] });
    const marker = screen.getByLabelText('Event venue: Handprint art');

    phone.clock.setNow(Date.parse(event.end));
    await waitForRequests();

    expect(marker).not.toBeOnTheScreen();
  });
});

describe('markers', () => {
  test('a cluster zooms in until its places separate', async () => {
    await renderMap({
      facilities: [library, { ...nursery, ...getCoordinateNorth(840) }],
    });

    await pressButton('2 places. Zoom in');

    expect(screen.getByLabelText('Nursery: Central Nursery')).toBeOnTheScreen();
  });

  test('each place at one coordinate can be chosen', async () => {
    await renderMap();

    await pressButton('Salon: Salon Donguri, and 1 more here');
    await pressButton('Handprint art');

    expect(getCardTitle('Handprint art')).toBeOnTheScreen();
  });

  test('a user who is away from the city starts in their ward', async () => {
    const phone = await createLocatedPhone({
      feed,
      settings: { ward: 'chuo' },
    });
    phone.geolocation.result = {
      status: 'success',
      coordinate: { lat: 35.68, lon: 139.77 },
    };

    await launchMap(phone);

    expect(screen.getByLabelText('Nursery: Central Nursery')).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('shows the hours of a facility', async () => {
    await renderMap();

    await pressButton('Nursing room: Central Library');

    expect(screen.getByText('9:00–17:00')).toBeOnTheScreen();
  });

  test('calls a visible phone number', async () => {
    const phone = await renderMap();

    await pressButton('Nursing room: Central Library');
    await pressButton('011-000-1234');

    expect(phone.linkOpener.openedUrls).toEqual(['tel:0110001234']);
  });

  test('omits a phone number that is not visible', async () => {
    await renderMap();

    await pressButton('Nursery: Central Nursery');

    expect(getCardTitle('Central Nursery')).toBeOnTheScreen();
    expect(screen.queryByText('011-000-9999')).toBeNull();
  });

  test('saves its place', async () => {
    const phone = await renderMap();

    await pressButton('Nursery: Central Nursery');
    await pressButton(/^Save.*Central Nursery/);

    const { savedItem } = await readStoredRecords(phone);
    expect(savedItem).toMatchObject([
      { dataset: 'facilities', itemId: nursery.id },
    ]);
  });

  test('closes on a tap on the map', async () => {
    await renderMap();
    await pressButton('Nursery: Central Nursery');

    await pressMap(getCoordinateNorth(0));

    expect(screen.queryByText('Central Nursery')).toBeNull();
  });

  test('says so when its place has left the feed', async () => {
    const phone = await renderMap();
    await pressButton('Nursery: Central Nursery');

    phone.feedServer.feed.facilities = [library];
    phone.clock.setNow(Date.parse(event.start));
    phone.appLifecycle.enterForeground();
    await waitForRequests();

    expect(getCardTitle('No longer listed')).toBeOnTheScreen();
  });
});

test.each([
  ['Salon', 'Salon Donguri', 'View salon'],
  ['Event venue', 'Handprint art', 'View event'],
])(
  '"Show on map" selects a place while the layer %s is off',
  async (layerName, title, linkLabel) => {
    await renderMap();
    await pressCheckbox(layerName);
    await enterText('Search places', title);
    await pressButton(new RegExp(`^${title}`));
    await pressButton(linkLabel);
    await waitForRequests();

    await pressButton(/Show on map/);

    expect(
      await screen.findByLabelText(`Selected: ${title}`),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: layerName })).not.toBeChecked();
  },
);

test('offline, a detail says that its map needs a connection', async () => {
  const phone = await renderMap({ salons: [] });
  await pressButton('Event venue: Handprint art');
  await pressButton('View event');

  await setOnline(phone, false);

  expect(screen.getByRole('button', { name: /Show on map/ })).toHaveTextContent(
    /Map needs a connection/,
  );
});
