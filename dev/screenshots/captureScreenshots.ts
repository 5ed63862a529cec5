import { parseArgs } from 'node:util';

import { chromium, type BrowserContext } from '@playwright/test';
import * as z from 'zod';

import { LANGUAGES } from '../../src/types/common';
import { getChromiumLaunchOptions } from '../scripts/chromium';
import { printLine, runScript } from '../scripts/script';
import { startTestEnvironment } from '../scripts/testEnvironment';
import {
  createSceneContext,
  openScene,
  SCENE_CONTEXT_OPTIONS,
} from './openScene';
import type { Scene } from './scene';
import { SCENES } from './scenes';

const WORKER_COUNT = 3;

const optionsSchema = z.object({
  only: z.string().default(''),
  language: z.enum(LANGUAGES).default('en'),
  theme: z.enum(['light', 'dark']).default('light'),
  width: z.coerce
    .number()
    .min(320)
    .default(SCENE_CONTEXT_OPTIONS.viewport.width),
  height: z.coerce
    .number()
    .min(480)
    .default(SCENE_CONTEXT_OPTIONS.viewport.height),
  'font-scale': z.coerce.number().min(1).default(1),
});

const { values } = parseArgs({
  options: Object.fromEntries(
    Object.keys(optionsSchema.shape).map(name => [name, { type: 'string' }]),
  ),
});
const {
  only,
  language,
  theme,
  width,
  height,
  'font-scale': fontScale,
} = optionsSchema.parse(values);
const outputDirectory = `screenshots/${language}-${theme}-${width}-x${fontScale}`;

async function captureScene(
  context: BrowserContext,
  scene: Scene,
): Promise<void> {
  const page = await context.newPage();
  const errors: unknown[] = [];
  page.on('pageerror', error => errors.push(error));

  const query =
    fontScale > 1
      ? { ...scene.query, fontScale: String(fontScale) }
      : scene.query;
  await openScene(page, { ...scene, query }, language).catch(error =>
    errors.push(error),
  );
  const path = `${outputDirectory}/${scene.name}.png`;
  await page.screenshot({ path });
  await page.close();

  printLine(path);
  if (errors.length > 0) {
    process.stderr.write(`scene ${scene.name} failed: ${errors.join('\n')}\n`);
    process.exitCode = 1;
  }
}

runScript(async () => {
  const { previewUrl, stopServices } = await startTestEnvironment();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  // The workers share one iterator, so each scene is captured once.
  const scenes = SCENES.filter(({ name }) =>
    new RegExp(only).test(name),
  ).values();
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    const context = await createSceneContext(browser, {
      baseURL: previewUrl,
      colorScheme: theme,
      viewport: { width, height },
    });
    for (const scene of scenes) {
      await captureScene(context, scene);
    }
  });
  await Promise.all(workers);
  await browser.close();
  await stopServices();
});
