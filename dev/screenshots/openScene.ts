import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
  Route,
} from '@playwright/test';

import { toCityTime, toTimestamp } from '../../src/domain/cityTime';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/types/common';
import { CITY_UTC_OFFSET_MINUTES } from '../sampleContent/city/sampleFields';
import type { Scene, SceneContext } from './scene';

/** A morning in the city, when salons are open. */
const SCENE_TIME = '10:15';
const ACTION_TIMEOUT_MS = 45_000;
const IDLE_PERIOD_MS = 250;
const POLL_INTERVAL_MS = 50;

export const SCENE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Asia/Tokyo',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

const FEED_HANDLERS = {
  loading: () => undefined,
  error: (route: Route) => route.fulfill({ status: 503 }),
  empty: (route: Route) => route.fulfill({ json: { items: [] } }),
};

/** Returns a function that waits until `page` has had no request for `IDLE_PERIOD_MS`. */
function watchRequests(
  page: Page,
  ignoredPaths: string[],
): () => Promise<void> {
  const pendingRequests = new Set<unknown>();
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      pendingRequests.clear();
    } else if (!ignoredPaths.some(path => request.url().endsWith(path))) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  return async () => {
    let wasIdle = false;
    while (!wasIdle || pendingRequests.size > 0) {
      await page.evaluate(
        'new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 }))',
      );
      wasIdle = pendingRequests.size === 0;
      await page.waitForTimeout(wasIdle ? IDLE_PERIOD_MS : POLL_INTERVAL_MS);
    }
  };
}

/**
 * Creates a context for many scenes, one at a time. Its blank page keeps the
 * window open, since opening a window costs more than a scene does.
 */
export async function createSceneContext(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    ...SCENE_CONTEXT_OPTIONS,
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.newPage();
  return context;
}

async function clearStorage(page: Page): Promise<void> {
  const { origin } = new URL((await page.request.head('/')).url());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb',
  });
}

/** Loads a fresh install of the preview and brings it into `scene`. */
export async function openScene(
  page: Page,
  scene: Scene,
  language: Language,
): Promise<void> {
  const { t } = createI18n(language);
  const today = toCityTime(Date.now(), CITY_UTC_OFFSET_MINUTES).date;
  await page.clock.setSystemTime(
    toTimestamp({ date: today, time: SCENE_TIME }, CITY_UTC_OFFSET_MINUTES),
  );

  const feedStates = Object.entries(scene.feed ?? {});
  for (const [dataset, state] of feedStates) {
    await page.route(`**/feed/${dataset}`, FEED_HANDLERS[state]);
  }
  const waitUntilIdle = watchRequests(
    page,
    feedStates
      .filter(([, state]) => state === 'loading')
      .map(([dataset]) => `/feed/${dataset}`),
  );

  const context: SceneContext = {
    page,
    t,
    language,
    today,
    async pressControl(role, name) {
      const modal = page.locator('[aria-modal]');
      const scope = (await modal.count()) > 0 ? modal : page;
      await scope.getByRole(role, { name }).first().click();
    },
    async pickDate(fieldName, date) {
      await context.pressControl('button', fieldName);
      await page.getByLabel(t('common.datePicker')).fill(date);
      await context.pressControl('button', t('common.done'));
    },
    async reloadPreview(query) {
      await page.goto(
        `/?${new URLSearchParams({ ...scene.query, ...query, language })}`,
      );
      await page.getByRole('button').first().waitFor();
      await waitUntilIdle();
    },
    async scrollContent(distance) {
      await waitUntilIdle();
      const { width, height } =
        page.viewportSize() ?? SCENE_CONTEXT_OPTIONS.viewport;
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },
  };

  await clearStorage(page);
  await context.reloadPreview({});
  await scene.prepareScreen?.(context);
  await waitUntilIdle();
}
