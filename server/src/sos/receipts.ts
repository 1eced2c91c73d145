import type { ServerContext } from '../context.js';
import { runSessionTransaction } from '../sessions/session-access.js';
import { createSosNotFoundError } from './errors.js';
import type { ResponderKey } from './responder-queries.js';

/** Records that a phone raised the alarm. Accepted for closed events too, and idempotent. */
export async function recordReceipt(
  { databases, metrics }: ServerContext,
  { sosId, sessionId }: ResponderKey
): Promise<void> {
  const { rows } = await runSessionTransaction(databases.guard, sessionId, (transaction, session) =>
    transaction.query<{ isFirst: boolean; delaySeconds: number }>({
      name: 'record-receipt',
      text: `
        WITH event AS (
          SELECT id, community_id, triggered_at FROM sos_events WHERE id = $1 AND community_id = $2
        ), receipt AS (
          INSERT INTO alarm_receipts (sos_id, community_id, session_id)
          SELECT id, community_id, $3 FROM event
          ON CONFLICT DO NOTHING
          RETURNING sos_id
        )
        SELECT
          EXISTS (SELECT FROM receipt) AS "isFirst",
          extract(epoch FROM statement_timestamp() - triggered_at)::float8 AS "delaySeconds"
        FROM event`,
      values: [sosId, session.communityId, sessionId],
    })
  );
  const [receipt] = rows;
  if (!receipt) {
    throw createSosNotFoundError();
  }
  if (receipt.isFirst) {
    metrics.triggerToReceiptSeconds.observe(receipt.delaySeconds);
  }
}
