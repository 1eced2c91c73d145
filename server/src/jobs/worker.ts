import { EventEmitter } from 'node:events';

import { runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';

import type { ServerContext } from '../context.js';
import { createPool, createQueryable } from '../db/database.js';
import { DRILL_TASK, fireDrill } from '../drills/service.js';
import { type PeriodicTask, startPeriodicTask } from '../lib/periodic-task.js';
import { sendSosPush, SOS_PUSH_TASK } from '../push/sos-push-task.js';
import type { JobContext } from './job-context.js';
import { createWorkerLogger } from './worker-logger.js';

/** A job holds no connection while it waits for the relay, so this can exceed the pool size. */
const MAX_CONCURRENT_JOBS = 5;

function createTaskList(context: JobContext): TaskList {
  const tasks: TaskList = { [DRILL_TASK]: (payload) => fireDrill(context, payload) };
  // An instance without a relay leaves push jobs to the instances that have one.
  if (context.pushSender) {
    tasks[SOS_PUSH_TASK] = (payload) => sendSosPush(context, payload);
  }
  return tasks;
}

/** Runs push and drill jobs, and starts a new worker pool after each PostgreSQL failure. */
export function startJobWorker(context: ServerContext): PeriodicTask {
  const { config, timings, logger, metrics, pushSender } = context;
  const pool = createPool({
    databaseUrl: config.databaseUrl,
    name: 'jobs',
    timeoutMs: timings.databaseTimeoutMs,
    maxConnections: 3,
    logger,
  });
  const tasks = createTaskList({ database: createQueryable(pool), logger, metrics, pushSender });
  let isStopping = false;
  let stopWorkerPool: (() => void) | undefined;

  /** Settles when the worker pool has stopped. */
  async function runWorkerPool(): Promise<void> {
    await pool.query('SELECT FROM graphile_worker.jobs LIMIT 0');
    if (isStopping) {
      return;
    }
    const events: WorkerEvents = new EventEmitter();
    // A worker pool caches its first task lookup even if that failed, and then never gets a job.
    events.once('worker:getJob:error', () => stopWorkerPool?.());
    const worker = {
      events,
      logger: createWorkerLogger(logger),
      concurrentJobs: MAX_CONCURRENT_JOBS,
      pollInterval: timings.jobPollIntervalMs,
      // With these, a failure to store a job's result stops the worker pool. Without them, it is
      // an unhandled rejection, which ends the process.
      completeJobBatchDelay: 0,
      failJobBatchDelay: 0,
    };
    const workerPool = runTaskList({ noHandleSignals: true, preset: { worker } }, tasks, pool);
    const stopRequest = new Promise<void>((resolve) => {
      stopWorkerPool = resolve;
    });
    await Promise.race([workerPool.promise, stopRequest.then(() => workerPool.gracefulShutdown())]);
  }

  const supervisor = startPeriodicTask({
    name: 'run job worker',
    intervalMs: timings.jobPollIntervalMs,
    logger,
    run: runWorkerPool,
  });

  return {
    stop: async () => {
      isStopping = true;
      stopWorkerPool?.();
      await supervisor.stop();
      await pool.end();
    },
  };
}
