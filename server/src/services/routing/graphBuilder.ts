import { execFile } from 'node:child_process';
import { access, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getErrorMessage, UsageError } from '../../errors.js';
import { buildTileBuilderConfig, getGraphPath } from './valhallaConfig.js';

const VALHALLA_COMMAND = path.join(
  import.meta.dirname,
  '../../../node_modules/.bin/valhalla',
);

/** Resolves to the program's standard output. */
function runProgram(program: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, (error, stdout, stderr) => {
      if (error) {
        const reason = stderr.trim() || error.message;
        reject(new UsageError(`${path.basename(program)} failed: ${reason}`));
      } else {
        resolve(stdout.trim());
      }
    });
  });
}

/**
 * `valhalla build_tiles` exits with 0 when the builder aborts, so the builder
 * is run directly.
 */
async function findTileBuilder(): Promise<string> {
  try {
    await import('@valhallajs/valhallajs');
  } catch (error) {
    throw new UsageError(
      `Valhalla does not run on ${process.platform}/${process.arch}; expected Linux with glibc, or macOS on arm64`,
      { cause: error },
    );
  }
  const binaryDirectory = await runProgram(VALHALLA_COMMAND, [
    'print_bin_path',
  ]);
  return path.join(binaryDirectory, 'valhalla_build_tiles');
}

async function buildTiles(
  osmPath: string,
  tileDirectory: string,
): Promise<void> {
  const tileBuilder = await findTileBuilder();
  const config = JSON.stringify(buildTileBuilderConfig(tileDirectory));
  try {
    await runProgram(tileBuilder, ['--inline-config', config, osmPath]);
  } catch (error) {
    throw new UsageError(
      `cannot build a graph from ${osmPath}; expected an .osm.pbf or .osm file with roads\n${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

/**
 * Builds the graph of `osmPath` and returns its path. The graph is one archive,
 * replaced by a rename: a failed build keeps the previous graph, and a running
 * server never mixes the tiles of two builds in one route.
 */
export async function buildRoutingGraph(
  osmPath: string,
  dataDirectory: string,
): Promise<string> {
  await access(osmPath);
  await mkdir(dataDirectory, { recursive: true });
  const buildDirectory = await mkdtemp(path.resolve(dataDirectory, 'build-'));
  try {
    const tileDirectory = path.join(buildDirectory, 'tiles');
    await buildTiles(osmPath, tileDirectory);

    const archivePath = getGraphPath(buildDirectory);
    const entries = await readdir(tileDirectory);
    await runProgram('tar', [
      '-cf',
      archivePath,
      '-C',
      tileDirectory,
      ...entries,
    ]);

    const graphPath = getGraphPath(dataDirectory);
    await rename(archivePath, graphPath);
    return graphPath;
  } finally {
    await rm(buildDirectory, { recursive: true, force: true });
  }
}
