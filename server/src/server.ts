import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import type { ServerConfig } from './config.js';
import type { ServerContext } from './context.js';
import { createDatabase } from './db/database.js';
import { assertDatabaseMigrated } from './db/migration-status.js';
import { createApp } from './http/app.js';
import { startHttpServer } from './http/http-server.js';
import { startJobWorker } from './jobs/worker.js';
import { startPeriodicTask } from './lib/periodic-task.js';
import { createMetrics } from './monitoring/metrics.js';
import { createPinHasher } from './pins/pin-hasher.js';
import type { PushSender } from './push/push-sender.js';
import { startSocketServer } from './realtime/socket-server.js';
import { createActivityTracker } from './sessions/activity-tracker.js';
import { deleteExpiredFailureCounters } from './sign-in/failure-limits.js';
import { DEFAULT_TIMINGS, type Timings } from './timings.js';

const COUNTER_CLEANUP_INTERVAL_MS = 10 * 60_000;

export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  pushSender: PushSender | null;
  timings?: Partial<Timings>;
  /** Runs before authentication on every HTTP request. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  /** Closes the sockets, finishes running requests and jobs, and disconnects from PostgreSQL. */
  stop: () => Promise<void>;
}

function createContext(dependencies: ServerDependencies): ServerContext {
  const { config, logger, pushSender } = dependencies;
  const timings = { ...DEFAULT_TIMINGS, ...dependencies.timings };
  const options = { databaseUrl: config.databaseUrl, timeoutMs: timings.databaseTimeoutMs, logger };
  const databases = {
    integration: createDatabase({ ...options, name: 'integration', maxConnections: 4 }),
    guard: createDatabase({ ...options, name: 'guard', maxConnections: 5 }),
    handshake: createDatabase({ ...options, name: 'handshake', maxConnections: 1 }),
    signIn: createDatabase({ ...options, name: 'sign-in', maxConnections: 2 }),
  };
  return {
    config,
    timings,
    logger,
    metrics: createMetrics(),
    databases,
    pinHasher: createPinHasher(config.pinPepper),
    activityTracker: createActivityTracker(databases.guard),
    pushSender,
  };
}

/** Starts one instance. It responds with 503 while PostgreSQL is unreachable. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const context = createContext(dependencies);
  const { timings, logger, databases, activityTracker } = context;

  // Not awaited: an instance also starts before its database is usable.
  assertDatabaseMigrated(databases.guard).catch((error: unknown) => {
    logger.error({ err: error }, 'Database is not ready');
  });
  const socketServer = await startSocketServer(context);
  const backgroundTasks = [
    startJobWorker(context),
    startPeriodicTask({
      name: 'flush session activity',
      intervalMs: timings.activityFlushIntervalMs,
      logger,
      run: activityTracker.flushActivity,
    }),
    startPeriodicTask({
      name: 'delete expired sign-in counters',
      intervalMs: COUNTER_CLEANUP_INTERVAL_MS,
      logger,
      run: () => deleteExpiredFailureCounters(databases.signIn),
    }),
  ];
  const services = [socketServer, ...backgroundTasks];

  async function stopServer(): Promise<void> {
    await Promise.all(services.map((service) => service.stop()));
    await Promise.all(Object.values(databases).map((database) => database.close()));
    logger.info('Server stopped');
  }

  try {
    const app = createApp(context, socketServer.isListening, dependencies.middleware);
    const httpServer = await startHttpServer(context, app, socketServer.handleUpgrade);
    services.push(httpServer);
    logger.info({ port: httpServer.port }, 'Server listening');
    return { port: httpServer.port, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
