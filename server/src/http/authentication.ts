import { timingSafeEqual } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { findSessionByTokenHash, type SessionIdentity } from '../sessions/queries.js';
import { assertSessionActive } from '../sessions/session-access.js';
import { hashToken } from '../sessions/tokens.js';

/** The response of a route behind `requireSession`. */
export type SessionResponse<Body = unknown> = Response<Body, { session: SessionIdentity }>;

function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ApiError('invalid_token', 'Authorization: must be "Bearer <token>"');
  }
  return token;
}

export function requireIntegrationApiKey({ config }: ServerContext): RequestHandler {
  const expectedHash = hashToken(config.integrationApiKey);
  return (request, _response, next) => {
    if (!timingSafeEqual(hashToken(getBearerToken(request)), expectedHash)) {
      throw new ApiError('invalid_token', 'The bearer token is not the integration API key.');
    }
    next();
  };
}

export function requireSession({ databases, activityTracker }: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const tokenHash = hashToken(getBearerToken(request));
    const session = await findSessionByTokenHash(databases.guard, tokenHash);
    assertSessionActive(session);
    activityTracker.recordActivity(session.id);
    response.locals.session = session;
    next();
  };
}
