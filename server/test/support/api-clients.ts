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

function createRequestSender(baseUrl: string, token: string, headers?: Record<string, string>) {
  return <Body>(method: string, path: string, body?: unknown) =>
    sendRequest<Body>(baseUrl, method, path, { token, body, headers });
}

export function createIntegrationClient(baseUrl: string, apiKey: string) {
  const sendAuthorizedRequest = createRequestSender(baseUrl, apiKey);
  return {
    sendRequest: sendAuthorizedRequest,
    upsertCommunity: (id: string, body: unknown) =>
      sendAuthorizedRequest<Community>('PUT', `/integration/communities/${id}`, body),
    issuePin: (communityId: string, body?: unknown) =>
      sendAuthorizedRequest<IssuedPin>(
        'POST',
        `/integration/communities/${communityId}/pins`,
        body
      ),
    listPins: (communityId: string) =>
      sendAuthorizedRequest<PinList>('GET', `/integration/communities/${communityId}/pins`),
    revokePin: (id: string) => sendAuthorizedRequest<Pin>('POST', `/integration/pins/${id}/revoke`),
    triggerSos: (id: string, body: unknown) =>
      sendAuthorizedRequest<TriggeredSosEvent>('PUT', `/integration/sos/${id}`, body),
    getSos: (id: string) =>
      sendAuthorizedRequest<IntegrationSosEvent>('GET', `/integration/sos/${id}`),
    updateLocation: (id: string, body: unknown) =>
      sendAuthorizedRequest<SosEvent>('POST', `/integration/sos/${id}/location`, body),
    cancelSos: (id: string) =>
      sendAuthorizedRequest<SosEvent>('POST', `/integration/sos/${id}/cancel`),
  };
}

function createActionClient(sendAuthorizedRequest: ReturnType<typeof createRequestSender>) {
  return {
    setState: (id: string, state: string) =>
      sendAuthorizedRequest<SosEvent>('PUT', `/sos/${id}/responder`, { state }),
    withdrawResponse: (id: string) =>
      sendAuthorizedRequest<SosEvent>('DELETE', `/sos/${id}/responder`),
    setFlags: (id: string, body: unknown) =>
      sendAuthorizedRequest<SosEvent>('PATCH', `/sos/${id}/flags`, body),
    resolveSos: (id: string, body?: unknown) =>
      sendAuthorizedRequest<SosEvent>('POST', `/sos/${id}/resolve`, body),
  };
}

export function createGuardClient(
  baseUrl: string,
  { sessionId, token }: Pick<SessionCreated, 'sessionId' | 'token'>
) {
  const sendAuthorizedRequest = createRequestSender(baseUrl, token);
  return {
    sessionId,
    token,
    sendRequest: sendAuthorizedRequest,
    getSession: () => sendAuthorizedRequest<Session>('GET', '/sessions/me'),
    updateSession: (body: unknown) => sendAuthorizedRequest<Session>('PATCH', '/sessions/me', body),
    endSession: () => sendAuthorizedRequest('DELETE', '/sessions/me'),
    scheduleDrill: () => sendAuthorizedRequest<DrillScheduled>('POST', '/sessions/me/drill'),
    listSos: (status = 'active') => sendAuthorizedRequest<SosList>('GET', `/sos?status=${status}`),
    getSos: (id: string) => sendAuthorizedRequest<SosEvent>('GET', `/sos/${id}`),
    ...createActionClient(sendAuthorizedRequest),
    useIdempotencyKey: (key: string) =>
      createActionClient(createRequestSender(baseUrl, token, { 'Idempotency-Key': key })),
    sendPosition: (id: string, body: unknown) =>
      sendAuthorizedRequest('POST', `/sos/${id}/location`, body),
    sendReceipt: (id: string) => sendAuthorizedRequest('PUT', `/sos/${id}/receipt`),
    /** Resolves once the snapshot has arrived. */
    connectSocket: async (options?: ClientOptions) => {
      const socket = await openSocket(baseUrl, options);
      socket.sendAuth(token);
      return { ...socket, snapshot: await socket.waitForMessage('snapshot') };
    },
  };
}

export type GuardClient = ReturnType<typeof createGuardClient>;
