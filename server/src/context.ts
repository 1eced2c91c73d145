import type { Logger } from 'pino';

import type { ServerConfig } from './config.js';
import type { Database } from './db/database.js';
import type { Metrics } from './monitoring/metrics.js';
import type { PinHasher } from './pins/pin-hasher.js';
import type { PushSender } from './push/push-sender.js';
import type { ActivityTracker } from './sessions/activity-tracker.js';
import type { Timings } from './timings.js';

/** What one server instance shares between its routes, sockets and jobs. */
export interface ServerContext {
  config: ServerConfig;
  timings: Timings;
  logger: Logger;
  metrics: Metrics;
  /** One pool per kind of caller, so that phones cannot exhaust the connections for triggers. */
  databases: Record<'integration' | 'guard' | 'handshake' | 'signIn', Database>;
  pinHasher: PinHasher;
  activityTracker: ActivityTracker;
  /** Null when push is off. */
  pushSender: PushSender | null;
}
