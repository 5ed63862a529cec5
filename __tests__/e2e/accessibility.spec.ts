import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type BrowserContext } from '@playwright/test';

import { createSceneContext, openScene } from '../../dev/screenshots/openScene';
import { SCENES } from '../../dev/screenshots/scenes';

test.describe.configure({ mode: 'parallel' });
test.use({ trace: 'off' });

let context: BrowserContext;

test.beforeAll(async ({ browser }, { project }) => {
  context = await createSceneContext(browser, { baseURL: project.use.baseURL });
});

test.afterAll(() => context.close());

for (const scene of SCENES) {
  test(
    `${scene.name} has no serious violation`,
    { tag: '@accessibility' },
    async () => {
      const page = await context.newPage();
      await openScene(page, scene, 'en');

      // Legacy mode skips a second page that only cross-origin frames need.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      await page.close();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(seriousViolations).toEqual([]);
    },
  );
}
