import { GuardAlarm } from '../../../modules/guard-alarm';
import { createChannels } from './android/channels';
import { createDutyService } from './android/duty-service';
import { createNotifier } from './android/notifier';
import { createPermissions } from './android/permissions';
import { createScheduler } from './android/scheduler';
import type { BuildConfig } from './build-config';
import { setKeepAwake } from './keep-awake';
import { createLocationProvider } from './location-provider';
import { GoogleMapView } from './map/google-map-view';
import type { AdapterContext, OsAdapters } from './os-adapters';

export const createOsAdapters = (context: AdapterContext, buildConfig: BuildConfig): OsAdapters => {
  createChannels(context.t);
  return {
    display: {
      isLocked: () => GuardAlarm.isKeyguardLocked(),
      requestUnlock: () => GuardAlarm.requestKeyguardDismissal(),
      setKeepAwake,
    },
    dutyService: createDutyService(),
    locationProvider: createLocationProvider(context, { supportsStandby: false }),
    MapView: buildConfig.hasAndroidMapsKey ? GoogleMapView : null,
    notifier: createNotifier(context),
    permissions: createPermissions(context),
    // Android uses no push service: the duty service keeps the socket open.
    pushGateway: {
      register: async () => null,
      unregister: async () => undefined,
      onMessage: () => () => undefined,
    },
    scheduler: createScheduler(),
    siren: {
      start: (durationMs) => GuardAlarm.startSiren(durationMs),
      stop: () => GuardAlarm.stopSiren(),
      playWarning: () => GuardAlarm.playWarning(),
    },
  };
};
