import type { Problem } from './types';

/** A request that failed. Unless it is a `ProblemError`, the server may have applied it. */
export class RequestError extends Error {
  override name = 'RequestError';
}

/** A request that the Watchpost server itself rejected with a problem response. */
export class ProblemError extends RequestError {
  override name = 'ProblemError';
  readonly problem: Problem;
  readonly retryAfterMs: number | null;

  constructor(problem: Problem, retryAfterMs: number | null) {
    super(`Request failed with status=${problem.status} code=${problem.code}`);
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

export const hasProblemCode = (
  error: unknown,
  ...codes: Problem['code'][]
): error is ProblemError => error instanceof ProblemError && codes.includes(error.problem.code);
