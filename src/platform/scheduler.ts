export type CancelTimeout = () => void;

/** Timers that also fire while the app runs in the background. */
export interface Scheduler {
  setTimeout: (callback: () => void, delayMs: number) => CancelTimeout;
}
