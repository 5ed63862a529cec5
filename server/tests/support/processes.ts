import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { SERVER_DIRECTORY } from './files.js';
import { SERVER_ENVIRONMENT } from './server.js';

const PORT_PATTERN = /"port":(\d+)\D/;

interface ServerProcess {
  url: string;
  /** Sends SIGTERM. `output` is standard output and standard error. */
  stopProcess(): Promise<{ exitCode: number | null; output: string }>;
}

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

/** Starts the server's entry point, and resolves when it listens. */
export async function startServerProcess(
  environment?: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawnScript(['src/main.ts'], {
    LOG_LEVEL: 'info',
    ...environment,
  });
  let output = '';
  child.stderr.on('data', chunk => (output += chunk));
  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      output += chunk;
      const loggedPort = PORT_PATTERN.exec(output)?.[1];
      if (loggedPort) {
        resolve(loggedPort);
      }
    });
    child.once('close', () =>
      reject(new Error(`the server exited before listening:\n${output}`)),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stopProcess() {
      child.kill('SIGTERM');
      await once(child, 'close');
      return { exitCode: child.exitCode, output };
    },
  };
}
