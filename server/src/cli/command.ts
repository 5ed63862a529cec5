import path from 'node:path';

import pg from 'pg';

import { UsageError } from '../errors.js';

const UNDEFINED_TABLE_CODE = '42P01';

export function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

/** npm runs scripts in the package root; INIT_CWD is where the user typed. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function describeExpectedError(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) {
    return error.code === UNDEFINED_TABLE_CODE
      ? `${error.message}; run "npm run migrate" first`
      : `PostgreSQL: ${error.message}`;
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  return isSystemError || error instanceof UsageError
    ? error.message
    : undefined;
}

/** Runs `action`. An expected failure prints its message and sets exit code 1. */
export async function runCommand(
  action: () => Promise<unknown>,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    const message = describeExpectedError(error);
    if (message === undefined) {
      throw error;
    }
    process.stderr.write(`error: ${message}\n`);
    process.exitCode = 1;
  }
}
