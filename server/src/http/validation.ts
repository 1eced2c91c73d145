import express, { type Request, type RequestHandler } from 'express';
import { z } from 'zod';

import { ApiError, type ErrorCode } from '../errors.js';
import { parseJson } from '../lib/json.js';

export const MAX_BODY_BYTES = 16 * 1024;

const anyJsonSchema = z.unknown();

/**
 * Reads a body of any Content-Type, for `decodeBodyJson`. `express.json` refuses `charset=utf8`,
 * and the ISO-8859-1 that some HTTP clients use by default.
 */
export const readBodyText = express.text({ limit: MAX_BODY_BYTES, type: () => true });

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

/** Rejects malformed JSON on every route. An absent, empty or `null` body counts as `{}`. */
export const decodeBodyJson: RequestHandler = (request, _response, next) => {
  const text = request.body as string | undefined;
  const body = text ? parseJson(anyJsonSchema, text) : null;
  if (body === undefined) {
    throw new ApiError('validation_failed', 'body: must be valid JSON');
  }
  request.body = body ?? {};
  next();
};

export function parseBody<Output>(schema: z.ZodType<Output>, request: Request): Output {
  return parseInput(schema, request.body, 'validation_failed');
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
