import type { Request, Router } from 'express';

import type { ServerContext } from '../context.js';
import type { SessionResponse } from '../http/authentication.js';
import { parseBody, parseHeaders, parseIds, parseQuery } from '../http/validation.js';
import type { ActionKey } from './applied-actions.js';
import { listActiveEvents, listRecentlyClosedEvents } from './event-reads.js';
import {
  getCommunityEvent,
  recordPosition,
  resolveSos,
  setFlags,
  setResponderState,
  withdrawResponse,
} from './guard-service.js';
import { recordReceipt } from './receipts.js';
import type { ResponderKey } from './responder-queries.js';
import {
  actionHeadersSchema,
  flagsUpdateSchema,
  positionSchema,
  resolveSosRequestSchema,
  responderUpdateSchema,
  type SosEvent,
  type SosList,
  sosListQuerySchema,
  sosParamsSchema,
} from './schemas.js';

function getResponderKey(
  request: Request,
  response: Pick<SessionResponse, 'locals'>
): ResponderKey {
  const { sosId } = parseIds(sosParamsSchema, request.params);
  return { sosId, sessionId: response.locals.session.id };
}

function getActionKey(request: Request, response: Pick<SessionResponse, 'locals'>): ActionKey {
  const { 'idempotency-key': idempotencyKey } = parseHeaders(actionHeadersSchema, request);
  return { ...getResponderKey(request, response), idempotencyKey };
}

export function addGuardSosRoutes(router: Router, context: ServerContext): void {
  const database = context.databases.guard;

  router.get('/sos', async (request, response: SessionResponse<SosList>) => {
    const { status } = parseQuery(sosListQuerySchema, request);
    const listEvents = status === 'active' ? listActiveEvents : listRecentlyClosedEvents;
    const events = await listEvents(database, response.locals.session.communityId);
    response.json({ events, serverTime: new Date().toISOString() });
  });

  router.get('/sos/:sosId', async (request, response: SessionResponse<SosEvent>) => {
    const { sosId } = parseIds(sosParamsSchema, request.params);
    response.json(await getCommunityEvent(database, sosId, response.locals.session.communityId));
  });

  router.put('/sos/:sosId/responder', async (request, response: SessionResponse<SosEvent>) => {
    const key = getActionKey(request, response);
    const { state } = parseBody(responderUpdateSchema, request);
    response.json(await setResponderState(database, key, state));
  });

  router.delete('/sos/:sosId/responder', async (request, response: SessionResponse<SosEvent>) => {
    response.json(await withdrawResponse(database, getActionKey(request, response)));
  });

  router.post('/sos/:sosId/location', async (request, response: SessionResponse) => {
    const key = getResponderKey(request, response);
    await recordPosition(database, key, parseBody(positionSchema, request));
    response.status(204).end();
  });

  router.patch('/sos/:sosId/flags', async (request, response: SessionResponse<SosEvent>) => {
    const key = getActionKey(request, response);
    response.json(await setFlags(database, key, parseBody(flagsUpdateSchema, request)));
  });

  router.post('/sos/:sosId/resolve', async (request, response: SessionResponse<SosEvent>) => {
    const key = getActionKey(request, response);
    const { note = null } = parseBody(resolveSosRequestSchema, request);
    response.json(await resolveSos(database, key, note));
  });

  router.put('/sos/:sosId/receipt', async (request, response: SessionResponse) => {
    await recordReceipt(context, getResponderKey(request, response));
    response.status(204).end();
  });
}
