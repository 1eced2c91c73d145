import type { Coordinates } from '@/lib/geo';

import type { ApiClient, ApiRequest } from './client';
import { sosEventSchema, sosListSchema } from './response-schemas';
import type { FlagsUpdate, Responder, SosEvent, SosList } from './types';

const getSosPath = (sosId: string, suffix = ''): string =>
  `/sos/${encodeURIComponent(sosId)}${suffix}`;

/** The server applies an `idempotencyKey` once, so a late duplicate cannot undo a later action. */
const requestAction = (
  client: ApiClient,
  request: ApiRequest,
  idempotencyKey?: string
): Promise<SosEvent> =>
  client.requestJson(
    { ...request, headers: { 'Idempotency-Key': idempotencyKey } },
    sosEventSchema
  );

export const listSosEvents = (client: ApiClient, status: 'active' | 'closed'): Promise<SosList> =>
  client.requestJson({ method: 'GET', path: `/sos?status=${status}` }, sosListSchema);

export const getSosEvent = (client: ApiClient, sosId: string): Promise<SosEvent> =>
  client.requestJson({ method: 'GET', path: getSosPath(sosId) }, sosEventSchema);

export const setResponderState = (
  client: ApiClient,
  sosId: string,
  state: Responder['state'],
  idempotencyKey?: string
): Promise<SosEvent> =>
  requestAction(
    client,
    { method: 'PUT', path: getSosPath(sosId, '/responder'), body: { state } },
    idempotencyKey
  );

export const deleteResponder = (
  client: ApiClient,
  sosId: string,
  idempotencyKey?: string
): Promise<SosEvent> =>
  requestAction(
    client,
    { method: 'DELETE', path: getSosPath(sosId, '/responder') },
    idempotencyKey
  );

export const updateFlags = (
  client: ApiClient,
  sosId: string,
  body: FlagsUpdate,
  idempotencyKey?: string
): Promise<SosEvent> =>
  requestAction(
    client,
    { method: 'PATCH', path: getSosPath(sosId, '/flags'), body },
    idempotencyKey
  );

export const resolveSos = (
  client: ApiClient,
  sosId: string,
  note: string | null,
  idempotencyKey?: string
): Promise<SosEvent> =>
  requestAction(
    client,
    { method: 'POST', path: getSosPath(sosId, '/resolve'), body: { note } },
    idempotencyKey
  );

export const sendPosition = (
  client: ApiClient,
  sosId: string,
  { lat, lng }: Coordinates
): Promise<void> =>
  client.requestNoContent({
    method: 'POST',
    path: getSosPath(sosId, '/location'),
    body: { lat, lng },
  });

export const sendReceipt = (client: ApiClient, sosId: string): Promise<void> =>
  client.requestNoContent({ method: 'PUT', path: getSosPath(sosId, '/receipt') });
