import type { SosEvent } from './sos/schemas.js';

/** Every error of both APIs. Clients depend on the codes and statuses. */
export const ERROR_CATALOGUE = {
  validation_failed: { status: 400, title: 'Validation failed' },
  invalid_pin: { status: 401, title: 'Invalid PIN' },
  invalid_token: { status: 401, title: 'Invalid token' },
  pin_revoked: { status: 403, title: 'PIN revoked' },
  not_found: { status: 404, title: 'Not found' },
  sos_closed: { status: 409, title: 'SOS closed' },
  invalid_transition: { status: 409, title: 'Invalid transition' },
  pin_limit_reached: { status: 409, title: 'PIN limit reached' },
  payload_too_large: { status: 413, title: 'Payload too large' },
  rate_limited: { status: 429, title: 'Rate limited' },
  internal_error: { status: 500, title: 'Internal error' },
  unavailable: { status: 503, title: 'Service unavailable' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

interface ApiErrorOptions extends ErrorOptions {
  sos?: SosEvent;
  retryAfterSeconds?: number;
}

/** An error whose `message` is safe to send to the client as the problem's `detail`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly sos?: SosEvent;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, detail: string, options: ApiErrorOptions = {}) {
    super(detail, options);
    this.code = code;
    this.sos = options.sos;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
