import { createHash } from 'node:crypto';

import { z } from 'zod';

import type { JobContext } from '../jobs/job-context.js';
import { getEvent } from '../sos/event-reads.js';
import type { SosEvent } from '../sos/schemas.js';
import type { PushContent } from './push-sender.js';
import { listRecipientsWithoutReceipt } from './queries.js';
import { deliverPush } from './service.js';

export const SOS_PUSH_TASK = 'send_sos_push';

const ALARM_DURATION_SECONDS = 180;
const REPEAT_INTERVAL_SECONDS = 30;
const LAST_REPEAT_INDEX = ALARM_DURATION_SECONDS / REPEAT_INTERVAL_SECONDS - 1;
/** graphile-worker retries after about 3 s and 10 s, which is before the next repeat. */
const MAX_ATTEMPTS = 3;

const payloadSchema = z.object({ sosId: z.string(), repeatIndex: z.int() });

/**
 * A scalar subquery that enqueues the pushes of the outer query's `event`. Each repeat is a
 * separate job, because a job that was running when its instance crashed stays locked for hours.
 */
export const ENQUEUE_SOS_PUSH_JOBS = `
  SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
    SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
      'identifier', '${SOS_PUSH_TASK}',
      'payload', json_build_object('sosId', event.id, 'repeatIndex', repeat_index),
      'run_at', now() + repeat_index * interval '${REPEAT_INTERVAL_SECONDS} seconds',
      'max_attempts', ${MAX_ATTEMPTS},
      'priority', repeat_index
    ))
    FROM generate_series(0, ${LAST_REPEAT_INDEX}) AS repeat_index
  ))`;

function createSosContent(event: SosEvent, repeatIndex: number): PushContent {
  // An SOS id alone can fill all 64 bytes of a collapse id.
  const idHash = createHash('sha256').update(event.id).digest('base64url');
  return {
    title: `SOS: ${event.personName}`,
    message: `${event.personName} needs help. Open Watchpost to respond.`,
    collapseId: `${idHash}:${repeatIndex}`,
    timeToLiveSeconds: ALARM_DURATION_SECONDS - repeatIndex * REPEAT_INTERVAL_SECONDS,
    data: { sosId: event.id, personName: event.personName },
  };
}

export async function sendSosPush(context: JobContext, payload: unknown): Promise<void> {
  const { database } = context;
  const { sosId, repeatIndex } = payloadSchema.parse(payload);
  const event = await getEvent(database, sosId);
  if (event.status !== 'active') {
    return;
  }
  const recipients = await listRecipientsWithoutReceipt(database, sosId, event.communityId);
  const failures = await deliverPush(context, createSosContent(event, repeatIndex), recipients);

  // After a partial failure the next repeat is the retry, so that no phone gets this push twice.
  const isRetryable = failures.some((failure) => !failure.isUnregistered);
  if (isRetryable && failures.length === recipients.length) {
    throw new Error(`Push failed for all ${recipients.length} recipients.`);
  }
}
