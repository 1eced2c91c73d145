/** Audio and vibration that ignore silent mode. Calls take effect in the order they were made. */
export interface Siren {
  /** Loops the siren and vibrates for `durationMs`. While it plays, a call resets the duration. */
  start: (durationMs: number) => Promise<void>;
  /** Stops the siren and the vibration. Idempotent. */
  stop: () => Promise<void>;
  /** Plays the short warning sound once. It never interrupts the siren. */
  playWarning: () => Promise<void>;
}
