import type { Request, RequestHandler, Response } from 'express';
import type { Level, Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../monitoring/logger.js';

interface Measurement {
  responseTime: number;
}

function getLogLevel(request: Request, response: Response): Level {
  if (response.statusCode >= 500) {
    return 'error';
  }
  // Successful reads are mostly polls and health checks.
  return request.method === 'GET' && response.statusCode < 400 ? 'debug' : 'info';
}

/** Uses the route's pattern: a client can put anything, even a token, in a URL or header. */
function describeRequest(request: Request, response: Response, measurement: Measurement): object {
  return {
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
    durationMs: measurement.responseTime,
    err: response.err,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serializes every request for a child logger, even one that it does not use.
    serializers: { req: () => undefined, err: serializeError },
    customLogLevel: getLogLevel,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, measurement: Measurement) =>
      describeRequest(request, response, measurement),
  });
}
