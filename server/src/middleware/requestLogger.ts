import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs each request without its IP address, headers, query string or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const status = response.statusCode;
      logger.debug({ method, path, status, durationMs }, 'request completed');
    });
    next();
  };
}
