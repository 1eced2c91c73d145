import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { ServerContext } from '../context.js';
import type { JobContext } from '../jobs/job-context.js';
import type { PushContent } from '../push/push-sender.js';
import { findRecipient } from '../push/queries.js';
import { deliverPush } from '../push/service.js';
import { runSessionTransaction } from '../sessions/session-access.js';
import type { DrillScheduled } from './schemas.js';

export const DRILL_TASK = 'fire_drill';

/** Lower numbers run first, so every SOS push runs before a drill. */
const DRILL_PRIORITY = 100;

const payloadSchema = z.object({ sessionId: z.string(), drillId: z.string() });

export async function scheduleDrill(
  { databases, timings }: ServerContext,
  sessionId: string
): Promise<DrillScheduled> {
  const drillId = randomUUID();
  await runSessionTransaction(databases.guard, sessionId, (transaction) =>
    transaction.query({
      text: `
        SELECT FROM graphile_worker.add_job(
          $1, $2, run_at => now() + $3 * interval '1 millisecond', max_attempts => 3, priority => $4
        )`,
      values: [DRILL_TASK, { sessionId, drillId }, timings.drillDelayMs, DRILL_PRIORITY],
    })
  );
  return { drillId };
}

function createDrillContent(drillId: string): PushContent {
  return {
    title: 'Alarm drill',
    message: 'This is a drill. Nobody needs help.',
    collapseId: drillId,
    timeToLiveSeconds: 60,
    data: { drillId },
  };
}

/** The update reaches the session's sockets through NOTIFY, and its polls through the row. */
export async function fireDrill(context: JobContext, payload: unknown): Promise<void> {
  const { sessionId, drillId } = payloadSchema.parse(payload);
  const recipient = await findRecipient(context.database, sessionId);
  const { rowCount } = await context.database.query({
    text: `
      UPDATE guard_sessions SET drill_id = $2, drill_fired_at = now()
      WHERE id = $1 AND status = 'active' AND drill_id IS DISTINCT FROM $2`,
    values: [sessionId, drillId],
  });
  if (rowCount === 1 && recipient) {
    await deliverPush(context, createDrillContent(drillId), [recipient]);
  }
}
