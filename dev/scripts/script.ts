import path from 'node:path';
import { clearInterval, setInterval } from 'node:timers';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const PARENT_POLL_INTERVAL_MS = 250;

export function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/**
 * Sends this process SIGTERM when its parent exits. npm forwards SIGTERM only
 * to the script's shell, and Debian's shell exits without forwarding it.
 */
function terminateWithParent(): void {
  const parentId = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid !== parentId) {
      clearInterval(timer);
      process.kill(process.pid, 'SIGTERM');
    }
  }, PARENT_POLL_INTERVAL_MS);
  timer.unref();
}

/** Runs `main`. A failure prints its message and exits with code 1. */
export function runScript(main: () => Promise<void>): void {
  terminateWithParent();
  main().catch((error: unknown) => {
    process.stderr.write(`${getErrorMessage(error)}\n`);
    process.exit(1);
  });
}
