import type { Router } from 'express';

import type { ServerContext } from '../context.js';
import { assertDatabaseMigrated } from '../db/migration-status.js';
import { ApiError } from '../errors.js';
import { createOpenApiDocument } from '../openapi/document.js';

export function addMonitoringRoutes(
  router: Router,
  { databases, metrics }: ServerContext,
  isListening: () => boolean
): void {
  const openApiJson = JSON.stringify(createOpenApiDocument());

  router.get('/healthz', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/readyz', async (_request, response) => {
    if (!isListening()) {
      throw new ApiError('unavailable', 'The PostgreSQL listener is not connected.');
    }
    await assertDatabaseMigrated(databases.guard);
    response.json({ status: 'ok' });
  });

  router.get('/metrics', async (_request, response) => {
    response.type(metrics.registry.contentType).send(await metrics.registry.metrics());
  });

  router.get('/openapi.json', (_request, response) => {
    response.type('json').send(openApiJson);
  });
}
