import express, { type Request } from 'express';
import type { z } from 'zod';

import { ApiError, type ErrorCode } from '../errors.js';

export const MAX_BODY_BYTES = 16 * 1024;

// Every body is JSON. With a Content-Type check, a missing header would silently drop the body.
export const parseJsonBody = express.json({ limit: MAX_BODY_BYTES, type: () => true });

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, code: ErrorCode): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`
    );
    throw new ApiError(code, messages.join('; '));
  }
  return result.data;
}

/** A request without a body counts as `{}`. */
export function parseBody<Output>(schema: z.ZodType<Output>, request: Request): Output {
  return parseInput(schema, request.body ?? {}, 'validation_failed');
}

export function parseQuery<Output>(schema: z.ZodType<Output>, request: Request): Output {
  return parseInput(schema, request.query, 'validation_failed');
}

export function parseHeaders<Output>(schema: z.ZodType<Output>, request: Request): Output {
  return parseInput(schema, request.headers, 'validation_failed');
}

/** A malformed id is `not_found`, like an unknown one. */
export function parseIds<Output>(schema: z.ZodType<Output>, ids: object): Output {
  return parseInput(schema, ids, 'not_found');
}
