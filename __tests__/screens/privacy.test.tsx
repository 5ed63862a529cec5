import { act, screen } from '@testing-library/react-native';

import { createHttpRouter } from '../../src/adapters/httpRouter';
import { HOUR_MS } from '../../src/domain/calendarDate';
import { DATASETS } from '../../src/types/feed';
import {
  buildFacility,
  buildNotice,
  buildSalon,
  NOW,
} from '../support/factories';
import { FULL_FAMILY } from '../support/fullFamily';
import { enablePolling } from '../support/notifications';
import {
  closeApp,
  createPhone,
  launchApp,
  relaunchApp,
  waitForRequests,
} from '../support/renderApp';
import {
  enterText,
  pressButton,
  pressTab,
  selectFilter,
} from '../support/userActions';

const feed = {
  facilities: [buildFacility({ lat: 43.06, lon: 141.35 })],
  salons: [buildSalon({ name: 'Salon Hiyoko', ward: 'kita' })],
  notices: [buildNotice({ wards: ['kita'], targetAgeBands: ['0'] })],
};

async function recordFamilyRequests() {
  const phone = await createPhone({
    feed,
    records: FULL_FAMILY,
    settings: { ward: 'kita' },
  });
  enablePolling(phone);
  Object.assign(phone, { router: createHttpRouter(phone.apiClient) });
  phone.geolocation.result = {
    status: 'success',
    coordinate: { lat: 43.0612345, lon: 141.3512345 },
  };
  await launchApp(phone);

  await pressTab('Diary');
  await pressButton('Add entry');
  await enterText('Weight', '6.5');
  await pressButton('Save');

  await pressTab('Vaccines');
  await pressButton(/^Record date: 5-in-1/);
  await pressButton('Save');

  await pressTab('City');
  await pressTab('Salons');
  await selectFilter('Ward', 'Kita');
  await enterText('Search salons', 'hiyoko');
  await pressButton('Save Salon Hiyoko');
  await pressButton('Salon Hiyoko');
  await pressButton('Back');

  await pressTab('Home');
  await pressButton('Settings');
  await pressButton('Export a backup');
  await pressButton('Export');
  await act(async () => phone.clock.setNow(NOW + HOUR_MS));
  await relaunchApp(phone);

  await pressButton('Nearest nursing room');
  await screen.findByRole('button', { name: 'Open in device maps' });
  await waitForRequests();
  await closeApp();
  return phone.feedServer.requests;
}

async function recordEmptyAppRequests() {
  const phone = await createPhone({ feed });
  await launchApp(phone);
  await relaunchApp(phone);
  return phone.feedServer.requests;
}

/** Each test server has its own port, so the Host header is left out. */
function getDistinctFeedRequests(requests) {
  return new Set(
    requests
      .filter(({ url }) => url !== '/routes')
      .map(request =>
        JSON.stringify({
          ...request,
          headers: { ...request.headers, host: undefined },
        }),
      ),
  );
}

test('apart from routes, a family’s requests are identical to those of an empty app', async () => {
  const familyRequests = getDistinctFeedRequests(await recordFamilyRequests());
  const expectedRequests = getDistinctFeedRequests(
    await recordEmptyAppRequests(),
  );

  // Each dataset is requested with and without its etag.
  expect(familyRequests.size).toBe(2 * DATASETS.length);
  expect(familyRequests).toEqual(expectedRequests);
});

test('a route request holds only the rounded origin, the destination and the mode', async () => {
  const requests = await recordFamilyRequests();

  const routeBodies = requests
    .filter(({ url }) => url === '/routes')
    .map(({ body }) => JSON.parse(body));
  expect(routeBodies).toEqual([
    {
      origin: { lat: 43.0612, lon: 141.3512 },
      destination: { lat: 43.06, lon: 141.35 },
      mode: 'walking',
    },
  ]);
});
