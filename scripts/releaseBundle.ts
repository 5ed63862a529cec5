import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  PROJECT_ROOT,
  runReactNativeCli,
  type NativePlatform,
} from './reactNativeCli';

export interface ReleaseBundle {
  platform: NativePlatform;
  bytecodeSizeBytes: number;
  /** The bundled modules, relative to the project root, with `/` separators. */
  sourcePaths: string[];
}

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    executable,
  );
}

function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

/** Bundles and compiles the app as a native release build does, into `.cache/release/`. */
export function buildReleaseBundle(platform: NativePlatform): ReleaseBundle {
  const outputDirectory = path.join(PROJECT_ROOT, '.cache/release', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  execFileSync(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    platform,
    bytecodeSizeBytes: statSync(bytecodePath).size,
    sourcePaths: readSourcePaths(sourceMapPath),
  };
}
