import { fileURLToPath } from 'node:url';

import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner, type RunnerOption } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../jobs/worker-logger.js';

export function createMigrationOptions(databaseUrl: string, logger: Logger): RunnerOption {
  return {
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  };
}

/** Applies the pending migrations of Watchpost and of graphile-worker. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runner(createMigrationOptions(databaseUrl, logger));
  await runWorkerMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
}
