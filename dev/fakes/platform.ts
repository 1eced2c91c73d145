import type { PermissionStatus } from '@/platform/permissions';
import type { Platform } from '@/platform/platform';
import { systemClock, systemScheduler } from '@/platform/system-time';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './app-lifecycle';
import { createFakeDisplay, type FakeDisplay } from './display';
import { createFakeDutyService, type FakeDutyService } from './duty-service';
import { createFakeExternalApps, type FakeExternalApps } from './external-apps';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeLocationProvider, type FakeLocationProvider } from './location-provider';
import { createFakeLogger, type FakeLogger } from './logger';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network-monitor';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakePushGateway, type FakePushGateway } from './push-gateway';
import { createFakeSiren, type FakeSiren } from './siren';
import { createFakeSecureStorage, createMemoryStorage } from './storage';

export type PhoneOs = 'android' | 'ios';

const PERMISSION_IDS: Record<PhoneOs, PermissionStatus['id'][]> = {
  android: ['notifications', 'doNotDisturb', 'fullScreenAlarm', 'battery', 'location'],
  ios: ['notifications', 'criticalAlerts', 'location'],
};

export interface FakePlatform extends Platform {
  appLifecycle: FakeAppLifecycle;
  display: FakeDisplay;
  dutyService: FakeDutyService | null;
  externalApps: FakeExternalApps;
  haptics: FakeHaptics;
  locationProvider: FakeLocationProvider;
  logger: FakeLogger;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  pushGateway: FakePushGateway;
  siren: FakeSiren;
}

type FakePlatformOptions = { os: PhoneOs } & Partial<
  Pick<Platform, 'clock' | 'MapView' | 'scheduler' | 'secureStorage' | 'storage'>
>;

/** Creates a platform that records the app's calls. It imports no React Native module. */
export const createFakePlatform = ({
  os,
  clock = systemClock,
  MapView = null,
  scheduler = systemScheduler,
  secureStorage = createFakeSecureStorage(createMemoryStorage()),
  storage = createMemoryStorage(),
}: FakePlatformOptions): FakePlatform => ({
  appLifecycle: createFakeAppLifecycle(),
  clock,
  display: createFakeDisplay(),
  dutyService: os === 'android' ? createFakeDutyService() : null,
  externalApps: createFakeExternalApps(),
  haptics: createFakeHaptics(),
  locationProvider: createFakeLocationProvider(os === 'ios'),
  logger: createFakeLogger(),
  MapView,
  networkMonitor: createFakeNetworkMonitor(),
  notifier: createFakeNotifier(clock),
  permissions: createFakePermissions(PERMISSION_IDS[os]),
  pushGateway: createFakePushGateway(
    scheduler,
    os === 'ios' ? Math.random().toString(16).slice(2) : null
  ),
  scheduler,
  secureStorage,
  siren: createFakeSiren(),
  storage,
});
