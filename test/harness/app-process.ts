import { WebSocket } from 'ws';

import type { Platform } from '@/platform/platform';
import type { CancelTimeout, Scheduler } from '@/platform/scheduler';
import { type AppServices, createAppServices } from '@/services/app-services';

import { createFakePlatform, type FakePlatform, type PhoneOs } from '../../dev/fakes/platform';
import { createFakeSecureStorage, createMemoryStorage } from '../../dev/fakes/storage';
import type { ProxyContext } from './proxy/context';
import { type FaultProxy, startFaultProxy } from './proxy/fault-proxy';

/** What a phone keeps from one process of the app to the next. */
export interface Device {
  os: PhoneOs;
  MapView: Platform['MapView'];
  storageEntries: Map<string, string>;
  secureEntries: Map<string, string>;
  /** The error of the phone's wall clock. */
  clockOffsetMs: number;
}

export interface AppProcess {
  platform: FakePlatform;
  proxy: FaultProxy;
  services: AppServices;
  /** Stops the timers and detaches the storage at once, then closes the connections. */
  kill: () => Promise<void>;
}

/** Changes the fakes before the services start. */
export type ConfigurePlatform = (platform: FakePlatform) => void;

const createHaltableScheduler = (scheduler: Scheduler): Scheduler & { halt: () => void } => {
  const pendingTimeouts = new Set<CancelTimeout>();
  let isHalted = false;
  return {
    setTimeout: (callback, delayMs) => {
      const cancelTimeout = (): void => {
        pendingTimeouts.delete(cancelTimeout);
        cancelScheduledTimeout();
      };
      const cancelScheduledTimeout = scheduler.setTimeout(() => {
        pendingTimeouts.delete(cancelTimeout);
        callback();
      }, delayMs);
      pendingTimeouts.add(cancelTimeout);
      if (isHalted) cancelTimeout();
      return cancelTimeout;
    },
    halt: () => {
      isHalted = true;
      for (const cancelTimeout of pendingTimeouts) cancelTimeout();
    },
  };
};

export const startAppProcess = async (
  device: Device,
  context: ProxyContext,
  configurePlatform: ConfigurePlatform
): Promise<AppProcess> => {
  // Node 20 has no global WebSocket, and the one of the React Native preset is a mock.
  Object.assign(globalThis, { WebSocket });

  const scheduler = createHaltableScheduler(context.scheduler);
  const proxy = await startFaultProxy({ ...context, scheduler });
  const startTime = context.clock.getMonotonicTime();
  const platform = createFakePlatform({
    os: device.os,
    MapView: device.MapView,
    clock: {
      getWallTime: () => context.clock.getWallTime() + device.clockOffsetMs,
      getMonotonicTime: () => context.clock.getMonotonicTime() - startTime,
    },
    scheduler,
    storage: createMemoryStorage(device.storageEntries),
    secureStorage: createFakeSecureStorage(createMemoryStorage(device.secureEntries)),
  });
  configurePlatform(platform);

  return {
    platform,
    proxy,
    services: createAppServices(platform, { apiUrl: proxy.url, appVersion: '1.0.0' }),
    kill: () => {
      scheduler.halt();
      // Promises of the killed process can still settle. They write to the old maps.
      device.storageEntries = new Map(device.storageEntries);
      device.secureEntries = new Map(device.secureEntries);
      return proxy.close();
    },
  };
};
