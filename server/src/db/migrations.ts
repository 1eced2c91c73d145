import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner, type RunnerOption } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';

import { ConfigError } from '../config.js';
import { createWorkerLogger } from '../jobs/worker-logger.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migration-status.js';
import { getOnlyRow } from './sql.js';

/** SQL_ASCII stores UTF-8 bytes unchanged. Other encodings reject some names, and so their SOS. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function assertEncodingSupported(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    throw new ConfigError(`Cannot connect to PostgreSQL (${String(error)}): check DATABASE_URL.`);
  });
  const { server_encoding: encoding } = getOnlyRow(
    await client
      .query<{ server_encoding: string }>('SHOW server_encoding')
      .finally(() => client.end())
  );
  if (!SUPPORTED_ENCODINGS.includes(encoding)) {
    throw new ConfigError(`The database has the encoding ${encoding}: create it with UTF8.`);
  }
}

export function createMigrationOptions(databaseUrl: string, logger: Logger): RunnerOption {
  return {
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  };
}

/** Applies the pending migrations of Watchpost and of graphile-worker. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await assertEncodingSupported(databaseUrl);
  await runner(createMigrationOptions(databaseUrl, logger));
  await runWorkerMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
}
