import type { ComponentType } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { Display } from './display';
import type { DutyService } from './duty-service';
import type { ExternalApps } from './external-apps';
import type { Haptics } from './haptics';
import type { LocationProvider } from './location-provider';
import type { Logger } from './logger';
import type { MapViewProps } from './map-view';
import type { NetworkMonitor } from './network-monitor';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { PushGateway } from './push-gateway';
import type { Scheduler } from './scheduler';
import type { Siren } from './siren';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the phone. The entry file supplies it. */
export interface Platform {
  appLifecycle: AppLifecycle;
  clock: Clock;
  display: Display;
  /** Null on iOS. */
  dutyService: DutyService | null;
  externalApps: ExternalApps;
  haptics: Haptics;
  locationProvider: LocationProvider;
  logger: Logger;
  /** Null in a build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  permissions: Permissions;
  pushGateway: PushGateway;
  scheduler: Scheduler;
  secureStorage: SecureStorage;
  siren: Siren;
  storage: KeyValueStorage;
}
