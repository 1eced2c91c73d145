import type { Unsubscribe } from '@/lib/emitter';

/** A hint to reconnect. Only the server's responses decide whether the app is online. */
export interface NetworkMonitor {
  /** Fires when the connection type or connectivity changes, and not for the initial state. */
  onChange: (listener: () => void) => Unsubscribe;
}
