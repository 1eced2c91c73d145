import pg from 'pg';
import { z } from 'zod';

import type { ServerContext } from '../context.js';
import { createClientConfig, createQueryable, type Queryable } from '../db/database.js';
import { parseJson } from '../lib/json.js';
import { startPeriodicTask } from '../lib/periodic-task.js';
import { sessionEndReasonSchema } from '../sessions/schemas.js';

const sessionFields = { communityId: z.string(), sessionId: z.string() };

/** The payloads that the database triggers send. */
const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sos_changed'), communityId: z.string(), sosId: z.string() }),
  z.object({ type: z.literal('session_ended'), ...sessionFields, reason: sessionEndReasonSchema }),
  z.object({ type: z.literal('drill_fired'), ...sessionFields, drillId: z.string() }),
]);

export type Change = z.infer<typeof changeSchema>;

/** `connection` is the listener's own, so a read on it never waits for a pool. */
export type ChangeHandler = (change: Change, connection: Queryable) => void;

interface ChangeListener {
  /** Returns undefined while the listener is disconnected. */
  getConnection: () => Queryable | undefined;
  stop: () => Promise<void>;
}

/**
 * Keeps one LISTEN connection, probes it, and reconnects forever. PostgreSQL does not replay
 * notifications, so changes are missed from the call of `onDisconnect` until the next connection.
 * Resolves after the first connection attempt, even a failed one.
 */
export async function startChangeListener(
  { config, timings, logger, metrics, databases }: ServerContext,
  { onChange, onDisconnect }: { onChange: ChangeHandler; onDisconnect: () => void }
): Promise<ChangeListener> {
  const clientConfig = createClientConfig({
    databaseUrl: config.databaseUrl,
    name: 'listener',
    timeoutMs: timings.databaseTimeoutMs,
  });
  let listeningClient: pg.Client | undefined;

  function discardClient(client: pg.Client, error: unknown): void {
    logger.error({ err: error }, 'PostgreSQL listener failed');
    if (client === listeningClient) {
      listeningClient = undefined;
      metrics.listenerConnected.set(0);
      onDisconnect();
      // After a network partition, each idle connection would make one later request time out.
      for (const database of Object.values(databases)) {
        void database.discardIdleConnections();
      }
    }
    void client.end();
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client(clientConfig);
    const connection = createQueryable(client);
    client.on('error', (error) => {
      discardClient(client, error);
    });
    client.on('notification', ({ payload = '' }) => {
      const change = parseJson(changeSchema, payload);
      if (change) {
        onChange(change, connection);
      } else {
        logger.warn('Ignored a notification with an unknown payload');
      }
    });

    try {
      await client.connect();
      await client.query('LISTEN watchpost_changes');
      listeningClient = client;
      metrics.listenerConnected.set(1);
      logger.info('PostgreSQL listener connected');
    } catch (error) {
      discardClient(client, error);
    }
  }

  async function probeClient(client: pg.Client): Promise<void> {
    try {
      await client.query('SELECT 1');
    } catch (error) {
      discardClient(client, error);
    }
  }

  await connectClient();
  const checkTask = startPeriodicTask({
    name: 'check listener',
    intervalMs: timings.listenerCheckIntervalMs,
    logger,
    run: () => (listeningClient ? probeClient(listeningClient) : connectClient()),
  });

  return {
    getConnection: () => listeningClient && createQueryable(listeningClient),
    stop: async () => {
      await checkTask.stop();
      // Not awaited: on a hung connection, `end` never resolves.
      void listeningClient?.end();
      listeningClient = undefined;
    },
  };
}
