import type { Router } from 'express';

import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { parseBody } from '../http/validation.js';
import { signInRequestSchema } from '../sessions/schemas.js';
import { createAttemptQueue } from './attempt-queue.js';
import { getAddressKey } from './client-address.js';
import { signInGuard } from './service.js';

export function addSignInRoutes(router: Router, context: ServerContext): void {
  const queue = createAttemptQueue();

  router.post('/sessions', async (request, response) => {
    const body = parseBody(signInRequestSchema, request);
    const addressKey = getAddressKey(request.ip);
    try {
      const session = await queue.runAttempt(addressKey, () =>
        signInGuard(context, addressKey, body)
      );
      response.status(201).json(session);
    } catch (error) {
      if (error instanceof ApiError) {
        context.metrics.signInFailures.inc({ reason: error.code });
      }
      throw error;
    }
  });
}
