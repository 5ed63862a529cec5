import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `main`. A failure prints its message and exits with code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    process.stderr.write(`${getErrorMessage(error)}\n`);
    process.exit(1);
  });
}
