import type { Scene } from '../scene';
import { buildScene, FAMILY_QUERY, pressButton, type Step } from './sceneSteps';

const DENIED_QUERY = { ...FAMILY_QUERY, deny: 'location' } as const;
const NO_MAP_QUERY = { ...FAMILY_QUERY, map: 'none' } as const;

const openMap: Step = ({ pressControl, t }) =>
  pressControl('tab', t('common.tabs.Map'));

const openList = pressButton(t => t('map.showList'));

const pressShortcut = pressButton(t => t('map.nursingRoom.title'));

const pressMarker: Step = ({ pressControl }) =>
  pressControl('button', /Odori Family Centre|大通子育てひろば館/);

const pressRoute = pressButton(t => t('map.route.start'));

const pressLocate = pressButton(t => t('map.locate.label'));

const selectDriving: Step = ({ pressControl, t }) =>
  pressControl('radio', t('map.route.modes.driving'));

const pickStartPoint: Step = async ({ page, t }) => {
  await page.getByText(t('map.route.pickStart')).waitFor();
  await page.getByTestId('map').click({ position: { x: 30, y: 150 } });
};

const zoomOut: Step = ({ scrollContent }) => scrollContent(720);

const disconnectNetwork: Step = ({ reloadPreview }) =>
  reloadPreview({ network: 'offline' });

const refuseRoutes: Step = ({ page }) =>
  page.route('**/routes', route => route.fulfill({ status: 503 }));

function searchPlaces(keyword: string): Step {
  return ({ page }) => page.getByRole('searchbox').fill(keyword);
}

function selectResult(name: RegExp): Step {
  return ({ pressControl }) => pressControl('button', name);
}

const EVENT_SELECTION_STEPS = [
  openMap,
  searchPlaces('手形'),
  selectResult(/print|手形/i),
];

const EVENT_MAP_CARD_STEPS: Step[] = [
  ...EVENT_SELECTION_STEPS,
  ({ pressControl, t }) => pressControl('button', t('map.viewEvent')),
  ({ scrollContent }) => scrollContent(260),
];

export const MAP_SCENES: Scene[] = [
  buildScene('map-overview', FAMILY_QUERY, [openMap]),
  buildScene('map-clusters', FAMILY_QUERY, [openMap, zoomOut]),
  buildScene('map-list', FAMILY_QUERY, [openMap, openList]),
  buildScene('map-search', FAMILY_QUERY, [openMap, searchPlaces('Maruyama')]),
  buildScene('map-no-match', FAMILY_QUERY, [openMap, searchPlaces('zeppelin')]),
  buildScene('map-facility', FAMILY_QUERY, [openMap, pressMarker]),
  buildScene('map-salon', FAMILY_QUERY, [
    openMap,
    searchPlaces('サロンどんぐり'),
    selectResult(/Donguri|どんぐり/),
  ]),
  buildScene('map-event', FAMILY_QUERY, EVENT_SELECTION_STEPS),
  buildScene('map-detail-card', FAMILY_QUERY, EVENT_MAP_CARD_STEPS),
  buildScene('map-detail-card-offline', FAMILY_QUERY, [
    disconnectNetwork,
    ...EVENT_MAP_CARD_STEPS,
  ]),
  buildScene('map-detail-card-without-key', NO_MAP_QUERY, EVENT_MAP_CARD_STEPS),
  buildScene('map-locate-denied', DENIED_QUERY, [openMap, pressLocate]),
  buildScene('map-route', FAMILY_QUERY, [openMap, pressMarker, pressRoute]),
  buildScene('map-route-refused', FAMILY_QUERY, [refuseRoutes, pressShortcut]),
  buildScene('map-route-denied', DENIED_QUERY, [
    openMap,
    searchPlaces('大通こども館'),
    selectResult(/Hall|こども館/),
    pressRoute,
  ]),
  buildScene('map-route-picked-start', DENIED_QUERY, [
    openMap,
    searchPlaces('大通こども館'),
    selectResult(/Hall|こども館/),
    pressRoute,
    pickStartPoint,
    selectDriving,
  ]),
  buildScene('map-nursing-room', FAMILY_QUERY, [pressShortcut]),
  buildScene('map-nursing-room-denied', DENIED_QUERY, [pressShortcut]),
  buildScene('map-nursing-room-offline', FAMILY_QUERY, [
    disconnectNetwork,
    pressShortcut,
  ]),
  buildScene('map-nursing-room-offline-denied', DENIED_QUERY, [
    disconnectNetwork,
    pressShortcut,
  ]),
  buildScene('map-without-key', NO_MAP_QUERY, [openMap]),
  buildScene('map-without-key-route', NO_MAP_QUERY, [pressShortcut]),
  buildScene('map-offline', FAMILY_QUERY, [disconnectNetwork, openMap]),
  buildScene('map-offline-no-cache', { ...FAMILY_QUERY, network: 'offline' }, [
    openMap,
  ]),
  ...(['loading', 'empty', 'error'] as const).map(state => ({
    ...buildScene(`map-${state}`, FAMILY_QUERY, [openMap]),
    feed: { facilities: state, salons: state, events: state },
  })),
];
