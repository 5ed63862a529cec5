import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';
import { build, preview } from 'vite';
import * as z from 'zod';

import { toCityTime } from '../../src/domain/cityTime';
import { LANGUAGES } from '../../src/types/common';
import { startFeedServer } from '../feedServer/startFeedServer';
import { buildSampleCity } from '../sampleContent/city/buildSampleCity';
import { CITY_UTC_OFFSET_MINUTES } from '../sampleContent/city/sampleFields';
import { REFERENCE_CONTENT } from '../sampleContent/referenceContent';
import { emulateFontScale } from './emulateFontScale';
import { openScene, SCENE_CONTEXT_OPTIONS } from './openScene';
import type { Scene } from './scene';
import { SCENES } from './scenes';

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
  browser: Browser,
  baseURL: string,
  scene: Scene,
): Promise<void> {
  const page = await browser.newPage({
    ...SCENE_CONTEXT_OPTIONS,
    baseURL,
    colorScheme: theme,
    viewport: { width, height },
  });
  page.setDefaultTimeout(20_000);
  const errors: unknown[] = [];
  page.on('pageerror', error => errors.push(error));
  if (fontScale > 1) {
    await emulateFontScale(page, fontScale);
  }

  await openScene(page, scene, language).catch(error => errors.push(error));
  const path = `${outputDirectory}/${scene.name}.png`;
  await page.screenshot({ path });
  await page.close();

  process.stdout.write(`${path}\n`);
  if (errors.length > 0) {
    process.stderr.write(`scene ${scene.name} failed: ${errors.join('\n')}\n`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const feedServer = await startFeedServer({
    ...REFERENCE_CONTENT,
    ...buildSampleCity(toCityTime(Date.now(), CITY_UTC_OFFSET_MINUTES).date),
  });
  process.env.SERVER_URL ??= feedServer.url;
  const viteOptions = {
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
  } as const;
  await build(viteOptions);
  const previewServer = await preview({
    ...viteOptions,
    preview: { port: 0, host: '127.0.0.1' },
  });
  const browser = await chromium.launch({
    executablePath: '/usr/bin/chromium',
  });
  for (const scene of SCENES.filter(({ name }) =>
    new RegExp(only).test(name),
  )) {
    await captureScene(
      browser,
      previewServer.resolvedUrls?.local[0] ?? '',
      scene,
    );
  }
  await browser.close();
  await previewServer.close();
  await feedServer.stopServer();
}

main();
