import { createEmitter } from '@/lib/emitter';
import type { PushGateway, PushMessage } from '@/platform/push-gateway';
import type { Scheduler } from '@/platform/scheduler';

export interface FakePushGateway extends PushGateway {
  isRegistered: boolean;
  emitMessage: (message: PushMessage) => void;
  /** Emits each message `delayMs` after this call. */
  playScript: (script: { delayMs: number; message: PushMessage }[]) => void;
}

export const createFakePushGateway = (
  scheduler: Scheduler,
  deviceId: string | null
): FakePushGateway => {
  const messages = createEmitter<PushMessage>();
  const gateway: FakePushGateway = {
    isRegistered: false,
    register: async () => {
      gateway.isRegistered = true;
      return deviceId;
    },
    unregister: async () => {
      gateway.isRegistered = false;
    },
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
    playScript: (script) => {
      for (const { delayMs, message } of script) {
        scheduler.setTimeout(() => messages.emit(message), delayMs);
      }
    },
  };
  return gateway;
};
