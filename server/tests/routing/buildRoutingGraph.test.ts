import { mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { getGraphPath } from '../../src/services/routing/valhallaConfig.js';
import { runScript } from '../support/processes.js';
import {
  createSuiteDirectory,
  OSM_PATH,
  UNSUPPORTED_PLATFORM_ENVIRONMENT,
} from './fixtures.js';

const PREVIOUS_GRAPH = 'previous graph';

const suiteDirectory = await createSuiteDirectory();
const invalidOsmPath = path.join(suiteDirectory, 'invalid.osm');
await writeFile(invalidOsmPath, 'not XML');

let dataDirectory: string;

beforeEach(async () => {
  dataDirectory = await mkdtemp(path.join(suiteDirectory, 'data-'));
  await writeFile(getGraphPath(dataDirectory), PREVIOUS_GRAPH);
});

function runBuild(
  osmFile: string,
  environment: NodeJS.ProcessEnv = {},
): ReturnType<typeof runScript> {
  return runScript(['src/cli/buildRoutingGraph.ts', osmFile], {
    ROUTING_DATA_DIRECTORY: dataDirectory,
    ...environment,
  });
}

function readGraph(): Promise<string> {
  return readFile(getGraphPath(dataDirectory), 'latin1');
}

describe('routing:build', () => {
  test('replaces the previous graph', async () => {
    await runBuild(OSM_PATH);

    expect(await readGraph()).toContain('.gph');
  });

  test('resolves the file from the directory where npm was invoked', async () => {
    const { exitCode } = await runBuild(path.basename(OSM_PATH), {
      INIT_CWD: path.dirname(OSM_PATH),
    });

    expect(exitCode).toBe(0);
  });

  test.each([
    ['an invalid file', invalidOsmPath, {}, 'XML parsing error'],
    ['a missing file', 'missing.osm', {}, 'missing.osm'],
    [
      'an unsupported platform',
      OSM_PATH,
      UNSUPPORTED_PLATFORM_ENVIRONMENT,
      'Valhalla does not run on',
    ],
    [
      'no output directory',
      OSM_PATH,
      { ROUTING_DATA_DIRECTORY: '' },
      'ROUTING_DATA_DIRECTORY is not set',
    ],
  ])(
    'fails with the reason for %s',
    async (_name, osmFile, environment, expectedText) => {
      expect(await runBuild(osmFile, environment)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining(expectedText),
      });
    },
  );

  test('keeps the previous graph when the build fails', async () => {
    await runBuild(invalidOsmPath);

    expect(await readGraph()).toBe(PREVIOUS_GRAPH);
  });

  test('leaves no intermediate file when the build fails', async () => {
    await runBuild(invalidOsmPath);

    expect(await readdir(dataDirectory)).toEqual(['graph.tar']);
  });
});
