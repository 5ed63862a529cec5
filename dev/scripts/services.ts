import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { ROOT_DIRECTORY } from './script';
import type { Environment } from './serverScripts';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

interface Service {
  name: string;
  command: string;
  cwd?: string;
  env?: Environment;
  /** Responds with 200 once the service is ready. */
  readyUrl: string;
}

interface RunningServices {
  /** Resolves when all have exited: to false if one of them failed. */
  completion: Promise<boolean>;
  stopServices(): Promise<void>;
}

async function isResponding(
  url: string,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    const response = await fetch(url, { signal });
    await response.body?.cancel();
    return response.ok;
  } catch {
    return false;
  }
}

/** Polls `readyUrl`; rejects on `exitSignal` or after the start timeout. */
export async function waitUntilReady(
  readyUrl: string,
  exitSignal: AbortSignal,
): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await isResponding(readyUrl, timeoutSignal))) {
    if (exitSignal.aborted || timeoutSignal.aborted) {
      throw new Error(`the service at ${readyUrl} did not start`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * Starts `services` and resolves when all are ready. The exit of one service,
 * SIGINT or SIGTERM stops all of them.
 */
export async function startServices(
  services: Service[],
): Promise<RunningServices> {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  const { commands, result } = concurrently(services, {
    cwd: ROOT_DIRECTORY,
    outputStream,
    prefix: 'name',
    prefixColors: ['auto'],
    killOthersOn: ['success', 'failure'],
  });
  const exitController = new AbortController();
  const completion = result
    .then(() => true)
    .catch(() => false)
    .finally(() => exitController.abort());

  async function stopServices(): Promise<void> {
    // A requested stop needs no report of each exit.
    outputStream.unpipe();
    commands.forEach(command => command.kill());
    await completion;
  }

  try {
    await Promise.all(
      services.map(({ readyUrl }) =>
        waitUntilReady(readyUrl, exitController.signal),
      ),
    );
  } catch (error) {
    await stopServices();
    throw error;
  }
  return { completion, stopServices };
}
