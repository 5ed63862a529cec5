import { loadDevelopmentConfig } from '../../dev/developmentConfig.js';
import { runMaintenanceStatement } from '../../dev/repositories/databaseMaintenance.js';
import { runCommand } from '../../src/cli/command.js';

/** Ends the run with one line if PostgreSQL is unreachable. */
export default async function checkDatabaseConnection(): Promise<void> {
  await runCommand(() =>
    runMaintenanceStatement(loadDevelopmentConfig().databaseUrl, 'SELECT 1'),
  );
  if (process.exitCode) {
    process.exit();
  }
}
