import type { Clock } from '@/platform/clock';
import type { Scheduler } from '@/platform/scheduler';

import type { Network } from '../network';
import type { VirtualTime } from '../virtual-time';

export interface ProxyContext {
  serverUrl: string;
  /** Sent as X-Forwarded-For, so that each phone has its own sign-in rate limit. */
  clientAddress: string;
  network: Network;
  clock: Clock;
  scheduler: Scheduler;
  /** Null in real time, where timestamps and heartbeats pass unchanged. */
  virtualTime: VirtualTime | null;
}
