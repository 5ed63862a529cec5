import {
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { DATASETS, ITEM_SCHEMAS, type Dataset } from './datasets.js';
import { healthSchema } from './health.js';
import { problemSchema } from './problem.js';
import { routeRequestSchema, routeSchema } from './route.js';

function describeJson(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

function describeProblem(description: string): ResponseConfig {
  return {
    description,
    content: { 'application/problem+json': { schema: problemSchema } },
  };
}

function describeFeedOperation(dataset: Dataset): RouteConfig {
  return {
    method: 'get',
    path: `/feed/${dataset}`,
    summary: `Get the ${dataset} dataset`,
    request: { headers: z.object({ 'If-None-Match': z.string().optional() }) },
    responses: {
      200: {
        ...describeJson(
          'The whole dataset.',
          z.object({ items: z.array(ITEM_SCHEMAS[dataset]) }),
        ),
        headers: z.object({ ETag: z.string() }),
      },
      304: { description: 'If-None-Match matches the current ETag.' },
    },
  };
}

const ROUTES_OPERATION: RouteConfig = {
  method: 'post',
  path: '/routes',
  summary: 'Compute a walking or driving route',
  request: {
    body: {
      required: true,
      content: { 'application/json': { schema: routeRequestSchema } },
    },
  },
  responses: {
    200: describeJson('The route.', routeSchema),
    400: describeProblem('The request body is invalid.'),
    413: describeProblem('The request body is too large.'),
    422: describeProblem('No route connects the two points.'),
    429: describeProblem('The client exceeded the rate limit.'),
    503: describeProblem('Routing is unavailable.'),
  },
};

const HEALTH_OPERATION: RouteConfig = {
  method: 'get',
  path: '/health',
  summary: 'Get the status of this instance',
  responses: {
    200: describeJson('The instance serves the feed.', healthSchema),
  },
};

const OPENAPI_OPERATION: RouteConfig = {
  method: 'get',
  path: '/openapi.json',
  summary: 'Get this API description',
  responses: {
    200: describeJson('An OpenAPI 3.1 document.', z.looseObject({})),
  },
};

export function buildOpenApiDocument(): object {
  const operations = [
    ...DATASETS.map(describeFeedOperation),
    ROUTES_OPERATION,
    HEALTH_OPERATION,
    OPENAPI_OPERATION,
  ];
  const generator = new OpenApiGeneratorV31(
    operations.map(route => ({ type: 'route', route })),
  );
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Enaga API',
      version: '1.0.0',
      description: 'Read-only city content and routes. No sign-in, no cookies.',
    },
  });
}
