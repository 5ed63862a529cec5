import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { Problem } from '../schemas/problem.js';

/** The shape of the 4xx errors that Express and its body parser throw. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
});

/** Sends an RFC 9457 problem details response. */
export function sendProblem(
  response: Response,
  status: number,
  detail: string,
): void {
  const title = STATUS_CODES[status] ?? 'Error';
  const problem: Problem = { type: 'about:blank', title, status, detail };
  response
    .status(status)
    .type('application/problem+json')
    .set('Cache-Control', 'no-store')
    .json(problem);
}

export const handleUnknownRoute: RequestHandler = (request, response) => {
  sendProblem(response, 404, `no endpoint ${request.method} ${request.path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const clientError = clientErrorSchema.safeParse(error).data;
    if (clientError) {
      sendProblem(response, clientError.status, clientError.message);
      return;
    }
    // Only the stack: an error's other properties can hold request data.
    const stack = error instanceof Error ? error.stack : undefined;
    logger.error({ stack }, 'request failed');
    sendProblem(response, 500, 'the server failed to handle the request');
  };
}
