import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { SERVER_DIRECTORY } from './files.js';
import { SERVER_ENVIRONMENT } from './server.js';

interface ScriptResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Starts a TypeScript entry point on the test database. */
export function spawnScript(
  commandLine: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcessWithoutNullStreams {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandLine], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT, ...environment },
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  return child;
}

export async function runScript(
  commandLine: string[],
  environment?: NodeJS.ProcessEnv,
): Promise<ScriptResult> {
  const child = spawnScript(commandLine, environment);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}
