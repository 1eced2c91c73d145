import { createEmitter } from '@/lib/emitter';
import type { NetworkMonitor } from '@/platform/network-monitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  emitChange: () => void;
}

export const createFakeNetworkMonitor = (): FakeNetworkMonitor => {
  const changes = createEmitter();
  return { onChange: changes.subscribe, emitChange: () => changes.emit() };
};
