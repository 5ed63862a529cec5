import { createHash } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toCityTime } from '../../src/domain/cityTime';
import type { CalendarDate } from '../../src/types/common';
import { buildSampleCity } from '../sampleContent/city/buildSampleCity';
import { buildStreetGridOsm } from '../sampleContent/city/buildStreetGridOsm';
import { CITY_UTC_OFFSET_MINUTES } from '../sampleContent/city/sampleFields';
import { getErrorMessage, printLine, ROOT_DIRECTORY } from './script';
import { runServerScript } from './serverScripts';
import { createTemporaryDirectory } from './temporaryResources';

export function getCityToday(): CalendarDate {
  return toCityTime(Date.now(), CITY_UTC_OFFSET_MINUTES).date;
}

/**
 * Creates, migrates and seeds a database, and returns a summary. Without
 * `databaseUrl`, it is DATABASE_URL or the development default.
 */
export function seedSampleCity(databaseUrl?: string, scale = 1): string {
  const directory = createTemporaryDirectory();
  const sampleCity = buildSampleCity(getCityToday(), scale);
  for (const [dataset, items] of Object.entries(sampleCity)) {
    const filePath = path.join(directory, `${dataset}.json`);
    writeFileSync(filePath, JSON.stringify({ items }));
  }
  return runServerScript('dev/seedDatabase.ts', [directory], {
    DATABASE_URL: databaseUrl ?? process.env.DATABASE_URL,
  });
}

export function buildRoutingGraph(
  osmPath: string,
  dataDirectory: string,
): void {
  runServerScript('src/cli/buildRoutingGraph.ts', [osmPath], {
    ROUTING_DATA_DIRECTORY: dataDirectory,
  });
}

/**
 * Returns the directory of the sample street grid's routing graph, built once
 * per version of the grid, or undefined where it cannot be built.
 */
export function prepareSampleGraph(): string | undefined {
  const osm = buildStreetGridOsm();
  const osmHash = createHash('sha256').update(osm).digest('hex').slice(0, 12);
  const dataDirectory = path.join(ROOT_DIRECTORY, '.cache/routing', osmHash);
  if (existsSync(path.join(dataDirectory, 'graph.tar'))) {
    return dataDirectory;
  }

  printLine('Building the routing graph of the sample city.');
  const osmPath = path.join(createTemporaryDirectory(), 'streetGrid.osm');
  writeFileSync(osmPath, osm);
  try {
    buildRoutingGraph(osmPath, dataDirectory);
    return dataDirectory;
  } catch (error) {
    printLine(`${getErrorMessage(error)}\nContinuing without routes.`);
    return undefined;
  }
}
