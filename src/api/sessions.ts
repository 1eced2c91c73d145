import type { ApiClient } from './client';
import { drillScheduledSchema, sessionCreatedSchema, sessionSchema } from './response-schemas';
import type {
  DrillScheduled,
  Session,
  SessionCreated,
  SessionUpdate,
  SignInRequest,
} from './types';

export const createSession = (client: ApiClient, body: SignInRequest): Promise<SessionCreated> =>
  client.requestJson(
    { method: 'POST', path: '/sessions', body, token: null },
    sessionCreatedSchema
  );

export const getSession = (client: ApiClient): Promise<Session> =>
  client.requestJson({ method: 'GET', path: '/sessions/me' }, sessionSchema);

export const updateSession = (client: ApiClient, body: SessionUpdate): Promise<Session> =>
  client.requestJson({ method: 'PATCH', path: '/sessions/me', body }, sessionSchema);

export const deleteSession = (client: ApiClient, token: string): Promise<void> =>
  client.requestNoContent({ method: 'DELETE', path: '/sessions/me', token });

export const scheduleDrill = (client: ApiClient): Promise<DrillScheduled> =>
  client.requestJson({ method: 'POST', path: '/sessions/me/drill' }, drillScheduledSchema);
