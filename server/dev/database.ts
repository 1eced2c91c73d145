import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { ConfigError, parseDatabaseUrl } from '../src/config.js';
import { createDatabase, type Database } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/monitoring/logger.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/watchpost_dev';
const TIMEOUT_MS = 30_000;

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ? parseDatabaseUrl(process.env) : DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function describeConnectionError(error: unknown, { host, port }: pg.Client): string {
  const advice = 'set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/watchpost_dev';
  const isRefusal =
    error instanceof pg.DatabaseError || (error instanceof Error && error.message.includes('SASL'));
  return isRefusal
    ? `PostgreSQL at ${host}:${port} refused the login (${error.message}): ${advice}.`
    : `PostgreSQL is not reachable at ${host}:${port}: start it, or ${advice}.`;
}

export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new ConfigError(describeConnectionError(error, client));
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Opens a pool of one connection, for calling the server's services outside a server. */
export function openDatabase(databaseUrl: string): Database {
  const logger = createLogger('silent');
  return createDatabase({
    databaseUrl,
    name: 'dev',
    timeoutMs: TIMEOUT_MS,
    maxConnections: 1,
    logger,
  });
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 1) {
      return;
    }
    try {
      // The locale "C" allows UTF8 whatever the server's own locale is.
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`
      );
    } catch (error) {
      throw new ConfigError(
        `Cannot create the database "${name}" (${String(error)}): create it, or change DATABASE_URL.`
      );
    }
  });
  await migrateDatabase(databaseUrl, createLogger('silent'));
}

/** Creates a migrated, uniquely named database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `watchpost_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await prepareDatabase(url);
  return {
    url,
    drop: async () => {
      await runWithClient(replaceDatabaseName(url, 'postgres'), (client) =>
        client.query(`DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`)
      );
    },
  };
}
