import type { Logger } from '../logger';

export const logger: Logger = {
  // Only the error's name and message: a request error's properties hold the session token.
  warn: (message, error) => console.warn(`${message}: ${String(error)}`),
};
