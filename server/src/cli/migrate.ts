import { loadConfig } from '../config.js';
import { withDatabase } from '../repositories/database.js';
import { applyMigrations } from '../repositories/migrations.js';
import { printLine, runCommand } from './command.js';

await runCommand(async () => {
  const { databaseUrl } = loadConfig(process.env);
  const migrationNames = await withDatabase(databaseUrl, applyMigrations);
  migrationNames.forEach(name => printLine(`Applied ${name}.`));
  printLine('The database is up to date.');
});
