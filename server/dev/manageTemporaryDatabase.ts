import { randomBytes } from 'node:crypto';

import { program } from 'commander';

import { printLine, runCommand } from '../src/cli/command.js';
import { UsageError } from '../src/errors.js';
import { loadDevelopmentConfig } from './developmentConfig.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from './repositories/databaseMaintenance.js';

const NAME_INFIX = '_temporary_';
/** PostgreSQL truncates a name at 63 bytes, which must not remove the suffix. */
const MAX_BASE_NAME_LENGTH = 40;

async function createTemporaryDatabase(): Promise<void> {
  const { databaseUrl } = loadDevelopmentConfig();
  const baseName = new URL(databaseUrl).pathname.slice(
    1,
    MAX_BASE_NAME_LENGTH + 1,
  );
  const name = `${baseName}${NAME_INFIX}${randomBytes(4).toString('hex')}`;
  const temporaryUrl = replaceDatabaseName(databaseUrl, name);
  await createDatabaseIfMissing(temporaryUrl);
  printLine(temporaryUrl);
}

async function dropTemporaryDatabase(): Promise<void> {
  const { databaseUrl } = loadDevelopmentConfig();
  if (!new URL(databaseUrl).pathname.includes(NAME_INFIX)) {
    throw new UsageError(
      `refusing to drop a database whose name lacks "${NAME_INFIX}"`,
    );
  }
  await dropDatabase(databaseUrl);
}

program
  .command('create')
  .description('Create an empty database beside DATABASE_URL; print its URL.')
  .action(createTemporaryDatabase);
program
  .command('drop')
  .description('Drop the temporary database at DATABASE_URL.')
  .action(dropTemporaryDatabase);

await runCommand(() => program.parseAsync());
