import type { Unsubscribe } from '@/lib/emitter';

export interface SosPushMessage {
  sosId: string;
  personName: string;
}

export type PushMessage = SosPushMessage | { drillId: string };

export interface PushGateway {
  /** Resolves with the device id, or null on a platform without push. It may never settle. */
  register: () => Promise<string | null>;
  /** Stops the delivery of messages until the next `register`. */
  unregister: () => Promise<void>;
  /** Reports a message when it is received and when its notification is tapped. */
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
}
