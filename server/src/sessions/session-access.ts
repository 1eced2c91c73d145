import type { Database, Queryable } from '../db/database.js';
import { ApiError } from '../errors.js';
import { type LockedSession, lockSession, type SessionStatus } from './queries.js';

export function assertSessionActive(session: SessionStatus | undefined): asserts session {
  if (session?.endReason === 'pin_revoked') {
    throw new ApiError('pin_revoked', 'The PIN of this session was revoked.');
  }
  if (session?.endReason !== null) {
    throw new ApiError('invalid_token', 'The bearer token does not belong to an active session.');
  }
}

/**
 * Runs a guard's write while holding the session's row lock. Revocation and sign-out take the same
 * lock, so the write either commits before them or is refused.
 */
export function runSessionTransaction<Result>(
  database: Database,
  sessionId: string,
  callback: (transaction: Queryable, session: LockedSession) => Promise<Result>
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const session = await lockSession(transaction, sessionId);
    assertSessionActive(session);
    return callback(transaction, session);
  });
}
