import type { JobContext } from '../jobs/job-context.js';
import type { PushContent, PushFailure, PushRecipient } from './push-sender.js';
import { deletePushDevices } from './queries.js';

/** Sends a push, if push is on. Reports its failures and removes unregistered devices. */
export async function deliverPush(
  { database, pushSender, metrics, logger }: JobContext,
  content: PushContent,
  recipients: PushRecipient[]
): Promise<PushFailure[]> {
  if (!pushSender || recipients.length === 0) {
    return [];
  }
  const failures = await pushSender.sendPush(content, recipients);
  if (failures.length > 0) {
    const reasons = [...new Set(failures.map((failure) => failure.reason))];
    logger.warn({ failureCount: failures.length, reasons }, 'Push failed');
    metrics.pushFailures.inc(failures.length);
    await deletePushDevices(
      database,
      failures.filter((failure) => failure.isUnregistered).map((failure) => failure.pushDeviceId)
    );
  }
  return failures;
}
