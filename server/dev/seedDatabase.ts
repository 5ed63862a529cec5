import {
  printLine,
  resolveArgumentPath,
  runCommand,
} from '../src/cli/command.js';
import { UsageError } from '../src/errors.js';
import { withDatabase } from '../src/repositories/database.js';
import { loadDevelopmentConfig } from './developmentConfig.js';
import { createDatabaseIfMissing } from './repositories/databaseMaintenance.js';
import { seedContent } from './seedContent.js';

await runCommand(async () => {
  const [directory] = process.argv.slice(2);
  if (!directory) {
    throw new UsageError('expected a directory of {dataset}.json files');
  }
  const { databaseUrl, cityUtcOffsetMinutes } = loadDevelopmentConfig();
  await createDatabaseIfMissing(databaseUrl);
  const summaries = await withDatabase(databaseUrl, pool =>
    seedContent(pool, resolveArgumentPath(directory), cityUtcOffsetMinutes),
  );
  printLine(`Seeded ${summaries.join(', ')}.`);
});
