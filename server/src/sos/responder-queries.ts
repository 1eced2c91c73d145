import type { Queryable } from '../db/database.js';
import type { LockedSession, SessionIdentity } from '../sessions/queries.js';
import type { Position, ResponderState } from './schemas.js';

export interface ResponderKey {
  sosId: string;
  sessionId: string;
}

/**
 * Extends a write to `responders` so that it increases the version of each event that it changes.
 * The transaction must already hold the row locks of those events.
 */
function addVersionIncrementSql(statement: string): string {
  return `
    WITH changed AS (${statement} RETURNING sos_id)
    UPDATE sos_events SET version = version + 1 WHERE id IN (SELECT sos_id FROM changed)`;
}

/** Locks the active events on which one of `sessions` is a responder, and returns their ids. */
export async function lockEventsOfResponders(
  transaction: Queryable,
  sessions: SessionIdentity[]
): Promise<string[]> {
  const communityIds = new Set(sessions.map((session) => session.communityId));
  const { rows } = await transaction.query<{ id: string }>({
    text: `
      SELECT id FROM sos_events event
      WHERE community_id = ANY ($1::text[]) AND status = 'active'
        AND EXISTS (SELECT FROM responders WHERE sos_id = event.id AND session_id = ANY ($2))
      ORDER BY id FOR NO KEY UPDATE`,
    values: [[...communityIds], sessions.map((session) => session.id)],
  });
  return rows.map((row) => row.id);
}

export async function findResponderState(
  transaction: Queryable,
  { sosId, sessionId }: ResponderKey
): Promise<ResponderState | undefined> {
  const { rows } = await transaction.query<{ state: ResponderState }>({
    name: 'find-responder-state',
    text: 'SELECT state FROM responders WHERE sos_id = $1 AND session_id = $2',
    values: [sosId, sessionId],
  });
  return rows[0]?.state;
}

export async function insertResponder(
  transaction: Queryable,
  sosId: string,
  session: LockedSession
): Promise<void> {
  await transaction.query({
    name: 'insert-responder',
    text: addVersionIncrementSql(`
      INSERT INTO responders (sos_id, session_id, community_id, label) VALUES ($1, $2, $3, $4)
      ON CONFLICT DO NOTHING`),
    values: [sosId, session.id, session.communityId, session.displayLabel],
  });
}

export async function markResponderArrived(
  transaction: Queryable,
  { sosId, sessionId }: ResponderKey
): Promise<void> {
  await transaction.query({
    name: 'mark-responder-arrived',
    text: addVersionIncrementSql(`
      UPDATE responders
      SET state = 'arrived', arrived_at = statement_timestamp(), updated_at = statement_timestamp()
      WHERE sos_id = $1 AND session_id = $2 AND state = 'responding'`),
    values: [sosId, sessionId],
  });
}

/** Returns false if there is no such responder, or it arrived 2 minutes ago or earlier. */
export async function updateResponderPosition(
  transaction: Queryable,
  { sosId, sessionId }: ResponderKey,
  { lat, lng }: Position
): Promise<boolean> {
  const { rowCount } = await transaction.query({
    name: 'update-responder-position',
    text: addVersionIncrementSql(`
      UPDATE responders SET lat = $3, lng = $4, updated_at = statement_timestamp()
      WHERE sos_id = $1 AND session_id = $2
        AND (arrived_at IS NULL OR arrived_at > now() - interval '2 minutes')`),
    values: [sosId, sessionId, lat, lng],
  });
  return rowCount === 1;
}

export async function updateResponderLabel(
  transaction: Queryable,
  sosIds: string[],
  sessionId: string,
  label: string
): Promise<void> {
  await transaction.query({
    text: addVersionIncrementSql(`
      UPDATE responders SET label = $3::text
      WHERE sos_id = ANY ($1::text[]) AND session_id = $2 AND label <> $3`),
    values: [sosIds, sessionId, label],
  });
}

/** Records in the `arrived` state stay. */
export async function deleteRespondingRecords(
  transaction: Queryable,
  sosIds: string[],
  sessionIds: string[]
): Promise<void> {
  await transaction.query({
    text: addVersionIncrementSql(`
      DELETE FROM responders
      WHERE sos_id = ANY ($1::text[]) AND session_id = ANY ($2) AND state = 'responding'`),
    values: [sosIds, sessionIds],
  });
}
