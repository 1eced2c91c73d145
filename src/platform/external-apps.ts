import type { Coordinates } from '@/lib/geo';

export interface ExternalApps {
  /** Starts turn-by-turn navigation to `destination`. Rejects if no installed app can. */
  openDirections: (destination: Coordinates) => Promise<void>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
}
