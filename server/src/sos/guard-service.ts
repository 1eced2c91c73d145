import type { Database, Queryable } from '../db/database.js';
import { ApiError } from '../errors.js';
import type { LockedSession } from '../sessions/queries.js';
import { runSessionTransaction } from '../sessions/session-access.js';
import { type ActionKey, recordAction } from './applied-actions.js';
import { createSosClosedError, createSosNotFoundError } from './errors.js';
import { getEvent } from './event-reads.js';
import { lockEvent, markEventResolved, updateEventFlags } from './event-writes.js';
import {
  deleteRespondingRecords,
  findResponderState,
  insertResponder,
  markResponderArrived,
  type ResponderKey,
  updateResponderPosition,
} from './responder-queries.js';
import type { FlagsUpdate, Position, ResponderState, SosEvent } from './schemas.js';

/** Runs `callback` with the row locks of an active session and an active event of its community. */
function runEventTransaction<Result>(
  database: Database,
  { sosId, sessionId }: ResponderKey,
  callback: (transaction: Queryable, session: LockedSession) => Promise<Result>
): Promise<Result> {
  return runSessionTransaction(database, sessionId, async (transaction, session) => {
    const status = await lockEvent(transaction, sosId, session.communityId);
    if (status === undefined) {
      throw createSosNotFoundError();
    }
    if (status !== 'active') {
      throw createSosClosedError(await getEvent(transaction, sosId));
    }
    return callback(transaction, session);
  });
}

/**
 * Applies an action at most once, and returns the current event. A request that timed out on the
 * client can arrive after its retry and after later actions, and must not undo those.
 */
function applyAction(
  database: Database,
  key: ActionKey,
  writeChange: (transaction: Queryable, session: LockedSession) => Promise<void>
): Promise<SosEvent> {
  return runEventTransaction(database, key, async (transaction, session) => {
    const isFirstRequest = await recordAction(transaction, key);
    if (isFirstRequest) {
      await writeChange(transaction, session);
    }
    return getEvent(transaction, key.sosId);
  });
}

async function assertResponderExists(transaction: Queryable, key: ResponderKey): Promise<void> {
  if ((await findResponderState(transaction, key)) === undefined) {
    throw new ApiError('invalid_transition', 'state: must be set to "responding" first');
  }
}

export async function getCommunityEvent(
  database: Queryable,
  sosId: string,
  communityId: string
): Promise<SosEvent> {
  const event = await getEvent(database, sosId);
  if (event.communityId !== communityId) {
    throw createSosNotFoundError();
  }
  return event;
}

export function setResponderState(
  database: Database,
  key: ActionKey,
  state: ResponderState
): Promise<SosEvent> {
  return applyAction(database, key, async (transaction, session) => {
    if (state === 'responding') {
      await insertResponder(transaction, key.sosId, session);
    } else {
      await assertResponderExists(transaction, key);
      await markResponderArrived(transaction, key);
    }
  });
}

export function withdrawResponse(database: Database, key: ActionKey): Promise<SosEvent> {
  return applyAction(database, key, async (transaction) => {
    if ((await findResponderState(transaction, key)) === 'arrived') {
      throw new ApiError('invalid_transition', 'state: cannot withdraw from "arrived"');
    }
    await deleteRespondingRecords(transaction, [key.sosId], [key.sessionId]);
  });
}

export function recordPosition(
  database: Database,
  key: ResponderKey,
  position: Position
): Promise<void> {
  return runEventTransaction(database, key, async (transaction) => {
    const isUpdated = await updateResponderPosition(transaction, key, position);
    if (!isUpdated) {
      await assertResponderExists(transaction, key);
    }
  });
}

export function setFlags(
  database: Database,
  key: ActionKey,
  flags: FlagsUpdate
): Promise<SosEvent> {
  return applyAction(database, key, (transaction) =>
    updateEventFlags(transaction, key.sosId, flags)
  );
}

export function resolveSos(
  database: Database,
  key: ActionKey,
  note: string | null
): Promise<SosEvent> {
  return applyAction(database, key, (transaction, session) =>
    markEventResolved(transaction, key.sosId, session, note)
  );
}
