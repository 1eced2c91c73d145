import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { describeProblems, describeResponse } from './builders.js';

const tags = ['Operations'];
const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const monitoringPaths: ZodOpenApiPathsObject = {
  '/healthz': {
    get: {
      tags,
      operationId: 'getHealth',
      summary: 'Check liveness',
      responses: { 200: describeResponse('The process runs.', healthSchema) },
    },
  },
  '/readyz': {
    get: {
      tags,
      operationId: 'getReadiness',
      summary: 'Check readiness',
      responses: {
        200: describeResponse(
          'The database is migrated and the listener is connected.',
          healthSchema
        ),
        ...describeProblems(),
      },
    },
  },
  '/metrics': {
    get: {
      tags,
      security: [{ integrationApiKey: [] }],
      operationId: 'getMetrics',
      summary: "Get this instance's Prometheus metrics",
      responses: {
        200: { description: 'The metrics.', content: { 'text/plain': { schema: z.string() } } },
        ...describeProblems('invalid_token'),
      },
    },
  },
  '/openapi.json': {
    get: {
      tags,
      operationId: 'getOpenApiDocument',
      summary: 'Get this document',
      responses: { 200: describeResponse('The OpenAPI document.', z.looseObject({})) },
    },
  },
};
