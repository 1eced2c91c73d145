/** Android's foreground service, which keeps the process and its socket alive. */
export interface DutyService {
  /** Starts the service, or updates its notification. It can reject in the background. */
  start: (notification: { title: string; body: string }) => Promise<void>;
  /** Stops the service and its restart after boot. Idempotent. */
  stop: () => Promise<void>;
}
