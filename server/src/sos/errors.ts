import { ApiError } from '../errors.js';
import type { SosEvent } from './schemas.js';

/** The same for an unknown event and for another community's. */
export function createSosNotFoundError(): ApiError {
  return new ApiError('not_found', 'sosId: no such SOS event');
}

export function createSosClosedError(event: SosEvent): ApiError {
  return new ApiError('sos_closed', `The SOS event is already ${event.status}.`, { sos: event });
}
