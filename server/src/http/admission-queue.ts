import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { RequestHandler } from 'express';
import pLimit from 'p-limit';

const ITERATIONS_PER_REQUEST = 4;

/**
 * Starts requests in order, a few event loop iterations apart, and drops those whose client has
 * disconnected. Node accepts one connection per iteration, so after a restart the polls would
 * otherwise delay new sockets past the app's timeout. An idle iteration takes microseconds.
 */
export function createAdmissionQueue(): RequestHandler {
  const limitConcurrency = pLimit(1);

  return (request, _response, next) =>
    limitConcurrency(async () => {
      for (let iteration = 0; iteration < ITERATIONS_PER_REQUEST; iteration += 1) {
        await yieldToEventLoop();
      }
      if (!request.socket.destroyed) {
        next();
      }
    });
}
