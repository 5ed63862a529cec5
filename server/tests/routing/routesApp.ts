import express, { type Express } from 'express';
import { pino, type Logger } from 'pino';

import { createErrorHandler } from '../../src/middleware/problemDetails.js';
import { createRoutesHandlers } from '../../src/routes/routes.js';
import type { RoutePlanner } from '../../src/services/routing/routePlanner.js';

export const SILENT_LOGGER = pino({ level: 'silent' });

/** An app with `POST /routes` alone, which needs no database. */
export function createRoutesApp(
  planner: RoutePlanner,
  logger: Logger = SILENT_LOGGER,
): Express {
  return express()
    .post('/routes', createRoutesHandlers(planner, logger))
    .use(createErrorHandler(logger));
}
