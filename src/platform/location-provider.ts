import type { Unsubscribe } from '@/lib/emitter';
import type { Coordinates } from '@/lib/geo';

/** `standby` is a low-power session that keeps the process alive; `responding` is precise. */
export type BackgroundLocationMode = 'off' | 'standby' | 'responding';

export interface LocationProvider {
  /** Whether this build relies on the `standby` mode to stay connected in the background. */
  supportsStandby: boolean;
  /** Starts or stops the fixes that screens use for distances. Idempotent. */
  setForegroundWatch: (isEnabled: boolean) => Promise<void>;
  /** Starts, updates or stops the background task. Starting it can reject in the background. */
  setBackgroundMode: (mode: BackgroundLocationMode) => Promise<void>;
  /** Reports the fixes of both sources, with no distance filter. */
  onFix: (listener: (fix: Coordinates) => void) => Unsubscribe;
}
