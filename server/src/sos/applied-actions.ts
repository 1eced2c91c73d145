import type { Queryable } from '../db/database.js';
import type { ResponderKey } from './responder-queries.js';

export interface ActionKey extends ResponderKey {
  /** The same in every attempt of one action. Without it, each request is a new action. */
  idempotencyKey: string | undefined;
}

/** Returns false if an earlier request has already applied the action. */
export async function recordAction(
  transaction: Queryable,
  { sosId, sessionId, idempotencyKey }: ActionKey
): Promise<boolean> {
  if (idempotencyKey === undefined) {
    return true;
  }
  const { rowCount } = await transaction.query({
    name: 'record-action',
    text: `
      INSERT INTO applied_actions (sos_id, session_id, idempotency_key) VALUES ($1, $2, $3)
      ON CONFLICT DO NOTHING`,
    values: [sosId, sessionId, idempotencyKey],
  });
  return rowCount === 1;
}
