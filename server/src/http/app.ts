import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { addCommunityRoutes } from '../communities/routes.js';
import type { ServerContext } from '../context.js';
import { addDrillRoutes } from '../drills/routes.js';
import { ApiError } from '../errors.js';
import { addMonitoringRoutes } from '../monitoring/routes.js';
import { addPinRoutes } from '../pins/routes.js';
import { addSessionRoutes } from '../sessions/routes.js';
import { addSignInRoutes } from '../sign-in/routes.js';
import { addGuardSosRoutes } from '../sos/guard-routes.js';
import { addIntegrationSosRoutes } from '../sos/integration-routes.js';
import { createAdmissionQueue } from './admission-queue.js';
import { requireIntegrationApiKey, requireSession } from './authentication.js';
import { sendProblem } from './error-handler.js';
import { createRequestLogger } from './request-logger.js';
import { decodeBodyJson, readBodyText } from './validation.js';

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'No route matches this method and path.');
};

export function createApp(
  context: ServerContext,
  isListening: () => boolean,
  middleware: RequestHandler[] = []
): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxyHops);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), helmet(), disableCaching, ...middleware);
  app.use(['/integration', '/metrics'], requireIntegrationApiKey(context));
  // Must precede every asynchronous middleware. Express skips the body of a client that has
  // disconnected, and the request would then be applied as if it had none.
  app.use(readBodyText);
  app.use(['/sessions/me', '/sos'], createAdmissionQueue(), requireSession(context));
  app.post('/sessions', createAdmissionQueue());
  app.use(decodeBodyJson);

  addIntegrationSosRoutes(app, context);
  addGuardSosRoutes(app, context);
  addSignInRoutes(app, context);
  addSessionRoutes(app, context);
  addDrillRoutes(app, context);
  addCommunityRoutes(app, context);
  addPinRoutes(app, context);
  addMonitoringRoutes(app, context, isListening);

  app.use(rejectUnknownRoute, sendProblem);
  return app;
}
