import type { Responder, SosEvent } from '@/api/types';

/** 02:14 in the test process's time zone. */
export const START_TIME = new Date(2030, 2, 14, 2, 14).getTime();
export const OWN_SESSION_ID = 'own-session';
/** 324 m south-west of the person of `createEvent`. */
export const OWN_POSITION = { lat: -25.9962, lng: 28.0305 };
export const NO_FIX = { lat: null, lng: null, accuracyM: null, locationUpdatedAt: null };

export const getPastTimestamp = (ageSeconds: number) =>
  new Date(START_TIME - ageSeconds * 1000).toISOString();

/** 150 m from the person of `createEvent`. */
export const createResponder = (overrides: Partial<Responder> = {}): Responder => ({
  sessionId: 'other-session',
  label: 'Patrol 1',
  state: 'responding',
  lat: -25.9936,
  lng: 28.03415,
  startedAt: getPastTimestamp(20),
  updatedAt: getPastTimestamp(0),
  arrivedAt: null,
  ...overrides,
});

export const createEvent = (overrides: Partial<SosEvent> = {}): SosEvent => ({
  id: 'sos-1',
  communityId: 'community-1',
  version: 1,
  personName: 'Naledi Dube',
  status: 'active',
  triggeredAt: getPastTimestamp(40),
  lat: -25.99412,
  lng: 28.03277,
  accuracyM: 12,
  locationUpdatedAt: getPastTimestamp(4),
  locationDescription: '14 Kudu Close',
  medicalNeeded: false,
  policeNeeded: false,
  resolvedBySessionId: null,
  resolvedByLabel: null,
  resolvedAt: null,
  resolveNote: null,
  cancelledAt: null,
  responders: [],
  ...overrides,
});

export const createResolvedEvent = (overrides: Partial<SosEvent> = {}) =>
  createEvent({
    status: 'resolved',
    resolvedAt: getPastTimestamp(0),
    resolvedBySessionId: 'other-session',
    resolvedByLabel: 'Patrol 1',
    ...overrides,
  });

export const createCancelledEvent = (overrides: Partial<SosEvent> = {}) =>
  createEvent({ status: 'cancelled', cancelledAt: getPastTimestamp(0), ...overrides });
