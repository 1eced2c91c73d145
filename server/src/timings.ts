export interface Timings {
  /** Limit for getting a PostgreSQL connection, and for each query. */
  databaseTimeoutMs: number;
  /** A hung listener is detected within this interval plus `databaseTimeoutMs`. */
  listenerCheckIntervalMs: number;
  socketAuthTimeoutMs: number;
  heartbeatIntervalMs: number;
  activityFlushIntervalMs: number;
  drillDelayMs: number;
  /** Interval at which the worker polls for scheduled jobs that are due. */
  jobPollIntervalMs: number;
  /** Time that connections get to close during shutdown. */
  drainTimeoutMs: number;
}

export const DEFAULT_TIMINGS: Timings = {
  databaseTimeoutMs: 4000,
  listenerCheckIntervalMs: 1000,
  socketAuthTimeoutMs: 5000,
  heartbeatIntervalMs: 10_000,
  activityFlushIntervalMs: 2000,
  drillDelayMs: 10_000,
  jobPollIntervalMs: 500,
  drainTimeoutMs: 5000,
};
