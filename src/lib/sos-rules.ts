// Times are Unix milliseconds on the server's clock.
import type { Responder, SosEvent, SosFlag } from '@/api/types';

const RESPONDER_STALE_AFTER_MS = 2 * 60_000;
const SHARING_AFTER_ARRIVAL_MS = 2 * 60_000;
const HISTORY_DURATION_MS = 12 * 60 * 60_000;

export const SOS_FLAGS: readonly SosFlag[] = ['medicalNeeded', 'policeNeeded'];

export const findResponder = (event: SosEvent, sessionId: string): Responder | undefined =>
  event.responders.find((responder) => responder.sessionId === sessionId);

/** Returns when the event was resolved or cancelled, or Infinity while it is active. */
export const getClosureTime = (event: SosEvent): number => {
  const closedAt = event.resolvedAt ?? event.cancelledAt;
  return closedAt === null ? Infinity : Date.parse(closedAt);
};

/** Returns when the event leaves the history, or Infinity while it is active. */
export const getHistoryExpiryTime = (event: SosEvent): number =>
  getClosureTime(event) + HISTORY_DURATION_MS;

/**
 * Returns when `responder` stops counting unless it sends another update. An arrived responder
 * always counts, and so does this phone's own guard, who may have no GPS fix.
 */
export const getResponderExpiryTime = (responder: Responder, ownSessionId: string): number =>
  responder.state === 'arrived' || responder.sessionId === ownSessionId
    ? Infinity
    : Date.parse(responder.updatedAt) + RESPONDER_STALE_AFTER_MS;

/** Returns the time from which nobody counts as responding, -Infinity without responders. */
export const getUnattendedTime = (event: SosEvent, ownSessionId: string): number =>
  Math.max(...event.responders.map((responder) => getResponderExpiryTime(responder, ownSessionId)));

/**
 * Returns when the session stops sharing its position for `event`, -Infinity if it shares none.
 * `arrivalTime` is when the guard tapped Arrived, which precedes `arrivedAt` after an outage.
 */
export const getSharingEndTime = (
  event: SosEvent,
  sessionId: string,
  arrivalTime = Infinity
): number => {
  const responder = event.status === 'active' ? findResponder(event, sessionId) : undefined;
  if (!responder) return -Infinity;
  if (responder.arrivedAt === null) return Infinity;
  return Math.min(arrivalTime, Date.parse(responder.arrivedAt)) + SHARING_AFTER_ARRIVAL_MS;
};
