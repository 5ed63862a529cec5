import { pino } from 'pino';

import { runCommand } from './cli/command.js';
import { loadConfig } from './config.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = pino({ level: config.logLevel });
  const server = await startServer(config, logger);
  // The listeners stay registered: npm forwards a second copy of each signal.
  const shutdownSignal = new Promise<NodeJS.Signals>(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info({ port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server shutting down');
  await server.stopServer();
});
