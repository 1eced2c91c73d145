import pg from 'pg';

import { createTemporaryDatabase, runWithClient } from '../../dev/database.js';
import { waitUntil } from './async.js';

export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const client = new pg.Client(url);
  await client.connect();

  async function queryRows<Row extends pg.QueryResultRow>(text: string, values?: unknown[]) {
    return (await client.query<Row>(text, values)).rows;
  }

  return {
    url,
    queryRows,
    /** Runs `statement` in a transaction that stays open, with its locks, during `callback`. */
    holdLocks: <Result>(statement: string, values: unknown[], callback: () => Promise<Result>) =>
      runWithClient(url, async (lockingClient) => {
        await lockingClient.query('BEGIN');
        await lockingClient.query(statement, values);
        const result = await callback();
        await lockingClient.query('COMMIT');
        return result;
      }),
    /** Resolves when a statement that contains `sqlFragment` waits for a lock. */
    waitUntilBlocked: (sqlFragment: string) =>
      waitUntil(async () => {
        const rows = await queryRows(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock' AND strpos(query, $1) > 0`,
          [sqlFragment]
        );
        return rows.length > 0;
      }),
    terminateBlockedConnections: () =>
      queryRows(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`),
    countJobs: async () => (await queryRows('SELECT FROM graphile_worker.jobs')).length,
    /** Makes the next `count` scheduled jobs due now. */
    advanceJobs: (count: number) =>
      queryRows(
        `SELECT FROM graphile_worker.reschedule_jobs(
           ARRAY(SELECT id FROM graphile_worker.jobs ORDER BY run_at LIMIT $1), run_at => now()
         )`,
        [count]
      ),
    drop: async () => {
      await client.end();
      await drop();
    },
  };
}
