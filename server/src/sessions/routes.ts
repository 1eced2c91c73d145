import type { Router } from 'express';

import type { ServerContext } from '../context.js';
import type { SessionResponse } from '../http/authentication.js';
import { parseBody } from '../http/validation.js';
import { type Session, sessionUpdateSchema } from './schemas.js';
import { getSession, signOutSession, updateSession } from './service.js';

export function addSessionRoutes(router: Router, context: ServerContext): void {
  const database = context.databases.guard;

  router.get('/sessions/me', async (_request, response: SessionResponse<Session>) => {
    response.json(await getSession(context, response.locals.session.id));
  });

  router.patch('/sessions/me', async (request, response: SessionResponse<Session>) => {
    const sessionId = response.locals.session.id;
    await updateSession(database, sessionId, parseBody(sessionUpdateSchema, request));
    response.json(await getSession(context, sessionId));
  });

  router.delete('/sessions/me', async (_request, response: SessionResponse) => {
    await signOutSession(database, response.locals.session.id);
    response.status(204).end();
  });
}
