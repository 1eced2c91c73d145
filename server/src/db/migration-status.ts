import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { ApiError } from '../errors.js';
import type { Queryable } from './database.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'schema_migrations';

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const { rowCount: tableCount } = await database.query({
    text: 'SELECT WHERE to_regclass($1) IS NOT NULL',
    values: [MIGRATIONS_TABLE],
  });
  if (tableCount === 0) {
    return [];
  }
  const { rows } = await database.query<{ name: string }>({
    text: `SELECT name FROM ${MIGRATIONS_TABLE}`,
  });
  return rows.map((row) => row.name);
}

/** Accepts a later release's migrations, which are applied while this release still serves. */
export async function assertDatabaseMigrated(database: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  if (!fileNames.every((fileName) => appliedNames.includes(basename(fileName, '.sql')))) {
    throw new ApiError(
      'unavailable',
      'The database has pending migrations: run "npm run migrate".'
    );
  }
}
