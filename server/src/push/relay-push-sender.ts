import { randomUUID } from 'node:crypto';

import { request } from 'undici';
import { z } from 'zod';

import type { PushRelayConfig } from '../config.js';
import { splitIntoBatches } from '../lib/batches.js';
import { parseJson } from '../lib/json.js';
import type { PushContent, PushFailure, PushRecipient, PushSender } from './push-sender.js';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const DEFAULT_TIMEOUT_MS = 5000;
const IOS_PLATFORM = 1;
const SOUND_FILE = 'siren.wav';

const relayResponseSchema = z.object({
  counts: z.number(),
  logs: z
    .array(z.object({ type: z.string(), notif_id: z.string(), error: z.string() }).partial())
    .nullish(),
});

type RelayResponse = z.infer<typeof relayResponseSchema>;

interface Delivery extends PushRecipient {
  notificationId: string;
}

function createNotification(content: PushContent, delivery: Delivery, topic: string): object {
  const isCritical = delivery.criticalAlertsEnabled;
  return {
    notif_id: delivery.notificationId,
    platform: IOS_PLATFORM,
    tokens: [delivery.pushDeviceId],
    topic,
    push_type: 'alert',
    priority: 'high',
    collapse_id: content.collapseId,
    expiration: Math.floor(Date.now() / 1000) + content.timeToLiveSeconds,
    title: content.title,
    message: content.message,
    interruption_level: isCritical ? 'critical' : 'time-sensitive',
    sound: isCritical ? { critical: 1, name: SOUND_FILE, volume: 1 } : SOUND_FILE,
    // expo-notifications exposes only the data under `body`.
    data: { body: content.data },
  };
}

/** The relay answers 200 even when every push fails, and lists the failures in `logs`. */
function findFailureReason(response: RelayResponse, delivery: Delivery): string | undefined {
  const entry = response.logs?.find(
    (log) => log.notif_id === delivery.notificationId && log.type !== 'succeeded-push'
  );
  if (entry) {
    // A transport error quotes the APNs URL, which ends with the device id.
    return (entry.error ?? 'Unknown error').replaceAll(`/${delivery.pushDeviceId}`, '/[redacted]');
  }
  return response.counts === 0 ? 'The relay accepted 0 notifications' : undefined;
}

function createFailure({ pushDeviceId }: Delivery, reason: string): PushFailure {
  return { pushDeviceId, reason, isUnregistered: reason === 'Unregistered' };
}

/** Sends through gorush's HTTP API. The relay must run with `core.sync: true`. */
export function createRelayPushSender(
  { url, topic }: PushRelayConfig,
  timeoutMs = DEFAULT_TIMEOUT_MS
): PushSender {
  const endpoint = `${url.replace(/\/$/, '')}/api/push`;

  async function postNotifications(notifications: object[]): Promise<RelayResponse> {
    const response = await request(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = parseJson(relayResponseSchema, await response.body.text());
    if (response.statusCode !== 200 || !body) {
      throw new Error(`Unexpected relay response with status ${response.statusCode}`);
    }
    return body;
  }

  async function sendBatch(content: PushContent, deliveries: Delivery[]): Promise<PushFailure[]> {
    try {
      const response = await postNotifications(
        deliveries.map((delivery) => createNotification(content, delivery, topic))
      );
      return deliveries.flatMap((delivery) => {
        const reason = findFailureReason(response, delivery);
        return reason === undefined ? [] : createFailure(delivery, reason);
      });
    } catch (error) {
      return deliveries.map((delivery) => createFailure(delivery, String(error)));
    }
  }

  return {
    sendPush: async (content, recipients) => {
      const batches = splitIntoBatches(
        recipients.map((recipient) => ({ ...recipient, notificationId: randomUUID() })),
        MAX_NOTIFICATIONS_PER_REQUEST
      );
      const failures = await Promise.all(batches.map((batch) => sendBatch(content, batch)));
      return failures.flat();
    },
  };
}
