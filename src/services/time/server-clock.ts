import type { Unsubscribe } from '@/lib/emitter';
import type { Clock } from '@/platform/clock';
import type { AppStores } from '@/stores/app-stores';

export interface ServerClock {
  /** The server's Unix time in milliseconds. A change to the phone's clock does not affect it. */
  getTime: () => number;
  /** Records that the active events were current at `serverTime`, an ISO 8601 timestamp. */
  recordSync: (serverTime: string) => void;
  /** A sync can correct `getTime` by hours, so a timeout derived from it must be recomputed. */
  onSync: (listener: () => void) => Unsubscribe;
}

export const createServerClock = (clock: Clock, syncStore: AppStores['sync']): ServerClock => {
  let monotonicOffsetMs =
    clock.getWallTime() + syncStore.getState().clockOffsetMs - clock.getMonotonicTime();

  return {
    getTime: () => clock.getMonotonicTime() + monotonicOffsetMs,
    recordSync: (serverTime) => {
      const lastSyncTime = Date.parse(serverTime);
      monotonicOffsetMs = lastSyncTime - clock.getMonotonicTime();
      syncStore.setState({ lastSyncTime, clockOffsetMs: lastSyncTime - clock.getWallTime() });
    },
    onSync: syncStore.subscribe,
  };
};
