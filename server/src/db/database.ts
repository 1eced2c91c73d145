import pg from 'pg';
import type { Logger } from 'pino';

import { throwDatabaseError } from './database-error.js';

export interface Queryable {
  /** Rejects with the `unavailable` ApiError when PostgreSQL cannot answer. */
  query: <Row extends pg.QueryResultRow>(
    statement: pg.QueryConfig<unknown[]>
  ) => Promise<pg.QueryResult<Row>>;
}

export interface Database extends Queryable {
  /**
   * Commits if `callback` resolves and rolls back if it rejects. To avoid deadlocks, lock rows in
   * this order: the PIN, then sessions by id, then SOS events by id.
   */
  runTransaction: <Result>(
    callback: (transaction: Queryable) => Promise<Result>
  ) => Promise<Result>;
  discardIdleConnections: () => Promise<void>;
  close: () => Promise<void>;
}

interface ConnectionOptions {
  databaseUrl: string;
  /** Shown in `pg_stat_activity.application_name`, after `watchpost-`. */
  name: string;
  timeoutMs: number;
}

interface PoolOptions extends ConnectionOptions {
  maxConnections: number;
  logger: Logger;
}

export function createClientConfig(options: ConnectionOptions): pg.ClientConfig {
  return {
    connectionString: options.databaseUrl,
    application_name: `watchpost-${options.name}`,
    connectionTimeoutMillis: options.timeoutMs,
    query_timeout: options.timeoutMs,
    statement_timeout: options.timeoutMs,
    // Releases the row locks of an instance that hangs or loses its network.
    idle_in_transaction_session_timeout: options.timeoutMs * 2,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Only in pipeline mode does a query timeout destroy the connection. Otherwise a hung
    // connection could return to its pool.
    pipeline: true,
  };
}

export function createPool(options: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    ...createClientConfig(options),
    min: 1,
    max: options.maxConnections,
    idleTimeoutMillis: 60_000,
  });

  function logConnectionError(error: Error): void {
    options.logger.warn({ err: error, pool: options.name }, 'PostgreSQL connection failed');
  }
  // An `error` event without a listener ends the process. The pool covers idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createQueryable(client: pg.Pool | pg.ClientBase): Queryable {
  return { query: (statement) => client.query(statement).catch(throwDatabaseError) };
}

export function createDatabase(options: PoolOptions): Database {
  const pool = createPool(options);

  async function runTransaction<Result>(
    callback: (transaction: Queryable) => Promise<Result>
  ): Promise<Result> {
    const client = await pool.connect().catch(throwDatabaseError);
    const transaction = createQueryable(client);
    let isBroken = false;
    try {
      await transaction.query({ text: 'BEGIN' });
      const result = await callback(transaction);
      await transaction.query({ text: 'COMMIT' });
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isBroken = true;
      });
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  async function discardIdleConnections(): Promise<void> {
    await Promise.allSettled(
      Array.from({ length: pool.idleCount }, async () => {
        const client = await pool.connect();
        client.release(true);
      })
    );
  }

  return {
    ...createQueryable(pool),
    runTransaction,
    discardIdleConnections,
    close: () => pool.end(),
  };
}
