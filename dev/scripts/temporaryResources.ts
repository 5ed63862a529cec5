import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runServerScript } from './serverScripts';

const cleanupActions: (() => void)[] = [];

process.once('exit', () =>
  cleanupActions.reverse().forEach(action => action()),
);

/** Runs the synchronous `action` when this process exits, also on a failure. */
export function addCleanupAction(action: () => void): void {
  cleanupActions.push(action);
}

/** Returns the path of a new directory that is removed at exit. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'enaga-'));
  addCleanupAction(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the URL of a new, empty database that is dropped at exit. */
export function createTemporaryDatabase(): string {
  const scriptPath = 'dev/manageTemporaryDatabase.ts';
  const databaseUrl = runServerScript(scriptPath, ['create']);
  addCleanupAction(() =>
    runServerScript(scriptPath, ['drop'], { DATABASE_URL: databaseUrl }),
  );
  return databaseUrl;
}
