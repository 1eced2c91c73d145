import type { ErrorRequestHandler } from 'express';

import { ApiError, ERROR_CATALOGUE } from '../errors.js';
import { type Problem, PROBLEM_CONTENT_TYPE } from './problem-schema.js';
import { MAX_BODY_BYTES } from './validation.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError('not_found', 'The path contains invalid percent-encoding.');
  }
  // The errors of `readBodyText` have a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) {
    return new ApiError('payload_too_large', `body: must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (status === 400 || status === 415) {
    return new ApiError(
      'validation_failed',
      'body: cannot be decoded with its Content-Encoding and charset'
    );
  }
  return new ApiError('internal_error', 'An unexpected error occurred.', { cause: error });
}

export const sendProblem: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  const { code, message, sos, retryAfterSeconds } = apiError;
  const problem: Problem = { ...ERROR_CATALOGUE[code], detail: message, code, sos };

  if (problem.status >= 500) {
    // The request logger reads this property.
    response.err = apiError;
  }
  if (problem.status === 401) {
    response.setHeader('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterSeconds !== undefined) {
    response.setHeader('Retry-After', retryAfterSeconds);
  }
  response.status(problem.status).type(PROBLEM_CONTENT_TYPE).json(problem);
};
