import type { PreviewQuery } from '../../preview/previewParameters';
import type { Scene, SceneContext } from '../scene';

type Step = (context: SceneContext) => Promise<unknown>;

const query = { scenario: 'family' } as const;
const deniedQuery = { ...query, deny: 'location' } as const;
const noMapQuery = { ...query, map: 'none' } as const;

function buildScene(
  name: string,
  sceneQuery: PreviewQuery,
  steps: Step[],
): Scene {
  return {
    name: `map-${name}`,
    query: sceneQuery,
    async prepareScreen(context) {
      for (const runStep of steps) {
        await runStep(context);
      }
    },
  };
}

const openMap: Step = ({ pressControl, t }) =>
  pressControl('tab', t('common.tabs.Map'));

const openList: Step = ({ pressControl, t }) =>
  pressControl('button', t('map.showList'));

const pressShortcut: Step = ({ pressControl, t }) =>
  pressControl('button', t('map.nursingRoom.title'));

const pressMarker: Step = ({ pressControl }) =>
  pressControl('button', /Odori Family Centre|大通子育てひろば館/);

const pressRoute: Step = ({ pressControl, t }) =>
  pressControl('button', t('map.route.start'));

const pressLocate: Step = ({ pressControl, t }) =>
  pressControl('button', t('map.locate.label'));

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

const SELECT_EVENT = [
  openMap,
  searchPlaces('手形'),
  selectResult(/print|手形/i),
];

const OPEN_EVENT_MAP_CARD: Step[] = [
  ...SELECT_EVENT,
  ({ pressControl, t }) => pressControl('button', t('map.viewEvent')),
  ({ scrollContent }) => scrollContent(260),
];

export const MAP_SCENES: Scene[] = [
  buildScene('overview', query, [openMap]),
  buildScene('clusters', query, [openMap, zoomOut]),
  buildScene('list', query, [openMap, openList]),
  buildScene('search', query, [openMap, searchPlaces('Maruyama')]),
  buildScene('no-match', query, [openMap, searchPlaces('zeppelin')]),
  buildScene('facility', query, [openMap, pressMarker]),
  buildScene('salon', query, [
    openMap,
    searchPlaces('サロンどんぐり'),
    selectResult(/Donguri|どんぐり/),
  ]),
  buildScene('event', query, SELECT_EVENT),
  buildScene('detail-card', query, OPEN_EVENT_MAP_CARD),
  buildScene('detail-card-offline', query, [
    disconnectNetwork,
    ...OPEN_EVENT_MAP_CARD,
  ]),
  buildScene('detail-card-without-key', noMapQuery, OPEN_EVENT_MAP_CARD),
  buildScene('locate-denied', deniedQuery, [openMap, pressLocate]),
  buildScene('route', query, [openMap, pressMarker, pressRoute]),
  buildScene('route-refused', query, [refuseRoutes, pressShortcut]),
  buildScene('route-denied', deniedQuery, [
    openMap,
    searchPlaces('大通こども館'),
    selectResult(/Hall|こども館/),
    pressRoute,
  ]),
  buildScene('route-picked-start', deniedQuery, [
    openMap,
    searchPlaces('大通こども館'),
    selectResult(/Hall|こども館/),
    pressRoute,
    pickStartPoint,
    selectDriving,
  ]),
  buildScene('nursing-room', query, [pressShortcut]),
  buildScene('nursing-room-denied', deniedQuery, [pressShortcut]),
  buildScene('nursing-room-offline', query, [disconnectNetwork, pressShortcut]),
  buildScene('nursing-room-offline-denied', deniedQuery, [
    disconnectNetwork,
    pressShortcut,
  ]),
  buildScene('without-key', noMapQuery, [openMap]),
  buildScene('without-key-route', noMapQuery, [pressShortcut]),
  buildScene('offline', query, [disconnectNetwork, openMap]),
  buildScene('offline-no-cache', { ...query, network: 'offline' }, [openMap]),
  ...(['loading', 'empty', 'error'] as const).map(state => ({
    ...buildScene(state, query, [openMap]),
    feed: { facilities: state, salons: state, events: state },
  })),
];
