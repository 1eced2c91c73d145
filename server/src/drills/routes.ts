import type { Router } from 'express';

import type { ServerContext } from '../context.js';
import type { SessionResponse } from '../http/authentication.js';
import type { DrillScheduled } from './schemas.js';
import { scheduleDrill } from './service.js';

export function addDrillRoutes(router: Router, context: ServerContext): void {
  router.post('/sessions/me/drill', async (_request, response: SessionResponse<DrillScheduled>) => {
    response.status(202).json(await scheduleDrill(context, response.locals.session.id));
  });
}
