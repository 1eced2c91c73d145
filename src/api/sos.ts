import type { Coordinates } from '@/lib/geo';

import type { ApiClient } from './client';
import { sosEventSchema, sosListSchema } from './response-schemas';
import type { FlagsUpdate, Responder, SosEvent, SosList } from './types';

const getSosPath = (sosId: string, suffix = ''): string =>
  `/sos/${encodeURIComponent(sosId)}${suffix}`;

export const listSosEvents = (client: ApiClient, status: 'active' | 'closed'): Promise<SosList> =>
  client.requestJson({ method: 'GET', path: `/sos?status=${status}` }, sosListSchema);

export const getSosEvent = (client: ApiClient, sosId: string): Promise<SosEvent> =>
  client.requestJson({ method: 'GET', path: getSosPath(sosId) }, sosEventSchema);

export const setResponderState = (
  client: ApiClient,
  sosId: string,
  state: Responder['state']
): Promise<SosEvent> =>
  client.requestJson(
    { method: 'PUT', path: getSosPath(sosId, '/responder'), body: { state } },
    sosEventSchema
  );

export const deleteResponder = (client: ApiClient, sosId: string): Promise<SosEvent> =>
  client.requestJson({ method: 'DELETE', path: getSosPath(sosId, '/responder') }, sosEventSchema);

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

export const updateFlags = (
  client: ApiClient,
  sosId: string,
  body: FlagsUpdate
): Promise<SosEvent> =>
  client.requestJson({ method: 'PATCH', path: getSosPath(sosId, '/flags'), body }, sosEventSchema);

export const resolveSos = (
  client: ApiClient,
  sosId: string,
  note: string | null
): Promise<SosEvent> =>
  client.requestJson(
    { method: 'POST', path: getSosPath(sosId, '/resolve'), body: { note } },
    sosEventSchema
  );

export const sendReceipt = (client: ApiClient, sosId: string): Promise<void> =>
  client.requestNoContent({ method: 'PUT', path: getSosPath(sosId, '/receipt') });
