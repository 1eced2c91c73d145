import type { ServerContext } from '../context.js';
import type { Database, Queryable } from '../db/database.js';
import { assignPushDevice, deletePushDevicesOfSessions } from '../push/queries.js';
import {
  deleteRespondingRecords,
  lockEventsOfResponders,
  updateResponderLabel,
} from '../sos/responder-queries.js';
import {
  getSessionDetails,
  markSessionsEnded,
  type SessionIdentity,
  updateCriticalAlerts,
  updateDeviceLabel,
} from './queries.js';
import type { Session, SessionEndReason, SessionUpdate } from './schemas.js';
import { runSessionTransaction } from './session-access.js';

export async function getSession(
  { databases, pushSender }: ServerContext,
  sessionId: string
): Promise<Session> {
  const details = await getSessionDetails(databases.guard, sessionId);
  return {
    sessionId,
    communityName: details.communityName,
    deviceLabel: details.deviceLabel,
    onDutyCount: details.onDutyCount,
    pushEnabled: pushSender !== null && details.hasPushDevice,
    serverTime: new Date().toISOString(),
    drillId: details.recentDrillId ?? undefined,
  };
}

export function updateSession(
  database: Database,
  sessionId: string,
  { deviceLabel, pushDeviceId, criticalAlertsEnabled }: SessionUpdate
): Promise<void> {
  return runSessionTransaction(database, sessionId, async (transaction, session) => {
    if (criticalAlertsEnabled !== undefined) {
      await updateCriticalAlerts(transaction, sessionId, criticalAlertsEnabled);
    }
    if (pushDeviceId !== undefined) {
      await deletePushDevicesOfSessions(transaction, [sessionId]);
    }
    if (pushDeviceId) {
      await assignPushDevice(transaction, sessionId, pushDeviceId);
    }
    if (deviceLabel !== undefined) {
      const displayLabel = await updateDeviceLabel(transaction, sessionId, deviceLabel);
      const sosIds = await lockEventsOfResponders(transaction, [session]);
      await updateResponderLabel(transaction, sosIds, sessionId, displayLabel);
    }
  });
}

/** The caller must hold the row lock of each of `sessions`. */
export async function endSessions(
  transaction: Queryable,
  sessions: SessionIdentity[],
  reason: SessionEndReason
): Promise<void> {
  const sessionIds = sessions.map((session) => session.id);
  await markSessionsEnded(transaction, sessionIds, reason);
  await deletePushDevicesOfSessions(transaction, sessionIds);
  // The person in distress must not wait for a guard who is no longer on duty.
  const sosIds = await lockEventsOfResponders(transaction, sessions);
  await deleteRespondingRecords(transaction, sosIds, sessionIds);
}

export function signOutSession(database: Database, sessionId: string): Promise<void> {
  return runSessionTransaction(database, sessionId, (transaction, session) =>
    endSessions(transaction, [session], 'signed_out')
  );
}
