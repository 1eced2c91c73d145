import type { Queryable } from '../db/database.js';
import { getOnlyRow } from '../db/sql.js';
import { buildOnDutyCountSql } from './on-duty-queries.js';
import type { SessionEndReason } from './schemas.js';

const SESSION_COLUMNS = 'id, community_id AS "communityId", end_reason AS "endReason"';

const DISPLAY_LABEL = `coalesce(
  session.device_label, (SELECT label FROM guard_pins WHERE id = session.pin_id), 'Guard'
)`;

export interface SessionIdentity {
  id: string;
  communityId: string;
}

export interface SessionStatus {
  /** Null while the session is active. */
  endReason: SessionEndReason | null;
}

export interface LockedSession extends SessionIdentity, SessionStatus {
  /** What other guards and the person in distress see. */
  displayLabel: string;
}

interface SessionDetails {
  communityName: string;
  deviceLabel: string | null;
  onDutyCount: number;
  hasPushDevice: boolean;
  recentDrillId: string | null;
}

interface NewSession {
  communityId: string;
  pinId: string;
  tokenHash: Buffer;
  deviceLabel: string | null;
}

export async function insertSession(transaction: Queryable, session: NewSession): Promise<string> {
  const result = await transaction.query<{ id: string }>({
    text: `
      INSERT INTO guard_sessions (community_id, pin_id, token_hash, device_label)
      VALUES ($1, $2, $3, $4) RETURNING id`,
    values: [session.communityId, session.pinId, session.tokenHash, session.deviceLabel],
  });
  return getOnlyRow(result).id;
}

export async function findSessionByTokenHash(
  database: Queryable,
  tokenHash: Buffer
): Promise<(SessionIdentity & SessionStatus) | undefined> {
  const { rows } = await database.query<SessionIdentity & SessionStatus>({
    name: 'find-session-by-token-hash',
    text: `SELECT ${SESSION_COLUMNS} FROM guard_sessions WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

/** Returns one entry per hash, in the same order, with null for an unknown hash. */
export async function findSessionsByTokenHashes(
  database: Queryable,
  tokenHashes: Buffer[]
): Promise<(SessionIdentity | null)[]> {
  const { rows } = await database.query<{ session: SessionIdentity | null }>({
    name: 'find-sessions-by-token-hashes',
    text: `
      SELECT (
        SELECT json_build_object('id', id, 'communityId', community_id)
        FROM guard_sessions WHERE token_hash = token.hash
      ) AS session
      FROM unnest($1::bytea[]) WITH ORDINALITY AS token (hash) ORDER BY ordinality`,
    values: [tokenHashes],
  });
  return rows.map((row) => row.session);
}

/** Has an entry for each of `sessionIds` that has ended. */
export async function getEndReasons(
  database: Queryable,
  sessionIds: string[]
): Promise<Map<string, SessionEndReason>> {
  const { rows } = await database.query<{ id: string; endReason: SessionEndReason }>({
    name: 'get-end-reasons',
    text: `SELECT ${SESSION_COLUMNS} FROM guard_sessions WHERE id = ANY ($1) AND status = 'ended'`,
    values: [sessionIds],
  });
  return new Map(rows.map(({ id, endReason }) => [id, endReason]));
}

export async function getSessionDetails(
  database: Queryable,
  sessionId: string
): Promise<SessionDetails> {
  const result = await database.query<SessionDetails>({
    name: 'get-session-details',
    text: `
      SELECT
        community.name AS "communityName",
        session.device_label AS "deviceLabel",
        ${buildOnDutyCountSql('session.community_id', 'ARRAY[session.id]')} AS "onDutyCount",
        EXISTS (SELECT FROM push_devices WHERE session_id = $1) AS "hasPushDevice",
        CASE WHEN session.drill_fired_at > now() - interval '60 seconds'
          THEN session.drill_id
        END AS "recentDrillId"
      FROM guard_sessions session JOIN communities community ON community.id = session.community_id
      WHERE session.id = $1`,
    values: [sessionId],
  });
  return getOnlyRow(result);
}

export async function lockSession(
  transaction: Queryable,
  sessionId: string
): Promise<LockedSession> {
  const result = await transaction.query<LockedSession>({
    name: 'lock-session',
    text: `
      SELECT ${SESSION_COLUMNS}, ${DISPLAY_LABEL} AS "displayLabel"
      FROM guard_sessions session WHERE id = $1
      FOR NO KEY UPDATE`,
    values: [sessionId],
  });
  return getOnlyRow(result);
}

export async function lockActiveSessionsOfPin(
  transaction: Queryable,
  pinId: string
): Promise<SessionIdentity[]> {
  const { rows } = await transaction.query<SessionIdentity>({
    text: `
      SELECT id, community_id AS "communityId"
      FROM guard_sessions WHERE pin_id = $1 AND status = 'active'
      ORDER BY id FOR NO KEY UPDATE`,
    values: [pinId],
  });
  return rows;
}

/** Returns the session's new display label. */
export async function updateDeviceLabel(
  transaction: Queryable,
  sessionId: string,
  deviceLabel: string | null
): Promise<string> {
  const result = await transaction.query<{ displayLabel: string }>({
    text: `
      UPDATE guard_sessions session SET device_label = $2 WHERE id = $1
      RETURNING ${DISPLAY_LABEL} AS "displayLabel"`,
    values: [sessionId, deviceLabel],
  });
  return getOnlyRow(result).displayLabel;
}

export async function updateCriticalAlerts(
  transaction: Queryable,
  sessionId: string,
  isEnabled: boolean
): Promise<void> {
  await transaction.query({
    text: 'UPDATE guard_sessions SET critical_alerts_enabled = $2 WHERE id = $1',
    values: [sessionId, isEnabled],
  });
}

export async function markSessionsEnded(
  transaction: Queryable,
  sessionIds: string[],
  reason: SessionEndReason
): Promise<void> {
  await transaction.query({
    text: `UPDATE guard_sessions SET status = 'ended', end_reason = $2 WHERE id = ANY ($1)`,
    values: [sessionIds, reason],
  });
}
