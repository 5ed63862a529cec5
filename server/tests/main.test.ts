import { expect, test } from 'vitest';

import {
  DATABASE_URL,
  startOutage,
  useEmptyDatabase,
} from './support/database.js';
import { runScript, startServerProcess } from './support/processes.js';

useEmptyDatabase();

test('exits with one line that names an unreachable database', async () => {
  const { host, pathname } = new URL(DATABASE_URL);
  await startOutage();

  const { exitCode, stderr } = await runScript(['src/main.ts']);
  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringContaining(
      `cannot connect to PostgreSQL at ${host}${pathname}`,
    ),
  ]);
});

test('asks for the migrations when the tables are missing', async () => {
  expect(await runScript(['src/main.ts'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('run "npm run migrate" first'),
  });
});

test('exits with code 0 on SIGTERM', async () => {
  await runScript(['src/cli/migrate.ts']);
  const { stopProcess } = await startServerProcess();
  expect((await stopProcess()).exitCode).toBe(0);
});
