import type { ServerContext } from '../context.js';
import type { Queryable } from '../db/database.js';

export interface JobContext extends Pick<ServerContext, 'logger' | 'metrics' | 'pushSender'> {
  /** The worker's own pool. */
  database: Queryable;
}
