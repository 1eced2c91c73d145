import type { Queryable } from '../db/database.js';
import { formatTimestampSql, getOnlyRow } from '../db/sql.js';
import type { HashedPin } from './pin-hasher.js';
import type { IssuedPin, Pin, PinList } from './schemas.js';

const ISSUED_PIN_COLUMNS = `
  pin.id, pin.label, pin.status, ${formatTimestampSql('pin.created_at')} AS "createdAt"`;
const PIN_COLUMNS = `${ISSUED_PIN_COLUMNS}, ${formatTimestampSql('pin.revoked_at')} AS "revokedAt"`;

interface NewPin extends HashedPin {
  communityId: string;
  label: string | null;
  lookupKey: number;
}

export interface UsablePin {
  id: string;
  communityId: string;
  communityName: string;
}

/** Serializes issuing until the transaction ends, so that a count stays valid for the insert. */
export async function lockPinIssuing(transaction: Queryable): Promise<void> {
  await transaction.query({
    text: `SELECT pg_advisory_xact_lock(hashtextextended('issue-pin', 0))`,
  });
}

export async function countActivePins(database: Queryable): Promise<number> {
  const result = await database.query<{ count: number }>({
    text: `SELECT count(*)::integer FROM guard_pins WHERE status = 'active'`,
  });
  return getOnlyRow(result).count;
}

/** Returns undefined if an active PIN has the same `lookupKey`. */
export async function insertPin(
  database: Queryable,
  pin: NewPin
): Promise<Omit<IssuedPin, 'pin'> | undefined> {
  const { rows } = await database.query<Omit<IssuedPin, 'pin'>>({
    text: `
      INSERT INTO guard_pins AS pin (community_id, label, lookup_key, pin_salt, pin_hash)
      VALUES ($1, $2, $3, $4, $5)
      ON CONFLICT (lookup_key) WHERE status = 'active' DO NOTHING
      RETURNING ${ISSUED_PIN_COLUMNS}`,
    values: [pin.communityId, pin.label, pin.lookupKey, pin.salt, pin.hash],
  });
  return rows[0];
}

export async function findActivePin(
  database: Queryable,
  lookupKey: number
): Promise<(HashedPin & { id: string }) | undefined> {
  const { rows } = await database.query<HashedPin & { id: string }>({
    name: 'find-active-pin',
    text: `
      SELECT id, pin_salt AS salt, pin_hash AS hash
      FROM guard_pins WHERE lookup_key = $1 AND status = 'active'`,
    values: [lookupKey],
  });
  return rows[0];
}

/**
 * Returns the PIN if it and its community's subscription are active, and blocks its revocation
 * until the transaction ends.
 */
export async function lockUsablePin(
  transaction: Queryable,
  pinId: string
): Promise<UsablePin | undefined> {
  const { rows } = await transaction.query<UsablePin>({
    text: `
      SELECT pin.id, community.id AS "communityId", community.name AS "communityName"
      FROM guard_pins pin JOIN communities community ON community.id = pin.community_id
      WHERE pin.id = $1 AND pin.status = 'active' AND community.subscription_active
      FOR SHARE OF pin`,
    values: [pinId],
  });
  return rows[0];
}

export async function markPinRevoked(
  transaction: Queryable,
  pinId: string
): Promise<Pin | undefined> {
  const { rows } = await transaction.query<Pin>({
    text: `
      UPDATE guard_pins pin
      SET status = 'revoked', revoked_at = coalesce(revoked_at, statement_timestamp())
      WHERE id = $1
      RETURNING ${PIN_COLUMNS}`,
    values: [pinId],
  });
  return rows[0];
}

export async function listPins(database: Queryable, communityId: string): Promise<PinList> {
  const { rows } = await database.query<PinList['pins'][number]>({
    text: `
      SELECT ${PIN_COLUMNS}, (
        SELECT coalesce(json_agg(json_build_object(
          'deviceLabel', session.device_label,
          'createdAt', ${formatTimestampSql('session.created_at')},
          'lastSeenAt', ${formatTimestampSql('session.last_seen_at')}
        ) ORDER BY session.created_at), '[]')
        FROM guard_sessions session WHERE session.pin_id = pin.id AND session.status = 'active'
      ) AS sessions
      FROM guard_pins pin WHERE pin.community_id = $1
      ORDER BY pin.created_at DESC`,
    values: [communityId],
  });
  return { pins: rows };
}
