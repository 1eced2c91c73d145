import type { Queryable } from '../db/database.js';
import { splitIntoBatches } from '../lib/batches.js';
import { updateLastSeen } from './on-duty-queries.js';

/** Bounds how long a flush holds the row lock that a session's own writes need. */
const BATCH_SIZE = 250;

/** Collects the sessions that sent a request or a pong, to write `last_seen_at` in batches. */
export interface ActivityTracker {
  recordActivity: (sessionId: string) => void;
  flushActivity: () => Promise<void>;
}

export function createActivityTracker(database: Queryable): ActivityTracker {
  const sessionIds = new Set<string>();

  return {
    recordActivity: (sessionId) => {
      sessionIds.add(sessionId);
    },
    flushActivity: async () => {
      const batches = splitIntoBatches([...sessionIds], BATCH_SIZE);
      sessionIds.clear();
      for (const batch of batches) {
        await updateLastSeen(database, batch);
      }
    },
  };
}
