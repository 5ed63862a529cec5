import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Config } from './config.js';
import {
  createErrorHandler,
  handleUnknownRoute,
} from './middleware/problemDetails.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createFeedHandler } from './routes/feed.js';
import { createHealthHandler } from './routes/health.js';
import { createRoutesHandlers } from './routes/routes.js';
import { buildOpenApiDocument } from './schemas/openApiDocument.js';
import type { FeedCache } from './services/feed/feedCache.js';
import type { RoutePlanner } from './services/routing/routePlanner.js';

interface AppDependencies {
  config: Config;
  logger: Logger;
  feedCache: FeedCache;
  routePlanner: RoutePlanner;
}

export function createApp({
  config,
  logger,
  feedCache,
  routePlanner,
}: AppDependencies): Express {
  const openApiDocument = buildOpenApiDocument();
  const app = express();
  app.set('trust proxy', config.trustProxy);

  if (logger.isLevelEnabled('debug')) {
    app.use(createRequestLogger(logger));
  }
  app.use(helmet());

  app.get('/feed/:dataset', createFeedHandler(feedCache));
  app.post('/routes', createRoutesHandlers(routePlanner, logger));
  app.get('/health', createHealthHandler(feedCache));
  app.get('/openapi.json', (_request, response) => {
    response.json(openApiDocument);
  });

  app.use(handleUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
