import { addEventListener, configure, NetInfoStateType } from '@react-native-community/netinfo';

import { createEmitter } from '@/lib/emitter';

import type { NetworkMonitor } from '../network-monitor';

export const createNetworkMonitor = (): NetworkMonitor => {
  const changes = createEmitter();
  let previousNetwork: NetInfoStateType | undefined;

  // By default, NetInfo probes a third-party host.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : NetInfoStateType.none;
    const hasChanged = previousNetwork !== undefined && network !== previousNetwork;
    previousNetwork = network;
    if (hasChanged) changes.emit();
  });

  return { onChange: changes.subscribe };
};
