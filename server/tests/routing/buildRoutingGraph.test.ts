import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { getGraphPath } from '../../src/services/routing/valhallaConfig.js';
import { createSuiteDirectory, OSM_PATH } from './fixtures.js';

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
): SpawnSyncReturns<string> {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/cli/buildRoutingGraph.ts', osmFile],
    {
      env: {
        ...process.env,
        ROUTING_DATA_DIRECTORY: dataDirectory,
        ...environment,
      },
      encoding: 'utf8',
    },
  );
}

function readGraph(): Promise<string> {
  return readFile(getGraphPath(dataDirectory), 'latin1');
}

describe('routing:build', () => {
  it('replaces the previous graph', async () => {
    runBuild(OSM_PATH);

    expect(await readGraph()).toContain('.gph');
  });

  it('resolves the file from the directory where npm was invoked', () => {
    const { status } = runBuild(path.basename(OSM_PATH), {
      INIT_CWD: path.dirname(OSM_PATH),
    });

    expect(status).toBe(0);
  });

  it.each([
    ['an invalid file', invalidOsmPath, {}, 'XML parsing error'],
    ['a missing file', 'missing.osm', {}, 'missing.osm'],
    [
      'no output directory',
      OSM_PATH,
      { ROUTING_DATA_DIRECTORY: '' },
      'ROUTING_DATA_DIRECTORY is not set',
    ],
  ])(
    'fails with the reason for %s',
    (_name, osmFile, environment, expectedText) => {
      expect(runBuild(osmFile, environment)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(expectedText),
      });
    },
  );

  it('keeps the previous graph when the build fails', async () => {
    runBuild(invalidOsmPath);

    expect(await readGraph()).toBe(PREVIOUS_GRAPH);
  });

  it('leaves no intermediate file when the build fails', async () => {
    runBuild(invalidOsmPath);

    expect(await readdir(dataDirectory)).toEqual(['graph.tar']);
  });
});
