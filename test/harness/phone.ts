import { randomBytes } from 'node:crypto';

import type { AppServices } from '@/services/app-services';
import type { AppStores } from '@/stores/app-stores';
import type { SignInFailure } from '@/stores/sign-in';

import type { FakeNotifier } from '../../dev/fakes/notifier';
import type { FakePlatform } from '../../dev/fakes/platform';
import { type ConfigurePlatform, type Device, startAppProcess } from './app-process';
import { createNetwork, type Fault, type Network } from './network';
import type { ProxyContext } from './proxy/context';
import type { FaultProxy } from './proxy/fault-proxy';
import type { SocketLink } from './proxy/socket-link';

export interface PhoneOptions extends Partial<Device> {
  /** Runs before every process of the app. */
  configurePlatform?: ConfigurePlatform;
}

interface PhoneEnvironment extends Omit<ProxyContext, 'clientAddress' | 'network'> {
  waitUntilIdle: () => Promise<void>;
}

/** A phone that runs the app's services on fakes. Each async method ends with `waitUntilIdle`. */
export interface TestPhone {
  device: Device;
  network: Network;
  /** These four belong to the latest process. */
  readonly platform: FakePlatform;
  readonly proxy: FaultProxy;
  readonly services: AppServices;
  readonly stores: AppStores;
  isRunning: () => boolean;
  /** Throws unless exactly one WebSocket is open. */
  getSocket: () => SocketLink;
  signIn: (pin: string, label?: string) => Promise<SignInFailure | null>;
  setForeground: (isForeground: boolean) => Promise<void>;
  /** Drops the socket and applies `fault` to every request. The default refuses them. */
  goOffline: (fault?: Fault) => Promise<void>;
  /** Clears every fault and reports a network change. */
  goOnline: () => Promise<void>;
  kill: () => Promise<void>;
  /** Kills the process if it runs, and starts another on the same storage and notifications. */
  restart: (configurePlatform?: ConfigurePlatform) => Promise<void>;
}

export const startPhone = async (
  { waitUntilIdle, ...environment }: PhoneEnvironment,
  { configurePlatform, ...deviceOptions }: PhoneOptions
): Promise<TestPhone> => {
  const device: Device = {
    os: 'android',
    MapView: null,
    storageEntries: new Map(),
    secureEntries: new Map(),
    clockOffsetMs: 0,
    ...deviceOptions,
  };
  const network = createNetwork();
  const context = { ...environment, network, clientAddress: `10.${randomBytes(3).join('.')}` };
  let app = await startAppProcess(device, context, (platform) => configurePlatform?.(platform));
  let isRunning = true;
  let systemNotifications: Partial<FakeNotifier> = {};

  const killProcess = async (): Promise<void> => {
    if (!isRunning) return;
    isRunning = false;
    const { displayedAlarms, displayedNotices, scheduledNotices } = app.platform.notifier;
    systemNotifications = {
      displayedAlarms: new Map(displayedAlarms),
      displayedNotices: new Map(displayedNotices),
      scheduledNotices: new Map(scheduledNotices),
    };
    await app.kill();
  };

  return {
    device,
    network,
    get platform() {
      return app.platform;
    },
    get proxy() {
      return app.proxy;
    },
    get services() {
      return app.services;
    },
    get stores() {
      return app.services.stores;
    },
    isRunning: () => isRunning,
    getSocket: () => {
      const [link, ...otherLinks] = app.proxy.links;
      if (link && otherLinks.length === 0) return link;
      throw new Error(`Expected one open socket, count=${app.proxy.links.size}`);
    },
    signIn: async (pin, label = '') => {
      const failure = await app.services.session.signIn(pin, label);
      await waitUntilIdle();
      return failure;
    },
    setForeground: async (isForeground) => {
      app.platform.appLifecycle.setForeground(isForeground);
      await waitUntilIdle();
    },
    goOffline: async (fault = { type: 'refuse' }) => {
      network.addFault(fault);
      for (const link of app.proxy.links) link.close();
      await waitUntilIdle();
    },
    goOnline: async () => {
      network.clearFaults();
      app.platform.networkMonitor.emitChange();
      await waitUntilIdle();
    },
    kill: killProcess,
    restart: async (configureNextPlatform) => {
      await killProcess();
      app = await startAppProcess(device, context, (platform) => {
        Object.assign(platform.notifier, systemNotifications);
        configurePlatform?.(platform);
        configureNextPlatform?.(platform);
      });
      isRunning = true;
      await waitUntilIdle();
    },
  };
};
