import type { ClientOptions } from 'ws';

import type { Community } from '../../src/communities/schemas.js';
import type { DrillScheduled } from '../../src/drills/schemas.js';
import type { IssuedPin, Pin, PinList } from '../../src/pins/schemas.js';
import type { Session, SessionCreated } from '../../src/sessions/schemas.js';
import type {
  IntegrationSosEvent,
  SosEvent,
  SosList,
  TriggeredSosEvent,
} from '../../src/sos/schemas.js';
import { sendRequest } from './http-client.js';
import { openSocket } from './socket-client.js';

function createSender(baseUrl: string, token: string, headers?: Record<string, string>) {
  return <Body>(method: string, path: string, body?: unknown) =>
    sendRequest<Body>(baseUrl, method, path, { token, body, headers });
}

export function createIntegrationClient(baseUrl: string, apiKey: string) {
  const send = createSender(baseUrl, apiKey);
  return {
    sendRequest: send,
    upsertCommunity: (id: string, body: unknown) =>
      send<Community>('PUT', `/integration/communities/${id}`, body),
    issuePin: (communityId: string, body?: unknown) =>
      send<IssuedPin>('POST', `/integration/communities/${communityId}/pins`, body),
    listPins: (communityId: string) =>
      send<PinList>('GET', `/integration/communities/${communityId}/pins`),
    revokePin: (id: string) => send<Pin>('POST', `/integration/pins/${id}/revoke`),
    triggerSos: (id: string, body: unknown) =>
      send<TriggeredSosEvent>('PUT', `/integration/sos/${id}`, body),
    getSos: (id: string) => send<IntegrationSosEvent>('GET', `/integration/sos/${id}`),
    updateLocation: (id: string, body: unknown) =>
      send<SosEvent>('POST', `/integration/sos/${id}/location`, body),
    cancelSos: (id: string) => send<SosEvent>('POST', `/integration/sos/${id}/cancel`),
  };
}

function createActionClient(send: ReturnType<typeof createSender>) {
  return {
    setState: (id: string, state: string) =>
      send<SosEvent>('PUT', `/sos/${id}/responder`, { state }),
    withdrawResponse: (id: string) => send<SosEvent>('DELETE', `/sos/${id}/responder`),
    setFlags: (id: string, body: unknown) => send<SosEvent>('PATCH', `/sos/${id}/flags`, body),
    resolveSos: (id: string, body?: unknown) => send<SosEvent>('POST', `/sos/${id}/resolve`, body),
  };
}

export function createGuardClient(
  baseUrl: string,
  { sessionId, token }: Pick<SessionCreated, 'sessionId' | 'token'>
) {
  const send = createSender(baseUrl, token);
  return {
    sessionId,
    token,
    sendRequest: send,
    getSession: () => send<Session>('GET', '/sessions/me'),
    updateSession: (body: unknown) => send<Session>('PATCH', '/sessions/me', body),
    endSession: () => send('DELETE', '/sessions/me'),
    scheduleDrill: () => send<DrillScheduled>('POST', '/sessions/me/drill'),
    listSos: (status = 'active') => send<SosList>('GET', `/sos?status=${status}`),
    getSos: (id: string) => send<SosEvent>('GET', `/sos/${id}`),
    ...createActionClient(send),
    useIdempotencyKey: (key: string) =>
      createActionClient(createSender(baseUrl, token, { 'Idempotency-Key': key })),
    sendPosition: (id: string, body: unknown) => send('POST', `/sos/${id}/location`, body),
    sendReceipt: (id: string) => send('PUT', `/sos/${id}/receipt`),
    /** Resolves once the snapshot has arrived. */
    connectSocket: async (options?: ClientOptions) => {
      const socket = await openSocket(baseUrl, options);
      socket.sendAuth(token);
      return { ...socket, snapshot: await socket.waitForMessage('snapshot') };
    },
  };
}

export type GuardClient = ReturnType<typeof createGuardClient>;
