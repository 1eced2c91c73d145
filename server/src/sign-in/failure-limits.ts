import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import type { Queryable } from '../db/database.js';
import { ApiError } from '../errors.js';

/** `points` failures per `duration` seconds. A window starts at its first failure. */
const ADDRESS_LIMIT = { keyPrefix: 'address-10m', points: 15, duration: 10 * 60 };
const ADDRESS_DAILY_LIMIT = { keyPrefix: 'address-24h', points: 100, duration: 24 * 60 * 60 };
const DEPLOYMENT_THRESHOLD = { keyPrefix: 'deployment-1h', points: 500, duration: 60 * 60 };
/** Replaces `ADDRESS_LIMIT.points` while the deployment is above its threshold. */
const REDUCED_ADDRESS_POINTS = 2;
const DEPLOYMENT_KEY = 'all';

/** A limiter holds no state, so one is created per use to run inside the caller's transaction. */
function createCounter(database: Queryable, limit: typeof ADDRESS_LIMIT): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...limit,
    storeClient: database,
    storeType: 'client',
    tableName: 'sign_in_failures',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

function getRetryAfterSeconds(counter: RateLimiterRes | null, maxFailures: number): number {
  const isLimited = counter !== null && counter.consumedPoints >= maxFailures;
  return isLimited ? Math.max(1, Math.ceil(counter.msBeforeNext / 1000)) : 0;
}

export async function assertBelowFailureLimits(
  database: Queryable,
  addressKey: string
): Promise<void> {
  const deploymentFailures = await createCounter(database, DEPLOYMENT_THRESHOLD).get(
    DEPLOYMENT_KEY
  );
  const recentFailures = await createCounter(database, ADDRESS_LIMIT).get(addressKey);
  const dailyFailures = await createCounter(database, ADDRESS_DAILY_LIMIT).get(addressKey);

  const isAboveThreshold = (deploymentFailures?.consumedPoints ?? 0) > DEPLOYMENT_THRESHOLD.points;
  const maxRecentFailures = isAboveThreshold ? REDUCED_ADDRESS_POINTS : ADDRESS_LIMIT.points;
  const retryAfterSeconds = Math.max(
    getRetryAfterSeconds(recentFailures, maxRecentFailures),
    getRetryAfterSeconds(dailyFailures, ADDRESS_DAILY_LIMIT.points)
  );
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      'rate_limited',
      `Too many failed sign-ins from this address. Retry in ${retryAfterSeconds} s.`,
      { retryAfterSeconds }
    );
  }
}

/** Serializes the sign-in outcomes of one address across instances until the transaction ends. */
export async function lockAddress(transaction: Queryable, addressKey: string): Promise<void> {
  await transaction.query({
    name: 'lock-address',
    text: `SELECT pg_advisory_xact_lock(hashtextextended('sign-in:' || $1, 0))`,
    values: [addressKey],
  });
}

export async function recordFailure(transaction: Queryable, addressKey: string): Promise<void> {
  await createCounter(transaction, ADDRESS_LIMIT).penalty(addressKey);
  await createCounter(transaction, ADDRESS_DAILY_LIMIT).penalty(addressKey);
  await createCounter(transaction, DEPLOYMENT_THRESHOLD).penalty(DEPLOYMENT_KEY);
}

export async function deleteExpiredFailureCounters(database: Queryable): Promise<void> {
  // SKIP LOCKED avoids a deadlock with `recordFailure`, which locks three of these rows.
  await database.query({
    text: `
      DELETE FROM sign_in_failures WHERE key IN (
        SELECT key FROM sign_in_failures WHERE expire < $1 FOR UPDATE SKIP LOCKED
      )`,
    values: [Date.now()],
  });
}
