import type { z } from 'zod';
import type {
  ZodOpenApiRequestBodyObject,
  ZodOpenApiResponseObject,
  ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { ERROR_CATALOGUE, type ErrorCode } from '../errors.js';
import { PROBLEM_CONTENT_TYPE, problemSchema } from '../http/problem-schema.js';

/** A body may be omitted when `schema` has no required field. */
export function describeBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  return { required: !schema.safeParse({}).success, content: { 'application/json': { schema } } };
}

export function describeResponse(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } };
}

/** Describes `specificCodes` and the errors that any operation can return, grouped by status. */
export function describeProblems(...specificCodes: ErrorCode[]): ZodOpenApiResponsesObject {
  const codes: ErrorCode[] = [
    ...specificCodes,
    'validation_failed',
    'payload_too_large',
    'internal_error',
    'unavailable',
  ];
  const statuses = new Set(codes.map((code) => ERROR_CATALOGUE[code].status));
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: codes.filter((code) => ERROR_CATALOGUE[code].status === status).join(', '),
        content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
      },
    ])
  );
}
