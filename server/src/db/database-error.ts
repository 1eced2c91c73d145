import pg from 'pg';

import { ApiError } from '../errors.js';

/** SQLSTATE prefixes of errors that describe PostgreSQL's state, not a faulty statement. */
const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a standby
  '25P03', // idle in transaction timeout
  '28', // invalid authorization
  '3D', // invalid catalog name
  '40', // transaction rollback
  '53', // insufficient resources
  '55', // object not in prerequisite state, as when connections are disallowed
  '57', // operator intervention, including statement timeout
  '58', // system error
];

/** Rethrows an error from pg, as the `unavailable` ApiError if a later retry can succeed. */
export function throwDatabaseError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  if (isStatementError) {
    throw error;
  }
  throw new ApiError('unavailable', 'The database is unavailable. Retry the request.', {
    cause: error,
  });
}
