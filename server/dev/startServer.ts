import { runCommand } from '../src/cli/command.js';
import { loadDevelopmentConfig } from './developmentConfig.js';

await runCommand(async () => {
  process.env.DATABASE_URL = loadDevelopmentConfig().databaseUrl;
  await import('../src/main.js');
});
