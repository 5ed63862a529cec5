import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './script';

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export type Environment = Record<string, string | undefined>;

/**
 * Runs a TypeScript file of the server and returns its standard output.
 * On failure, throws an error whose message is its standard error.
 */
export function runServerScript(
  scriptPath: string,
  args: string[],
  environment: Environment = {},
): string {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      'server/node_modules is missing; run "npm ci --prefix server" first',
    );
  }
  const { status, signal, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...args],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new Error(
      stderr.trim() || `${scriptPath} exited with ${signal ?? status}`,
    );
  }
  return stdout.trim();
}
